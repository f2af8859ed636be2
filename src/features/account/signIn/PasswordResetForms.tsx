import type { ReactNode } from 'react';
import {
  confirmPasswordReset,
  requestPasswordReset,
} from '../../../api/accountApi';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/TextField';
import { useRemoteForm } from '../../../components/useRemoteForm';
import { useServices } from '../../../services/Services';
import { useSessionActions } from '../session/useSessionActions';
import { EmailField, PasswordField } from './CredentialFields';
import { FormActions } from './FormActions';
import {
  INVALID_EMAIL_MESSAGE,
  resetConfirmationSchema,
  resetRequestSchema,
} from './formSchemas';

const ACTION_NAME = 'Resetting the password';

interface ResetRequestFormProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
  onBack: (email: string) => void;
}

export function ResetRequestForm({
  initialEmail,
  onCodeSent,
  onBack,
}: ResetRequestFormProps): ReactNode {
  const { api } = useServices();
  const form = useRemoteForm({
    initialValues: { email: initialEmail },
    schema: resetRequestSchema,
    async send({ email }) {
      await requestPasswordReset(api, email);
      onCodeSent(email);
    },
    fieldErrorsByCode: { invalid_email: ['email', INVALID_EMAIL_MESSAGE] },
  });
  return (
    <>
      <EmailField {...form.getFieldProps('email')} />
      <FormActions form={form} submitLabel="Send code" actionName={ACTION_NAME}>
        <Button
          label="Back to sign in"
          variant="subtle"
          onPress={() => onBack(form.values.email)}
        />
      </FormActions>
    </>
  );
}

interface ResetConfirmationFormProps {
  email: string;
  onBack: () => void;
}

export function ResetConfirmationForm({
  email,
  onBack,
}: ResetConfirmationFormProps): ReactNode {
  const { api } = useServices();
  const { startSession } = useSessionActions();
  const form = useRemoteForm({
    initialValues: { code: '', newPassword: '' },
    schema: resetConfirmationSchema,
    send: async values =>
      startSession(await confirmPasswordReset(api, { email, ...values })),
    fieldErrorsByCode: {
      invalid_reset_code: ['code', 'This code is wrong or has expired'],
      invalid_password: ['newPassword', 'Choose a different password'],
    },
  });
  return (
    <>
      <TextField
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        {...form.getFieldProps('code')}
      />
      <PasswordField
        label="New password"
        isNew
        {...form.getFieldProps('newPassword')}
      />
      <FormActions
        form={form}
        submitLabel="Save and sign in"
        actionName={ACTION_NAME}
      >
        <Button label="Get a new code" variant="subtle" onPress={onBack} />
      </FormActions>
    </>
  );
}
