import type { ReactNode } from 'react';
import { Button } from './Button';
import { Dialog, DialogActions, DialogTitle } from './Dialog';
import { Text } from './Text';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Called after `onClose`, so it may navigate or open another dialog. */
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactNode {
  return (
    <Dialog label={title} onClose={onClose}>
      {close => (
        <>
          <DialogTitle>{title}</DialogTitle>
          <Text color="textSecondary">{message}</Text>
          <DialogActions>
            <Button label={cancelLabel} onPress={() => close()} />
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              onPress={() => close(onConfirm)}
            />
          </DialogActions>
        </>
      )}
    </Dialog>
  );
}
