import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { createStylesHook } from '../../theme/ThemeProvider';
import { sizes, spacing } from '../../theme/tokens';
import type { SheetStyles } from './useSheetStyles';

/** A wide window centers lines of this length; longer lines and tab blocks extend to the right. */
const LINE_WIDTH_EM = 34;
const MIN_LINE_WIDTH = 680;

interface SectionFrameProps {
  heading: string | null;
  isSectionStart: boolean;
  isSectionEnd: boolean;
  hasLabelColumn: boolean;
  fontSize: number;
  sheetStyles: SheetStyles;
  children: ReactNode;
}

/** The label and the vertical rule around one row of a section. */
export function SectionFrame({
  heading,
  isSectionStart,
  isSectionEnd,
  hasLabelColumn,
  fontSize,
  sheetStyles,
  children,
}: SectionFrameProps): ReactNode {
  const styles = useStyles();
  const label = isSectionStart && heading !== null && (
    <Text
      role="heading"
      allowFontScaling={false}
      style={[
        sheetStyles.label,
        hasLabelColumn ? styles.labelBeside : styles.labelAbove,
      ]}
    >
      {heading}
    </Text>
  );
  const lineWidth = Math.max(MIN_LINE_WIDTH, fontSize * LINE_WIDTH_EM);
  return (
    <View
      style={[
        hasLabelColumn ? styles.columns : styles.stack,
        isSectionEnd && styles.sectionGap,
      ]}
    >
      {hasLabelColumn ? <View style={styles.labelColumn}>{label}</View> : label}
      <View
        style={[
          styles.content,
          hasLabelColumn && [styles.contentBeside, { flexBasis: lineWidth }],
          isSectionStart && styles.firstContent,
          isSectionEnd && styles.lastContent,
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  stack: { paddingHorizontal: spacing.md },
  columns: {
    flexDirection: 'row',
    paddingRight: spacing.lg,
  },
  sectionGap: { paddingBottom: spacing.md + spacing.xxs },
  labelColumn: {
    flexBasis: sizes.labelColumn,
    flexGrow: 1,
    alignItems: 'flex-end',
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
  },
  labelBeside: {
    maxWidth: sizes.labelColumn - spacing.lg,
    paddingTop: spacing.sm,
    textAlign: 'right',
  },
  labelAbove: { paddingBottom: spacing.xxs + 2 },
  content: {
    paddingLeft: spacing.sm,
    borderLeftWidth: 1,
    borderColor: colors.borderStrong,
  },
  contentBeside: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 0,
    paddingLeft: spacing.lg,
  },
  firstContent: { paddingTop: spacing.xxs },
  lastContent: { paddingBottom: spacing.xs },
}));
