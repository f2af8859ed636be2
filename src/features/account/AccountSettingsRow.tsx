import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { LinkRow } from '../../components/LinkRow';
import { formatTimestamp } from './formatBackup';
import { useSession } from './session/SessionProvider';
import type { SessionState } from './session/sessionStore';

function getCaption({ account, lastBackup }: SessionState): string {
  if (account === null) {
    return 'Sign in to back up your songs';
  }
  return lastBackup
    ? `Last backup: ${formatTimestamp(lastBackup.createdAt)}`
    : `Signed in as ${account.email}`;
}

export function AccountSettingsRow(): ReactNode {
  const navigation = useNavigation();
  return (
    <LinkRow
      title="Account & Backup"
      caption={getCaption(useSession())}
      onPress={() => navigation.navigate('Account')}
    />
  );
}
