import { useState, type ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type AccessibilityActionEvent,
  type GestureResponderEvent,
} from 'react-native';
import { Text } from '../../components/Text';
import { OTHER_INITIAL } from '../../domain/search/sortKey';
import { sizes, spacing } from '../../theme/tokens';

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ', OTHER_INITIAL];
const MIN_LETTER_HEIGHT = 15;

interface AlphabetIndexProps {
  /** The initials that have authors, in list order. */
  initials: readonly string[];
  onSelect: (initial: string) => void;
}

/** One control to tap or drag along, since 27 letters cannot each be 48 high. */
export function AlphabetIndex({
  initials,
  onSelect,
}: AlphabetIndexProps): ReactNode {
  const [height, setHeight] = useState(0);
  const [selectedInitial, setSelectedInitial] = useState(initials[0] ?? '');
  const [isTouched, setIsTouched] = useState(false);
  const labelInterval = Math.ceil(
    (MIN_LETTER_HEIGHT * LETTERS.length) / Math.max(height, 1),
  );

  function selectInitial(initial: string | undefined): void {
    if (initial !== undefined) {
      setSelectedInitial(initial);
      onSelect(initial);
    }
  }

  function handleTouch({ nativeEvent }: GestureResponderEvent): void {
    const index = Math.floor((nativeEvent.locationY / height) * LETTERS.length);
    const initial =
      initials.find(letter => LETTERS.indexOf(letter) >= index) ??
      initials.at(-1);
    if (!isTouched || initial !== selectedInitial) {
      selectInitial(initial);
    }
    setIsTouched(true);
  }

  function handleAction({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    selectInitial(initials[initials.indexOf(selectedInitial) + step]);
  }

  return (
    <View
      accessible
      role="slider"
      aria-label="Jump to authors by letter"
      aria-valuetext={selectedInitial}
      aria-valuemin={0}
      aria-valuemax={LETTERS.length - 1}
      aria-valuenow={LETTERS.indexOf(selectedInitial)}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={handleAction}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleTouch}
      onResponderMove={handleTouch}
      onResponderEnd={() => setIsTouched(false)}
      style={styles.index}
    >
      {LETTERS.map((letter, index) => (
        <View key={letter} aria-hidden style={styles.letter}>
          {index % labelInterval === 0 && (
            <Text
              variant="label"
              allowFontScaling={false}
              color={
                isTouched && letter === selectedInitial
                  ? 'accent'
                  : initials.includes(letter)
                    ? 'text'
                    : 'textDisabled'
              }
              style={styles.label}
            >
              {letter}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  index: {
    width: sizes.touchTarget,
    maxHeight: 780,
    marginVertical: spacing.md,
  },
  // locationY is relative to the touched view, which must be the whole index.
  letter: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  label: { position: 'absolute', letterSpacing: 0 },
});
