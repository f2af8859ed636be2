import { useRef, useState, type ReactNode, type RefObject } from 'react';
import { TextInput } from 'react-native';
import type { ChordSheet } from '../../domain/sheet/types';
import { createStylesHook, useColors } from '../../theme/ThemeProvider';
import { fonts, MAX_FONT_SCALE, spacing } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';
import { InsertBar } from './InsertBar';
import type { Insertion, Selection } from './insertions';

const PLACEHOLDER = `Type or paste the song here.

Put each chord in brackets:
[G]Amazing [C]grace, how [G]sweet`;

interface BodyEditorProps {
  inputRef: RefObject<TextInput | null>;
  body: string;
  sheet: ChordSheet;
  error: string | undefined;
  hasInsertBar: boolean;
  hasHideKeyboardButton: boolean;
  onChange: (body: string) => void;
  onFocus: () => void;
}

export function BodyEditor({
  inputRef,
  body,
  sheet,
  error,
  hasInsertBar,
  hasHideKeyboardButton,
  onChange,
  onFocus,
}: BodyEditorProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { isCompact, isShort } = useLayout();
  const selectionRef = useRef<Selection | null>(null);
  // Set only after an insertion: a permanently controlled selection lags behind typing.
  const [requestedSelection, setRequestedSelection] = useState<Selection>();

  function applyInsertion(insertion: Insertion): void {
    const { start = body.length, end = start } = selectionRef.current ?? {};
    const { text, caretIndex } = insertion(body, {
      // Android reports a backward selection with `start` after `end`.
      start: Math.min(start, end, body.length),
      end: Math.min(Math.max(start, end), body.length),
    });
    selectionRef.current = { start: caretIndex, end: caretIndex };
    setRequestedSelection(selectionRef.current);
    onChange(text);
    inputRef.current?.focus();
  }

  return (
    <>
      <TextInput
        ref={inputRef}
        aria-label="Lyrics and chords"
        accessibilityHint={error}
        multiline
        autoCorrect={false}
        spellCheck={false}
        smartInsertDelete={false}
        autoComplete="off"
        disableFullscreenUI
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholder={PLACEHOLDER}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        value={body}
        selection={requestedSelection}
        onChangeText={text => {
          setRequestedSelection(undefined);
          onChange(text);
        }}
        onSelectionChange={({ nativeEvent }) => {
          selectionRef.current = nativeEvent.selection;
          setRequestedSelection(undefined);
        }}
        onFocus={onFocus}
        style={[
          styles.input,
          isCompact || isShort ? styles.dense : styles.spacious,
        ]}
      />
      {hasInsertBar && (
        <InsertBar
          sheet={sheet}
          hasHideKeyboardButton={hasHideKeyboardButton}
          onInsert={applyInsertion}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  input: {
    flex: 1,
    fontFamily: fonts.mono,
    color: colors.text,
    textAlignVertical: 'top',
  },
  dense: {
    fontSize: 15,
    lineHeight: 24,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.sm,
  },
  spacious: {
    fontSize: 16,
    lineHeight: 28,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.lg,
    paddingBottom: spacing.lg,
  },
}));
