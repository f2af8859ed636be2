import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import type { Subscription } from '../../domain/backup/entitlement';
import { createStylesHook } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';
import { BillingFailure } from './BillingFailure';
import { formatDate } from './formatBackup';
import { useBillingAction } from './session/useAccountStatus';

const TERMS = 'The subscription is yearly and renews automatically.';

type InactiveSubscription = Exclude<Subscription, { status: 'active' }>;

function describeSubscription(subscription: InactiveSubscription): string {
  switch (subscription.status) {
    case 'none':
      return 'Keep a copy of your songs, playlists and settings online.';
    case 'lapsed':
      return `You can restore your backup until ${formatDate(subscription.restoreDeadline)}.`;
    case 'ended':
      return 'Subscribe again to back up or restore.';
  }
}

export function SubscribePrompt({
  subscription,
}: {
  subscription: InactiveSubscription;
}): ReactNode {
  const styles = useStyles();
  const { isCompact } = useLayout();
  const purchase = useBillingAction('purchaseBackup');
  return (
    <>
      <View style={[styles.prompt, !isCompact && styles.promptRow]}>
        <View style={[styles.text, !isCompact && styles.textBeside]}>
          <Text role="heading" variant="heading">
            {subscription.status === 'none'
              ? 'Subscribe to back up'
              : 'Subscription expired'}
          </Text>
          <Text variant="caption" color="textSecondary">
            {describeSubscription(subscription)} {TERMS}
          </Text>
        </View>
        <Button
          label="Subscribe"
          variant="primary"
          isBusy={purchase.isPending}
          onPress={() => purchase.mutate()}
        />
      </View>
      <BillingFailure action={purchase} actionName="Subscribing" />
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  prompt: {
    gap: spacing.md,
    padding: spacing.md,
    backgroundColor: colors.surface,
  },
  promptRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { gap: spacing.xxs },
  textBeside: { flex: 1 },
}));
