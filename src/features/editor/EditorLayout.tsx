import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { ScreenHeader } from '../../components/ScreenHeader';
import { createStylesHook } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';

interface EditorLayoutProps {
  title: string;
  isHeaderHidden: boolean;
  /** Ignored where the details have a pane of their own. */
  areDetailsExpanded: boolean;
  modeTabs: ReactNode;
  saveButton: ReactNode;
  detailsToggle: ReactNode;
  details: ReactNode;
  children: ReactNode;
}

/**
 * The details beside the body where the window is wide or short, otherwise above
 * it. Both share one tree, so that rotating keeps the focus and the caret.
 */
export function EditorLayout({
  title,
  isHeaderHidden,
  areDetailsExpanded,
  modeTabs,
  saveButton,
  detailsToggle,
  details,
  children,
}: EditorLayoutProps): ReactNode {
  const styles = useStyles();
  const { isCompact, isShort, isWide, gutter } = useLayout();
  const hasTwoPanes = isWide || (isShort && !isCompact);
  return (
    <>
      {!isHeaderHidden && (
        <ScreenHeader title={title} isCancelable>
          {hasTwoPanes && <View style={styles.headerTabs}>{modeTabs}</View>}
          {saveButton}
        </ScreenHeader>
      )}
      {!hasTwoPanes && (
        <View style={[styles.toolbar, { paddingHorizontal: gutter }]}>
          {detailsToggle}
          {modeTabs}
        </View>
      )}
      <View style={[styles.fill, hasTwoPanes && styles.panes]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={
            hasTwoPanes
              ? styles.detailsBeside
              : [styles.detailsAbove, !areDetailsExpanded && styles.hidden]
          }
        >
          {details}
        </ScrollView>
        <View style={styles.fill}>{children}</View>
      </View>
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  fill: { flex: 1 },
  hidden: { display: 'none' },
  panes: { flexDirection: 'row' },
  headerTabs: { marginRight: spacing.xl },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  detailsAbove: {
    flexGrow: 0,
    maxHeight: '75%',
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  detailsBeside: {
    flexGrow: 0,
    width: '38.5%',
    maxWidth: 480,
    borderRightWidth: 1,
    borderColor: colors.border,
  },
}));
