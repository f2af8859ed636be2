import type { ReactNode } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import type { Song } from '../../domain/song';

interface DiscardDialogProps {
  /** Null for a new song. */
  song: Song | null;
  onConfirm: () => void;
  onClose: () => void;
}

export function DiscardDialog({
  song,
  ...props
}: DiscardDialogProps): ReactNode {
  return (
    <ConfirmDialog
      title={
        song ? `Discard changes to “${song.title}”?` : 'Discard this song?'
      }
      message={
        song
          ? 'The song will stay as it was last saved.'
          : 'It hasn’t been saved, so what you typed will be lost.'
      }
      cancelLabel="Keep editing"
      confirmLabel={song ? 'Discard changes' : 'Discard song'}
      isDestructive
      {...props}
    />
  );
}
