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
  isHighlighted?: boolean;
  /** Touch targets that follow the label. */
  labelAccessory?: ReactNode;
  /** Covers the row, except for `labelAccessory`. */
  overlay?: ReactNode;
  children: ReactNode;
}

export interface SectionRowProps extends SectionFrameProps {
  sectionIndex: number;
}

/** The label and the vertical rule around one row of a section. */
export function SectionFrame({
  heading,
  isSectionStart,
  isSectionEnd,
  hasLabelColumn,
  fontSize,
  sheetStyles,
  isHighlighted = false,
  labelAccessory,
  overlay,
  children,
}: SectionFrameProps): ReactNode {
  const styles = useStyles();
  const accessory = isSectionStart && labelAccessory;
  const label = isSectionStart && heading !== null && (
    <Text
      role="heading"
      allowFontScaling={false}
      style={[
        sheetStyles.label,
        styles.label,
        hasLabelColumn ? styles.labelBeside : !accessory && styles.labelAbove,
        isHighlighted && styles.highlightedLabel,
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
      <View
        style={[
          styles.labelArea,
          hasLabelColumn
            ? styles.labelColumn
            : [styles.labelRow, !!accessory && styles.rowWithAccessory],
        ]}
      >
        {label}
        {accessory}
      </View>
      <View
        style={[
          styles.content,
          hasLabelColumn && [styles.contentBeside, { flexBasis: lineWidth }],
          isSectionStart && styles.firstContent,
          isSectionEnd && styles.lastContent,
        ]}
      >
        {children}
        {isHighlighted && (
          <View testID="section-highlight" style={styles.highlight} />
        )}
      </View>
      {overlay}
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
  labelArea: { zIndex: 1, pointerEvents: 'box-none' },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  // The touch targets extend into the gap between sections.
  rowWithAccessory: { marginTop: -spacing.md, marginBottom: -spacing.xxs },
  label: { flexShrink: 1, pointerEvents: 'none' },
  highlightedLabel: { color: colors.text },
  highlight: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -1,
    width: 2,
    backgroundColor: colors.accent,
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
