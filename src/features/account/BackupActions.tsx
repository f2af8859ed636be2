import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { canRestore, type Subscription } from '../../domain/backup/entitlement';
import { spacing } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';
import { SubscribePrompt } from './SubscribePrompt';
import type { TransferKind } from './transfer/useTransfer';

interface BackupActionsProps {
  /** Null until the first check has succeeded. */
  subscription: Subscription | null;
  onStart: (kind: TransferKind) => void;
}

export function BackupActions({
  subscription,
  onStart,
}: BackupActionsProps): ReactNode {
  const { isCompact } = useLayout();
  return (
    <>
      {subscription && subscription.status !== 'active' && (
        <SubscribePrompt subscription={subscription} />
      )}
      <View style={[styles.buttons, !isCompact && styles.buttonRow]}>
        <Button
          label="Back up now"
          icon={CloudUpload}
          variant="primary"
          disabled={subscription?.status !== 'active'}
          onPress={() => onStart('backup')}
          style={!isCompact && styles.buttonBeside}
        />
        {subscription && canRestore(subscription) && (
          <Button
            label="Restore from backup"
            icon={CloudDownload}
            onPress={() => onStart('restore')}
            style={!isCompact && styles.buttonBeside}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
  buttonRow: { flexDirection: 'row' },
  buttonBeside: { flex: 1 },
});
