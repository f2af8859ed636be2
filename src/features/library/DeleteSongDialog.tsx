import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { LISTS_KEY } from '../../database/hooks/queryClient';
import { useDeleteSong } from '../../database/hooks/useSong';
import { countSongPlaylists } from '../../database/songRepository';
import { formatCount } from '../../domain/formatCount';
import type { SongSummary } from '../../domain/song';
import { useServices } from '../../services/Services';

interface DeleteSongDialogProps {
  song: SongSummary;
  onClose: () => void;
}

export function DeleteSongDialog({
  song,
  onClose,
}: DeleteSongDialogProps): ReactNode {
  const { database } = useServices();
  const deleteSong = useDeleteSong();
  const { data: playlistCount, isPending } = useQuery({
    queryKey: [LISTS_KEY, 'playlistCount', song.id],
    queryFn: () => countSongPlaylists(database, song.id),
    gcTime: 0,
  });
  if (isPending) {
    return null;
  }
  const consequence = playlistCount
    ? `It will be removed from ${formatCount(playlistCount, 'playlist')}.`
    : 'It will be removed from your library.';
  return (
    <ConfirmDialog
      title={`Delete “${song.title}”?`}
      message={`${consequence} This can’t be undone.`}
      confirmLabel="Delete song"
      isDestructive
      onConfirm={() => deleteSong(song.id)}
      onClose={onClose}
    />
  );
}
