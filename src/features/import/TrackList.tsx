import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { Fragment, type ReactNode } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { describeApiError } from '../../api/describeApiError';
import { getLyrics, type Track } from '../../api/importApi';
import { FailureNotice } from '../../components/FailureNotice';
import { LabeledSection } from '../../components/LabeledSection';
import { Text } from '../../components/Text';
import { formatCount } from '../../domain/formatCount';
import { formatTime } from '../../domain/video/formatTime';
import { useServices } from '../../services/Services';
import { createStylesHook, useColors } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';

const PLACEHOLDER_WIDTHS = ['70%', '45%', '60%'] as const;

interface TrackRowProps {
  track: Track;
  isBusy: boolean;
  onPress: () => void;
}

function TrackRow({ track, isBusy, onPress }: TrackRowProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const details = [track.artist, track.hasLyrics ? track.album : 'No lyrics']
    .filter(Boolean)
    .join(' · ');
  return (
    <Pressable
      role="button"
      aria-label={`${track.title}, ${details}`}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <View style={styles.text}>
        <Text numberOfLines={2}>{track.title}</Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {details}
        </Text>
      </View>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.textSecondary} />
      ) : (
        track.durationSeconds !== null && (
          <Text variant="mono" color="textSecondary">
            {formatTime(track.durationSeconds)}
          </Text>
        )
      )}
    </Pressable>
  );
}

export function TrackList({ tracks }: { tracks: Track[] }): ReactNode {
  const navigation = useNavigation();
  const { api } = useServices();
  const lyrics = useMutation({
    mutationFn: async (track: Track) =>
      track.hasLyrics ? getLyrics(api, track.id) : null,
  });

  function openTrack(track: Track): void {
    // A callback passed here runs only for the latest pick, and only while the list is shown.
    lyrics.mutate(track, {
      onSuccess: body =>
        navigation.navigate('Editor', {
          importedSong: {
            title: track.title,
            author: track.artist,
            body: body ?? '',
          },
        }),
    });
  }

  return (
    <LabeledSection label={formatCount(tracks.length, 'track')}>
      {tracks.map(track => (
        <Fragment key={track.id}>
          <TrackRow
            track={track}
            isBusy={lyrics.isPending && lyrics.variables === track}
            onPress={() => openTrack(track)}
          />
          {lyrics.isError && lyrics.variables === track && (
            <FailureNotice
              failure={describeApiError(lyrics.error, 'Import')}
              onRetry={() => openTrack(track)}
            />
          )}
        </Fragment>
      ))}
    </LabeledSection>
  );
}

export function TrackListPlaceholder(): ReactNode {
  const styles = useStyles();
  return (
    <LabeledSection label="Searching">
      {PLACEHOLDER_WIDTHS.map(width => (
        <View key={width} aria-hidden style={styles.row}>
          <View style={styles.text}>
            <View style={[styles.bar, { width }]} />
            <View style={[styles.bar, styles.captionBar]} />
          </View>
        </View>
      ))}
    </LabeledSection>
  );
}

const useStyles = createStylesHook(colors => ({
  row: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  pressed: { backgroundColor: colors.surface },
  text: { flex: 1 },
  bar: {
    height: spacing.sm,
    marginVertical: spacing.xxs,
    backgroundColor: colors.border,
  },
  captionBar: { width: '30%', backgroundColor: colors.surface },
}));
