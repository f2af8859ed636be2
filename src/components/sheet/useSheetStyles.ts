import { useMemo } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { useColors } from '../../theme/ThemeProvider';
import { fonts, textStyles, type Colors } from '../../theme/tokens';

export type SheetStyles = Record<
  'lyrics' | 'chord' | 'annotation' | 'tab' | 'label' | 'line' | 'notes',
  TextStyle
>;

function createSheetStyles(fontSize: number, colors: Colors): SheetStyles {
  const scale = (factor: number): number => Math.round(fontSize * factor);
  const chord = {
    fontFamily: fonts.monoBold,
    fontSize: fontSize * 0.8,
    lineHeight: scale(1.1),
    paddingRight: scale(0.35),
    color: colors.accent,
  };
  const tabFontSize = Math.max(11, fontSize * 0.72);
  const labelFontSize = Math.max(12, fontSize * 0.55);
  const notesFontSize = Math.max(12, fontSize * 0.8);
  return StyleSheet.create({
    line: { paddingVertical: scale(0.12) },
    lyrics: {
      fontFamily: fonts.text,
      fontSize,
      lineHeight: scale(1.3),
      color: colors.text,
    },
    chord,
    annotation: {
      ...chord,
      fontFamily: fonts.mono,
      color: colors.textSecondary,
    },
    tab: {
      fontFamily: fonts.mono,
      fontSize: tabFontSize,
      lineHeight: Math.round(tabFontSize * 1.4),
      color: colors.text,
    },
    label: {
      ...textStyles.label,
      fontSize: labelFontSize,
      lineHeight: Math.round(labelFontSize * 1.35),
      color: colors.textSecondary,
    },
    notes: {
      fontFamily: fonts.text,
      fontSize: notesFontSize,
      lineHeight: Math.round(notesFontSize * 1.4),
      color: colors.textSecondary,
    },
  });
}

/** The sheet's text styles. They ignore the system font scale, because each song has its own size. */
export function useSheetStyles(fontSize: number): SheetStyles {
  const colors = useColors();
  return useMemo(() => createSheetStyles(fontSize, colors), [fontSize, colors]);
}
