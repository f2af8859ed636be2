import { Children, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../theme/ThemeProvider';
import { sizes, spacing } from '../theme/tokens';
import { useLayout } from '../theme/useLayout';
import { Text } from './Text';
import { useModalProps } from './useModalProps';

const DIALOG_WIDTH = 460;

/**
 * Hides the dialog, then calls `onHidden`. iOS cannot navigate or present
 * another modal while one is still closing.
 */
export type CloseDialog = (onHidden?: () => void) => void;

interface DialogProps {
  label: string;
  /** Whether the backdrop and the system's back action close the dialog. */
  isDismissible?: boolean;
  /** Called once the dialog is hidden; the owner then unmounts it. */
  onClose: () => void;
  children: (close: CloseDialog) => ReactNode;
}

/** A bottom sheet on compact windows and a centered dialog otherwise. It opens on mount. */
export function Dialog({
  label,
  isDismissible = true,
  onClose,
  children,
}: DialogProps): ReactNode {
  const styles = useStyles();
  const { isCompact, gutter } = useLayout();
  const insets = useSafeAreaInsets();
  const [closing, setClosing] = useState<{ onHidden?: () => void } | null>(
    null,
  );
  const close: CloseDialog = onHidden =>
    setClosing(current => current ?? { onHidden });
  const dismiss = (): void => {
    if (isDismissible) {
      close();
    }
  };
  const modalProps = useModalProps(dismiss);

  return (
    <Modal
      {...modalProps}
      isVisible={closing === null}
      onModalHide={() => {
        onClose();
        closing?.onHidden?.();
      }}
      animationIn={isCompact ? 'slideInUp' : 'fadeIn'}
      animationOut={isCompact ? 'slideOutDown' : 'fadeOut'}
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          isCompact ? styles.bottom : styles.center,
          { paddingTop: insets.top },
        ]}
      >
        <View
          aria-label={label}
          onAccessibilityEscape={dismiss}
          style={[styles.panel, isCompact ? styles.sheet : styles.dialog]}
        >
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              isCompact && {
                paddingHorizontal: gutter,
                paddingBottom: spacing.lg + insets.bottom,
              },
            ]}
          >
            {children(close)}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

export function DialogTitle({ children }: { children: string }): ReactNode {
  return (
    <Text role="heading" variant="title" numberOfLines={4}>
      {children}
    </Text>
  );
}

/** A row of buttons with equal widths, the confirming one last. */
export function DialogActions({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.actions}>
      {Children.toArray(children).map((action, index) => (
        <View key={index} style={styles.action}>
          {action}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  modal: { margin: 0 },
  bottom: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  center: {
    flex: 1,
    justifyContent: 'center',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  panel: {
    flexShrink: 1,
    backgroundColor: colors.background,
    borderColor: colors.borderStrong,
  },
  sheet: { marginTop: spacing.lg, borderTopWidth: 1 },
  dialog: {
    width: DIALOG_WIDTH,
    marginVertical: spacing.md,
    borderWidth: 1,
    borderRadius: sizes.radius,
  },
  content: { padding: spacing.lg, gap: spacing.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
  action: { flexGrow: 1, flexBasis: 140, justifyContent: 'flex-end' },
}));
