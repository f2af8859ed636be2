import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import {
  Dialog,
  DialogActions,
  DialogTitle,
  type CloseDialog,
} from '../../../components/Dialog';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme/tokens';
import { describeAccountError } from '../describeAccountError';
import { formatContents } from '../formatBackup';
import { ProgressBar } from './ProgressBar';
import { useTransfer, type TransferKind } from './useTransfer';

const TEXTS = {
  backup: {
    actionName: 'Backup',
    runningTitle: 'Backing up',
    doneTitle: 'Backup complete',
    doneMessage: 'Your backup now has',
  },
  restore: {
    actionName: 'Restore',
    runningTitle: 'Restoring',
    doneTitle: 'Restore complete',
    doneMessage: 'This device now has',
  },
};

interface StepProps {
  title: string;
  paragraphs: string[];
  /** Buttons, the confirming one last. */
  children: ReactNode;
}

function Step({ title, paragraphs, children }: StepProps): ReactNode {
  return (
    <>
      <View aria-live="polite" style={styles.text}>
        <DialogTitle>{title}</DialogTitle>
        {paragraphs.map(paragraph => (
          <Text key={paragraph} color="textSecondary">
            {paragraph}
          </Text>
        ))}
      </View>
      <DialogActions>{children}</DialogActions>
    </>
  );
}

interface TransferDialogProps {
  kind: TransferKind;
  onClose: () => void;
}

/** A backup or a restore, from its confirmation to its outcome. Being modal, it keeps edits out meanwhile. */
export function TransferDialog({
  kind,
  onClose,
}: TransferDialogProps): ReactNode {
  const { state, retry, cancel } = useTransfer(kind);
  const texts = TEXTS[kind];

  function renderState(close: CloseDialog): ReactNode {
    const cancelAndClose = (): void => {
      cancel();
      close();
    };
    switch (state.status) {
      case 'running':
        return (
          <>
            <DialogTitle>{texts.runningTitle}</DialogTitle>
            <ProgressBar {...state.progress} />
            <DialogActions>
              <Button
                label="Cancel"
                disabled={state.progress.isCommitting}
                onPress={cancelAndClose}
              />
            </DialogActions>
          </>
        );
      case 'confirming':
        return (
          <Step key={state.status} {...state.confirmation}>
            <Button label="Cancel" onPress={cancelAndClose} />
            <Button
              label={state.confirmation.confirmLabel}
              variant="destructive"
              onPress={() => state.confirm()}
            />
          </Step>
        );
      case 'failed': {
        const failure = describeAccountError(state.error, texts.actionName);
        return (
          <Step
            key={state.status}
            title={failure.title}
            paragraphs={[
              failure.message,
              'Nothing on this device has changed.',
            ]}
          >
            <Button label="Close" onPress={() => close()} />
            {failure.isRetryable && (
              <Button label="Retry" variant="primary" onPress={retry} />
            )}
          </Step>
        );
      }
      case 'done':
        return (
          <Step
            key={state.status}
            title={texts.doneTitle}
            paragraphs={[
              `${texts.doneMessage} ${formatContents(state.backup)}.`,
            ]}
          >
            <Button label="Done" variant="primary" onPress={() => close()} />
          </Step>
        );
    }
  }

  return (
    <Dialog
      label={texts.actionName}
      isDismissible={state.status !== 'running'}
      onClose={onClose}
    >
      {renderState}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.sm },
});
