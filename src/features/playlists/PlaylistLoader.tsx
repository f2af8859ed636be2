import type { ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { usePlaylistDetail } from '../../database/hooks/usePlaylists';
import type { PlaylistDetail } from '../../domain/playlist';
import { SetListDrawing } from './SetListDrawing';

interface PlaylistLoaderProps {
  playlistId: string;
  children: (playlist: PlaylistDetail) => ReactNode;
}

/** Renders `children` once the playlist is loaded, and the reason until then. */
export function PlaylistLoader({
  playlistId,
  children,
}: PlaylistLoaderProps): ReactNode {
  const playlist = usePlaylistDetail(playlistId);
  if (playlist.isPending) {
    return <LoadingState label="Opening playlist" />;
  }
  if (playlist.isError) {
    return (
      <ErrorState
        title="This playlist couldn’t be opened"
        onRetry={playlist.refetch}
      />
    );
  }
  if (playlist.data === null) {
    return (
      <EmptyState
        drawing={<SetListDrawing hasSongs={false} />}
        title="This playlist is gone"
        message="Its songs are still in your library."
      />
    );
  }
  return children(playlist.data);
}
