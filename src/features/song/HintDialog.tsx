import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Dialog, DialogActions } from '../../components/Dialog';
import { useSettings } from '../../database/hooks/useSettings';
import { useUpdateSongPreferences } from '../../database/hooks/useSong';
import { parseSheet } from '../../domain/sheet/parseSheet';
import { suggestTransposition } from '../../domain/sheet/suggestTransposition';
import type { Song } from '../../domain/song';
import { SuggestionSummary } from './SuggestionSummary';

interface HintDialogProps {
  song: Song;
  onClose: () => void;
}

export function HintDialog({ song, onClose }: HintDialogProps): ReactNode {
  const navigation = useNavigation();
  const settings = useSettings();
  const updatePreferences = useUpdateSongPreferences(song.id);
  const playableChords = settings.data?.playableChords;
  const suggestion = useMemo(
    () => suggestTransposition(parseSheet(song.body), playableChords ?? []),
    [song.body, playableChords],
  );

  if (settings.isPending) {
    return null;
  }
  if (suggestion === null) {
    return (
      <ConfirmDialog
        title="This song has no chords"
        message="Put a chord in brackets before its syllable, like [Am], and the lightbulb can suggest a key."
        cancelLabel="Not now"
        confirmLabel="Add chords"
        onConfirm={() => navigation.navigate('Editor', { songId: song.id })}
        onClose={onClose}
      />
    );
  }
  if (!playableChords?.length) {
    return (
      <ConfirmDialog
        title={
          settings.isError
            ? 'Your chords couldn’t be loaded'
            : 'Choose your chords in Settings'
        }
        message="Mark the chords you can play, and the lightbulb finds the key that uses the most of them."
        cancelLabel="Not now"
        confirmLabel="Open Settings"
        onConfirm={() => navigation.navigate('StackedSettings')}
        onClose={onClose}
      />
    );
  }
  return (
    <Dialog label="Best fit for your chords" onClose={onClose}>
      {close => (
        <>
          <SuggestionSummary suggestion={suggestion} />
          <DialogActions>
            <Button label="Not now" onPress={() => close()} />
            <Button
              label="Apply"
              variant="primary"
              onPress={() => {
                updatePreferences(() => ({ transpose: suggestion.offset }));
                close();
              }}
            />
          </DialogActions>
        </>
      )}
    </Dialog>
  );
}
