import {
  StackActions,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { DraftTarget } from './drafts';
import type { EditorFields } from './editorFields';
import { useDraftWriter } from './useDraftWriter';

interface EditorExit {
  /** Set while leaving the editor awaits confirmation. */
  confirmDiscard: (() => void) | null;
  closeDiscardPrompt: () => void;
}

/**
 * Protects `changedFields` with a draft and a discard prompt, and leaves the
 * editor once they are saved or discarded.
 */
export function useEditorExit(
  target: DraftTarget,
  changedFields: EditorFields | null,
  savedSongId: string | null,
): EditorExit {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  const [confirmedAction, setConfirmedAction] =
    useState<NavigationAction | null>(null);
  const isLeaving = savedSongId !== null || confirmedAction !== null;
  const unsavedFields = isLeaving ? null : changedFields;

  useDraftWriter(target, unsavedFields);
  // Covers Cancel, Android's back button and the iOS back swipe.
  usePreventRemove(unsavedFields !== null, ({ data }) =>
    setBlockedAction(data.action),
  );

  useEffect(() => {
    if (savedSongId !== null) {
      // Merging keeps the playlist of a song screen below. Without one, this replaces the editor.
      navigation.dispatch(
        StackActions.popTo('Song', { songId: savedSongId }, { merge: true }),
      );
    } else if (confirmedAction !== null) {
      navigation.dispatch(confirmedAction);
    }
  }, [navigation, savedSongId, confirmedAction]);

  return {
    confirmDiscard: blockedAction && (() => setConfirmedAction(blockedAction)),
    closeDiscardPrompt: () => setBlockedAction(null),
  };
}
