import { Platform } from 'react-native';
import Share, { Social } from 'react-native-share';
import type { ShareService } from '../services/ShareService';

/** The only app that `Social.Email` opens on Android. AndroidManifest.xml lists it under `<queries>`. */
const GMAIL_PACKAGE = 'com.google.android.gm';

async function openMailDraft(options: {
  subject: string;
  message: string;
}): Promise<boolean> {
  try {
    if (
      Platform.OS === 'android' &&
      !(await Share.isPackageInstalled(GMAIL_PACKAGE)).isInstalled
    ) {
      return false;
    }
    await Share.shareSingle({ ...options, social: Social.Email });
    return true;
  } catch {
    // iOS rejects when the device has no mail account.
    return false;
  }
}

export const systemShareService: ShareService = {
  async shareEmail({ subject, body }) {
    const options = { subject, message: body };
    if (!(await openMailDraft(options))) {
      await Share.open({ ...options, failOnCancel: false });
    }
  },
};
