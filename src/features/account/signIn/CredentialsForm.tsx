import { useState, type ReactNode } from 'react';
import { signIn, signUp } from '../../../api/accountApi';
import { Button } from '../../../components/Button';
import { Tabs } from '../../../components/Tabs';
import { useRemoteForm } from '../../../components/useRemoteForm';
import { useServices } from '../../../services/Services';
import { useSessionActions } from '../session/useSessionActions';
import { EmailField, PasswordField } from './CredentialFields';
import { FormActions } from './FormActions';
import {
  INVALID_EMAIL_MESSAGE,
  signInSchema,
  signUpSchema,
} from './formSchemas';

const SIGN_IN_MODE = {
  value: 'signIn',
  label: 'Sign in',
  actionName: 'Signing in',
  schema: signInSchema,
  createSession: signIn,
};

const SIGN_UP_MODE = {
  value: 'signUp',
  label: 'Create account',
  actionName: 'Creating an account',
  schema: signUpSchema,
  createSession: signUp,
};

interface CredentialsFormProps {
  initialEmail: string;
  onForgotPassword: (email: string) => void;
}

export function CredentialsForm({
  initialEmail,
  onForgotPassword,
}: CredentialsFormProps): ReactNode {
  const { api } = useServices();
  const { startSession } = useSessionActions();
  const [isSignUp, setIsSignUp] = useState(false);
  const mode = isSignUp ? SIGN_UP_MODE : SIGN_IN_MODE;
  const form = useRemoteForm({
    initialValues: { email: initialEmail, password: '' },
    schema: mode.schema,
    send: async credentials =>
      startSession(await mode.createSession(api, credentials)),
    fieldErrorsByCode: {
      invalid_email: ['email', INVALID_EMAIL_MESSAGE],
      invalid_password: ['password', 'Choose a different password'],
      email_taken: [
        'email',
        'This address already has an account. Sign in instead.',
      ],
    },
  });
  return (
    <>
      <Tabs
        tabs={[SIGN_IN_MODE, SIGN_UP_MODE]}
        selectedValue={mode.value}
        onSelect={value => {
          setIsSignUp(value === SIGN_UP_MODE.value);
          form.clearErrors();
        }}
      />
      <EmailField {...form.getFieldProps('email')} />
      <PasswordField
        label="Password"
        isNew={isSignUp}
        {...form.getFieldProps('password')}
      />
      <FormActions
        form={form}
        submitLabel={mode.label}
        actionName={mode.actionName}
      >
        {!isSignUp && (
          <Button
            label="Forgot your password?"
            variant="subtle"
            onPress={() => onForgotPassword(form.values.email)}
          />
        )}
      </FormActions>
    </>
  );
}
