import { useRef, useState } from 'react';
import { useSaveSong } from '../../database/hooks/useSong';
import { createSong } from '../../domain/createSong';
import { editSong, wouldClearVideoStudy } from '../../domain/editSong';
import type { Settings } from '../../domain/settings';
import type { Song, SongContent } from '../../domain/song';
import {
  validateFields,
  type EditorFields,
  type FieldErrors,
} from './editorFields';
import { convertFields, type Conversion } from './useConversion';

/** A question that Save has to ask first, with the action for each answer. */
export type SavePrompt =
  | { kind: 'conversion'; convertAndSave: () => void; saveAsIs: () => void }
  | { kind: 'videoChange'; isLinkRemoved: boolean; save: () => void };

interface SaveFlowOptions {
  /** Null for a new song. */
  song: Song | null;
  source: Song['source'];
  settings: Settings;
  fields: EditorFields;
  conversion: Conversion;
  onInvalid: (errors: FieldErrors) => void;
}

interface SaveFlow {
  requestSave: () => void;
  prompt: SavePrompt | null;
  closePrompt: () => void;
  isBusy: boolean;
  hasFailed: boolean;
  savedSongId: string | null;
}

export function useSaveFlow({
  song,
  source,
  settings,
  fields,
  conversion,
  onInvalid,
}: SaveFlowOptions): SaveFlow {
  const mutation = useSaveSong();
  const [prompt, setPrompt] = useState<SavePrompt | null>(null);
  // The mutation reports its state a tick later, which a double tap can beat.
  const isWritingRef = useRef(false);

  function writeSong(content: SongContent): void {
    if (isWritingRef.current) {
      return;
    }
    isWritingRef.current = true;
    mutation.mutate(
      {
        song: song
          ? editSong(song, content)
          : createSong(content, source, settings),
        isNew: song === null,
      },
      {
        onError: () => {
          isWritingRef.current = false;
        },
      },
    );
  }

  function saveFields(fieldsToSave: EditorFields): void {
    const { content, errors } = validateFields(fieldsToSave);
    if (content === null) {
      onInvalid(errors);
    } else if (song && wouldClearVideoStudy(song, content.videoUrl)) {
      setPrompt({
        kind: 'videoChange',
        isLinkRemoved: content.videoUrl === null,
        save: () => writeSong(content),
      });
    } else {
      writeSong(content);
    }
  }

  function requestSave(): void {
    // A stored body that is unconverted was already saved as it is.
    const isAnswered = conversion.isDeclined || fields.body === song?.body;
    const convertedFields = isAnswered ? null : convertFields(fields);
    // Converting can push a body over the size limit.
    if (
      convertedFields === null ||
      validateFields(convertedFields).errors.body
    ) {
      saveFields(fields);
      return;
    }
    setPrompt({
      kind: 'conversion',
      convertAndSave: () => {
        conversion.convert();
        saveFields(convertedFields);
      },
      saveAsIs: () => {
        conversion.decline();
        saveFields(fields);
      },
    });
  }

  return {
    requestSave,
    prompt,
    closePrompt: () => setPrompt(null),
    isBusy: mutation.isPending || mutation.isSuccess,
    hasFailed: mutation.isError,
    savedSongId: mutation.isSuccess ? mutation.variables.song.id : null,
  };
}
