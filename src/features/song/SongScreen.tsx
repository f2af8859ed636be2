import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { FretboardDrawing } from '../../components/FretboardDrawing';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useSong } from '../../database/hooks/useSong';
import type { RootScreenProps } from '../../navigation/routes';
import { usePlaylistNavigation } from '../playlists/usePlaylistNavigation';
import { SongView } from './SongView';
import { useWakeLock } from './useWakeLock';

export function SongScreen({
  route,
  navigation,
}: RootScreenProps<'Song'>): ReactNode {
  // A swipe changes this state and not the route, so Back returns to the
  // playlist in one step and the navigator does not render.
  const [songId, setSongId] = useState(route.params.songId);
  const song = useSong(songId);
  const playlistNavigation = usePlaylistNavigation(
    route.params.playlistId,
    songId,
    setSongId,
  );
  useWakeLock();

  if (song.data) {
    return (
      <Screen>
        <SongView song={song.data} playlistNavigation={playlistNavigation} />
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader title="" />
      {song.isPending && <LoadingState label="Opening song" />}
      {song.isError && (
        <ErrorState
          title="This song couldn’t be opened"
          onRetry={song.refetch}
        />
      )}
      {song.isSuccess && (
        <EmptyState
          drawing={<FretboardDrawing variant="empty" />}
          title="This song is gone"
          message="It’s no longer in your library."
        >
          <Button label="Go back" onPress={() => navigation.goBack()} />
        </EmptyState>
      )}
    </Screen>
  );
}
