import Info from 'lucide-react-native/icons/info';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { FormPage } from '../../../components/FormPage';
import { FretboardDrawing } from '../../../components/FretboardDrawing';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { createStylesHook } from '../../../theme/ThemeProvider';
import { spacing } from '../../../theme/tokens';
import { useLayout } from '../../../theme/useLayout';
import { useSession } from '../session/SessionProvider';
import type { SignOutReason } from '../session/sessionStore';
import { CredentialsForm } from './CredentialsForm';
import { RESET_CODE_LENGTH } from './formSchemas';
import { ResetConfirmationForm, ResetRequestForm } from './PasswordResetForms';

type Step = 'credentials' | 'resetRequest' | 'resetConfirmation';

interface StepContent {
  title: string;
  message: string;
  form: ReactNode;
}

const SIGN_OUT_TITLES: Record<SignOutReason, string> = {
  requested: 'You’re signed out',
  invalidToken: 'Please sign in again',
  accountDeleted: 'Your account has been deleted',
};

export function SignedOutView(): ReactNode {
  const styles = useStyles();
  const { isCompact } = useLayout();
  const { signOutReason } = useSession();
  const [step, setStep] = useState<Step>('credentials');
  const [email, setEmail] = useState('');

  function showStep(nextStep: Step, nextEmail: string): void {
    setStep(nextStep);
    setEmail(nextEmail);
  }

  const contents: Record<Step, StepContent> = {
    credentials: {
      title: 'Keep your songs safe',
      message:
        'Back up your whole archive and restore it on any device. Everything else works without an account.',
      form: (
        <CredentialsForm
          initialEmail={email}
          onForgotPassword={value => showStep('resetRequest', value)}
        />
      ),
    },
    resetRequest: {
      title: 'Reset your password',
      message:
        'We’ll e-mail you a code for choosing a new password. Your backup stays as it is.',
      form: (
        <ResetRequestForm
          initialEmail={email}
          onCodeSent={value => showStep('resetConfirmation', value)}
          onBack={value => showStep('credentials', value)}
        />
      ),
    },
    resetConfirmation: {
      title: 'Check your e-mail',
      message: `If ${email} has an account, a code of ${RESET_CODE_LENGTH} digits is on its way. It works for 10 minutes.`,
      form: (
        <ResetConfirmationForm
          email={email}
          onBack={() => setStep('resetRequest')}
        />
      ),
    },
  };
  const { title, message, form } = contents[step];

  return (
    <FormPage>
      {signOutReason && step === 'credentials' && (
        <Notice
          icon={Info}
          title={SIGN_OUT_TITLES[signOutReason]}
          message="Your songs are still on this device."
        />
      )}
      <View style={isCompact ? styles.column : styles.row}>
        <View style={[styles.intro, !isCompact && styles.introBeside]}>
          {!isCompact && (
            <View aria-hidden style={styles.drawing}>
              <FretboardDrawing />
            </View>
          )}
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
        </View>
        <View style={[styles.form, !isCompact && styles.formBeside]}>
          {form}
        </View>
      </View>
    </FormPage>
  );
}

const useStyles = createStylesHook(colors => ({
  column: { gap: spacing.lg },
  row: { flexDirection: 'row' },
  intro: { gap: spacing.xs },
  introBeside: {
    flex: 4,
    paddingVertical: spacing.md,
    paddingRight: spacing.xl,
  },
  drawing: { marginBottom: spacing.lg },
  form: { gap: spacing.md },
  formBeside: {
    flex: 5,
    justifyContent: 'center',
    paddingLeft: spacing.xl,
    borderLeftWidth: 1,
    borderColor: colors.borderStrong,
  },
}));
