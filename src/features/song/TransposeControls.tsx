import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Text } from '../../components/Text';
import { useUpdateSongPreferences } from '../../database/hooks/useSong';
import { formatOffset, stepOffset } from '../../domain/chords/offset';
import type { Song } from '../../domain/song';
import { createStylesHook } from '../../theme/ThemeProvider';
import { sizes } from '../../theme/tokens';

interface TransposeControlsProps {
  song: Song;
  onShowHint: () => void;
}

export function TransposeControls({
  song,
  onShowHint,
}: TransposeControlsProps): ReactNode {
  const styles = useStyles();
  const updatePreferences = useUpdateSongPreferences(song.id);

  function renderStepButton(step: 1 | -1, label: string): ReactNode {
    return (
      <Pressable
        role="button"
        aria-label={label}
        onPress={() =>
          updatePreferences(({ transpose }) => ({
            transpose: stepOffset(transpose, step),
          }))
        }
        style={({ pressed }) => [styles.step, pressed && styles.pressed]}
      >
        <Text variant="mono" maxFontSizeMultiplier={1.4}>
          {formatOffset(step)}
        </Text>
      </Pressable>
    );
  }

  return (
    <View style={styles.controls}>
      {renderStepButton(-1, 'Transpose down')}
      <Text
        role="status"
        accessibilityLiveRegion="polite"
        aria-label={`Transposition ${formatOffset(song.transpose)}`}
        testID="offset"
        variant="chord"
        color="accent"
        maxFontSizeMultiplier={1.2}
        style={styles.offset}
      >
        {formatOffset(song.transpose)}
      </Text>
      {renderStepButton(1, 'Transpose up')}
      <IconButton icon={Lightbulb} label="Suggest a key" onPress={onShowHint} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  controls: { flexDirection: 'row', alignItems: 'center' },
  step: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: sizes.radius,
    borderColor: colors.borderStrong,
  },
  pressed: { backgroundColor: colors.border },
  offset: { width: 48, fontSize: 19, lineHeight: 26, textAlign: 'center' },
}));
