import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { FailureNotice } from '../../components/FailureNotice';
import { FormPage } from '../../components/FormPage';
import { LabeledSection } from '../../components/LabeledSection';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import {
  getSubscription,
  type Subscription,
} from '../../domain/backup/entitlement';
import { useIsOnline } from '../../services/useIsOnline';
import { createStylesHook } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';
import { AccountActions } from './AccountActions';
import { ValueRow } from './AccountRows';
import { BackupActions } from './BackupActions';
import { DeleteAccountDialog } from './DeleteAccountDialog';
import { describeAccountError } from './describeAccountError';
import { formatDate, formatTimestamp } from './formatBackup';
import { LastBackupSummary } from './LastBackupSummary';
import { useSession } from './session/SessionProvider';
import { useAccountStatus } from './session/useAccountStatus';
import { TransferDialog } from './transfer/TransferDialog';
import type { TransferKind } from './transfer/useTransfer';

function formatSubscription(subscription: Subscription | null): string {
  if (subscription === null) {
    return 'Not checked yet';
  }
  switch (subscription.status) {
    case 'none':
      return 'None';
    case 'active':
      return subscription.expiresAt
        ? `Active until ${formatDate(subscription.expiresAt)}`
        : 'Active';
    default:
      return `Expired on ${formatDate(subscription.expiresAt)}`;
  }
}

export function SignedInView({ email }: { email: string }): ReactNode {
  const styles = useStyles();
  const { isCompact } = useLayout();
  const { entitlement, lastBackup } = useSession();
  const isOnline = useIsOnline();
  const status = useAccountStatus(isOnline === true);
  const [transferKind, setTransferKind] = useState<TransferKind | null>(null);
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);
  const subscription = entitlement && getSubscription(entitlement, new Date());

  function renderStatusNotice(): ReactNode {
    if (isOnline === false) {
      return (
        <Notice
          icon={WifiOff}
          title="You’re offline"
          message={`Backup and restore need a connection.${entitlement ? ` Last checked ${formatTimestamp(entitlement.checkedAt)}.` : ''}`}
        />
      );
    }
    return (
      status.isError &&
      !status.isFetching && (
        <FailureNotice
          failure={describeAccountError(status.error, 'Checking your account')}
          onRetry={status.refetch}
        />
      )
    );
  }

  const summary = (
    <LastBackupSummary
      backup={lastBackup}
      subscription={subscription}
      isChecking={status.isFetching || isOnline === null}
    />
  );
  const values = (
    <>
      <ValueRow label={isCompact ? 'Account' : 'E-mail'} value={email} />
      <ValueRow label="Subscription" value={formatSubscription(subscription)} />
    </>
  );
  const backupActions = (
    <View style={styles.backupActions}>
      {renderStatusNotice()}
      <BackupActions subscription={subscription} onStart={setTransferKind} />
    </View>
  );
  const accountActions = (
    <AccountActions onDelete={() => setIsDeleteDialogOpen(true)} />
  );

  // The dialogs are outside the layout branches, which remount on rotation.
  return (
    <FormPage>
      {isCompact ? (
        <>
          <View>
            <View style={styles.summaryAbove}>
              <Text role="heading" variant="label" color="textSecondary">
                Last backup
              </Text>
              {summary}
            </View>
            {values}
          </View>
          {backupActions}
          <View style={styles.footer}>{accountActions}</View>
        </>
      ) : (
        <>
          <LabeledSection label="Last backup">
            <View style={styles.summaryBeside}>
              {summary}
              {backupActions}
            </View>
          </LabeledSection>
          <LabeledSection label="Account">
            {values}
            {accountActions}
          </LabeledSection>
        </>
      )}
      {transferKind && (
        <TransferDialog
          kind={transferKind}
          onClose={() => {
            setTransferKind(null);
            status.refetch();
          }}
        />
      )}
      {isDeleteDialogOpen && (
        <DeleteAccountDialog
          accountEmail={email}
          onClose={() => setIsDeleteDialogOpen(false)}
        />
      )}
    </FormPage>
  );
}

const useStyles = createStylesHook(colors => ({
  summaryAbove: {
    gap: spacing.xxs,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.text,
  },
  summaryBeside: { gap: spacing.lg, paddingBottom: spacing.md },
  backupActions: { gap: spacing.sm },
  footer: { marginTop: 'auto', borderTopWidth: 1, borderColor: colors.border },
}));
