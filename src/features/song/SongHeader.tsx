import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Text } from '../../components/Text';
import type { Song } from '../../domain/song';
import { createStylesHook } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';
import { TransposeControls } from './TransposeControls';

/** Below this width the buttons would leave the title too little room. */
const SINGLE_ROW_MIN_WIDTH = 720;

interface SongHeaderProps {
  song: Song;
  onShowHint: () => void;
  /** Always in the first row. */
  playlistButton: ReactNode;
  /** The icon buttons at the trailing edge. */
  children: ReactNode;
}

export function SongHeader({
  song,
  onShowHint,
  playlistButton,
  children,
}: SongHeaderProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { isCompact, isShort, headerHeight } = useLayout();
  const { width } = useWindowDimensions();
  const hasTwoRows = isShort ? isCompact : width < SINGLE_ROW_MIN_WIDTH;
  const controls = (
    <>
      <TransposeControls song={song} onShowHint={onShowHint} />
      <View style={styles.actions}>{children}</View>
    </>
  );
  return (
    <View style={styles.header}>
      <View
        style={[
          styles.row,
          {
            minHeight: headerHeight,
            paddingHorizontal: hasTwoRows ? spacing.xxs : spacing.sm,
          },
        ]}
      >
        <IconButton
          icon={ChevronLeft}
          label="Back"
          onPress={() => navigation.goBack()}
        />
        <View style={styles.titles}>
          <Text
            role="heading"
            variant={hasTwoRows || isShort ? 'heading' : 'title'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {song.title}
          </Text>
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {song.author}
          </Text>
        </View>
        {hasTwoRows ? <View style={styles.spacer} /> : controls}
        {playlistButton}
      </View>
      {hasTwoRows && (
        <View style={[styles.row, styles.secondRow]}>{controls}</View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  header: { borderBottomWidth: 1, borderColor: colors.border },
  row: { flexDirection: 'row', alignItems: 'center' },
  secondRow: {
    flexWrap: 'wrap',
    paddingLeft: spacing.md,
    paddingRight: spacing.xxs,
    paddingBottom: spacing.xs,
  },
  titles: { flexShrink: 1, marginLeft: spacing.xxs, marginRight: spacing.lg },
  spacer: { flex: 1 },
  actions: { flexDirection: 'row', marginLeft: 'auto' },
}));
