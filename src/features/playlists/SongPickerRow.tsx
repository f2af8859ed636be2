import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { SearchResultText } from '../../components/SearchResultText';
import { Text } from '../../components/Text';
import type { SearchResult } from '../../database/searchRepository';
import type { SongSummary } from '../../domain/song';
import { createStylesHook } from '../../theme/ThemeProvider';
import { sizes, spacing } from '../../theme/tokens';

const CHECKBOX_SIZE = 28;

interface SongPickerRowProps {
  song: SongSummary;
  searchResult?: SearchResult;
  isInPlaylist: boolean;
  /** The song's index in the selection, or -1. */
  selectionIndex: number;
  onToggle: () => void;
}

export function SongPickerRow({
  song,
  searchResult,
  isInPlaylist,
  selectionIndex,
  onToggle,
}: SongPickerRowProps): ReactNode {
  const styles = useStyles();
  const isSelected = !isInPlaylist && selectionIndex >= 0;
  return (
    <Pressable
      role="checkbox"
      aria-label={`${song.title}, ${song.author}${isInPlaylist ? ', already added' : ''}`}
      aria-checked={isInPlaylist || isSelected}
      disabled={isInPlaylist}
      onPress={onToggle}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <View
        style={[
          styles.checkbox,
          isSelected && styles.selected,
          isInPlaylist && styles.disabled,
        ]}
      >
        {isInPlaylist && <Icon icon={Check} color="textSecondary" size={18} />}
        {isSelected && (
          <Text variant="chord" color="background">
            {selectionIndex + 1}
          </Text>
        )}
      </View>
      {searchResult ? (
        <SearchResultText result={searchResult} />
      ) : (
        <View style={styles.titles}>
          <Text
            color={isInPlaylist ? 'textSecondary' : 'text'}
            numberOfLines={1}
          >
            {song.title}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {song.author}
          </Text>
        </View>
      )}
      {isInPlaylist && (
        <Text variant="label" color="textSecondary">
          Added
        </Text>
      )}
    </Pressable>
  );
}

const useStyles = createStylesHook(colors => ({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  pressed: { backgroundColor: colors.surface },
  checkbox: {
    minWidth: CHECKBOX_SIZE,
    minHeight: CHECKBOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderWidth: 1,
    borderRadius: sizes.radius,
    borderColor: colors.textSecondary,
  },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  disabled: { backgroundColor: colors.surface, borderColor: colors.surface },
  titles: { flex: 1 },
}));
