import { useState, type ReactNode } from 'react';
import * as v from 'valibot';
import { Button } from '../../components/Button';
import {
  Dialog,
  DialogActions,
  DialogTitle,
  type CloseDialog,
} from '../../components/Dialog';
import { TextField } from '../../components/TextField';
import { useSavePlaylistName } from '../../database/hooks/usePlaylists';
import {
  playlistNameSchema,
  type PlaylistSummary,
} from '../../domain/playlist';

const SAVE_ERROR =
  'The name couldn’t be saved. Check that the device has free storage, then try again.';

interface PlaylistNameDialogProps {
  /** The playlist to rename; a new one is created without it. */
  playlist?: PlaylistSummary;
  /** Called after `onClose`, so it may navigate. */
  onSaved?: (playlistId: string) => void;
  onClose: () => void;
}

export function PlaylistNameDialog({
  playlist,
  onSaved,
  onClose,
}: PlaylistNameDialogProps): ReactNode {
  const [name, setName] = useState(playlist?.name ?? '');
  const [validationError, setValidationError] = useState<string>();
  const save = useSavePlaylistName(playlist?.id);
  // The dialog stays visible for a moment after a successful save.
  const isBusy = save.isPending || save.isSuccess;
  const title = playlist ? 'Rename playlist' : 'New playlist';

  function submitName(close: CloseDialog): void {
    const result = v.safeParse(playlistNameSchema, name);
    setValidationError(result.issues?.[0].message);
    if (result.success && !isBusy) {
      save.mutate(result.output, {
        onSuccess: playlistId => close(() => onSaved?.(playlistId)),
      });
    }
  }

  return (
    <Dialog label={title} onClose={onClose}>
      {close => (
        <>
          <DialogTitle>{title}</DialogTitle>
          <TextField
            label="Name"
            value={name}
            onChangeText={text => {
              setName(text);
              setValidationError(undefined);
            }}
            error={validationError ?? (save.isError ? SAVE_ERROR : undefined)}
            autoFocus
            selectTextOnFocus
            enterKeyHint="done"
            submitBehavior="submit"
            onSubmitEditing={() => submitName(close)}
          />
          <DialogActions>
            <Button label="Cancel" onPress={() => close()} />
            <Button
              label={playlist ? 'Rename' : 'Create'}
              variant="primary"
              isBusy={isBusy}
              onPress={() => submitName(close)}
            />
          </DialogActions>
        </>
      )}
    </Dialog>
  );
}
