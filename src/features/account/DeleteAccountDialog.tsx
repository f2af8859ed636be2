import type { ReactNode } from 'react';
import * as v from 'valibot';
import { describeApiError } from '../../api/describeApiError';
import { Button } from '../../components/Button';
import { Dialog, DialogActions, DialogTitle } from '../../components/Dialog';
import { FailureNotice } from '../../components/FailureNotice';
import { Text } from '../../components/Text';
import { useRemoteForm } from '../../components/useRemoteForm';
import { useSessionActions } from './session/useSessionActions';
import { EmailField } from './signIn/CredentialFields';
import { normalizedEmailSchema } from './signIn/formSchemas';

const MISMATCH_MESSAGE = 'This isn’t the address of your account';

interface DeleteAccountDialogProps {
  accountEmail: string;
  onClose: () => void;
}

export function DeleteAccountDialog({
  accountEmail,
  onClose,
}: DeleteAccountDialogProps): ReactNode {
  const { deleteAccountAndSignOut } = useSessionActions();
  const form = useRemoteForm({
    initialValues: { email: '' },
    schema: v.object({
      email: v.pipe(
        normalizedEmailSchema,
        v.value(accountEmail, MISMATCH_MESSAGE),
      ),
    }),
    send: ({ email }) => deleteAccountAndSignOut(email),
    fieldErrorsByCode: { email_mismatch: ['email', MISMATCH_MESSAGE] },
  });
  const isDeleting = form.request.isPending;
  return (
    <Dialog
      label="Delete account"
      isDismissible={!isDeleting}
      onClose={onClose}
    >
      {close => (
        <>
          <DialogTitle>Delete your account?</DialogTitle>
          <Text color="textSecondary">
            Your account, its subscription and its backup will be deleted for
            good. The songs on this device stay.
          </Text>
          <Text color="textSecondary">
            To confirm, type <Text>{accountEmail}</Text>.
          </Text>
          <EmailField
            autoComplete="off"
            textContentType="none"
            {...form.getFieldProps('email')}
          />
          {form.formError && (
            <FailureNotice
              failure={describeApiError(form.formError, 'Deleting the account')}
            />
          )}
          <DialogActions>
            <Button
              label="Cancel"
              disabled={isDeleting}
              onPress={() => close()}
            />
            <Button
              label="Delete"
              variant="destructive"
              isBusy={isDeleting}
              onPress={form.submit}
            />
          </DialogActions>
        </>
      )}
    </Dialog>
  );
}
