import { Linking } from 'react-native';

/** Opens an https URL in the browser or the YouTube app, and ignores other schemes. */
export function openExternalUrl(url: string): void {
  if (/^https:\/\//i.test(url)) {
    // The call rejects on a device without a browser, which leaves nothing to do.
    Linking.openURL(url).catch(() => {});
  }
}
