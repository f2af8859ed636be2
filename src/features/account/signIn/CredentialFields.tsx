import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { IconButton } from '../../../components/Button';
import { TextField, type TextFieldProps } from '../../../components/TextField';
import { MIN_PASSWORD_LENGTH } from './formSchemas';

export function EmailField(props: Partial<TextFieldProps>): ReactNode {
  return (
    <TextField
      label="E-mail"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      // iOS pairs a password only with a field of this type.
      textContentType="username"
      {...props}
    />
  );
}

interface PasswordFieldProps extends TextFieldProps {
  /** Lets a password manager suggest a password instead of filling one in. */
  isNew: boolean;
}

export function PasswordField({
  isNew,
  ...props
}: PasswordFieldProps): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters` : undefined}
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={isVisible ? 'Hide password' : 'Show password'}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
