import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import {
  ActivityIndicator,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { createStylesHook, useColors } from '../theme/ThemeProvider';
import { sizes, spacing, type ColorName } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

const CONTENT_COLORS = {
  primary: 'background',
  secondary: 'text',
  destructive: 'background',
  active: 'accent',
  plain: 'text',
  subtle: 'textSecondary',
} as const satisfies Record<string, ColorName>;

export type ButtonVariant = keyof typeof CONTENT_COLORS;

export interface ButtonProps extends Omit<
  PressableProps,
  'style' | 'children'
> {
  label: string;
  icon?: LucideIcon;
  /** Shows the icon alone; `label` remains the accessible name. */
  isLabelHidden?: boolean;
  variant?: ButtonVariant;
  /** Shows progress and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  icon,
  isLabelHidden = false,
  variant = 'secondary',
  isBusy = false,
  disabled,
  style,
  ...props
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const contentColor = disabled ? 'textDisabled' : CONTENT_COLORS[variant];
  const isBorderless = variant === 'plain' || variant === 'subtle';
  const isFilled = variant === 'primary' || variant === 'destructive';
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={({ pressed }) => [
        styles.button,
        !isLabelHidden && styles.labeled,
        !isBorderless && styles[disabled ? 'disabled' : variant],
        pressed && (isFilled ? styles.pressedFilled : styles.pressed),
        style,
      ]}
      {...props}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[contentColor]} />
      ) : (
        icon && <Icon icon={icon} color={contentColor} />
      )}
      {!isLabelHidden && (
        <Text color={contentColor} style={styles.label}>
          {label}
        </Text>
      )}
    </Pressable>
  );
}

export function IconButton(
  props: ButtonProps & { icon: LucideIcon },
): ReactNode {
  return <Button variant="plain" isLabelHidden {...props} />;
}

const useStyles = createStylesHook(colors => ({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: sizes.radius,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  labeled: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: colors.text },
  secondary: { borderColor: colors.borderStrong },
  destructive: { backgroundColor: colors.accent },
  active: { backgroundColor: colors.accentSurface, borderColor: colors.accent },
  disabled: { backgroundColor: colors.surface, borderColor: colors.border },
  pressed: { backgroundColor: colors.border },
  pressedFilled: { opacity: 0.75 },
}));
