import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { usePlaylistDetail } from '../../database/hooks/usePlaylists';
import type { RootScreenProps } from '../../navigation/routes';
import { PlaylistDetailView } from './PlaylistDetailView';
import { PlaylistLoader } from './PlaylistLoader';

/** One playlist, on a window without room for it beside the list. */
export function PlaylistScreen({
  route,
}: RootScreenProps<'Playlist'>): ReactNode {
  const { playlistId } = route.params;
  const { data, isPending } = usePlaylistDetail(playlistId);
  return (
    <Screen>
      <ScreenHeader title={isPending ? '' : (data?.name ?? 'Playlist')} />
      <PlaylistLoader playlistId={playlistId}>
        {playlist => <PlaylistDetailView playlist={playlist} />}
      </PlaylistLoader>
    </Screen>
  );
}
