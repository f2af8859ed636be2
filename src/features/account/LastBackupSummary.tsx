import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import type { Subscription } from '../../domain/backup/entitlement';
import type { BackupMetadata } from '../../domain/backup/metadata';
import { useLayout } from '../../theme/useLayout';
import { formatDetails, formatTimestamp } from './formatBackup';

interface LastBackupSummaryProps {
  /** Null when the account has no backup, undefined while that is unknown. */
  backup: BackupMetadata | null | undefined;
  subscription: Subscription | null;
  isChecking: boolean;
}

function describeLastBackup({
  backup,
  subscription,
  isChecking,
}: LastBackupSummaryProps): [title: string, caption: string] {
  if (backup) {
    const time = formatTimestamp(backup.createdAt);
    return [
      time.charAt(0).toUpperCase() + time.slice(1),
      formatDetails(backup),
    ];
  }
  if (backup === null || subscription?.status === 'none') {
    return ['No backup yet', 'Your songs are only on this device.'];
  }
  if (subscription?.status === 'ended') {
    return ['Not available', 'Any backup you made is kept for your return.'];
  }
  return isChecking
    ? ['Checking…', 'Looking for your latest backup.']
    : ['Not known', 'Your backup couldn’t be checked.'];
}

export function LastBackupSummary(props: LastBackupSummaryProps): ReactNode {
  const { isCompact } = useLayout();
  const [title, caption] = describeLastBackup(props);
  return (
    <View accessible>
      <Text variant={isCompact ? 'title' : 'display'}>{title}</Text>
      <Text variant={isCompact ? 'caption' : 'body'} color="textSecondary">
        {caption}
      </Text>
    </View>
  );
}
