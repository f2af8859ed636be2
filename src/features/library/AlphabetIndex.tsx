import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { getAdjustableProps } from '../../components/getAdjustableProps';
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

  const adjustableProps = getAdjustableProps(
    {
      label: 'Jump to authors by letter',
      min: 0,
      max: LETTERS.length - 1,
      now: LETTERS.indexOf(selectedInitial),
      text: selectedInitial,
    },
    step => selectInitial(initials[initials.indexOf(selectedInitial) + step]),
  );

  return (
    <View
      {...adjustableProps}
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
