import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../services/Services';
import { deleteDraft, writeDraft, type DraftTarget } from './drafts';
import type { EditorFields } from './editorFields';

const WRITE_INTERVAL_MS = 500;

/** Keeps the stored draft equal to `unsavedFields`; null deletes it. */
export function useDraftWriter(
  target: DraftTarget,
  unsavedFields: EditorFields | null,
): void {
  const { keyValueStore } = useServices();
  const writtenFieldsRef = useRef<EditorFields | null>(null);

  const synchronizeDraft = useEffectEvent(() => {
    // Also true on mount without changes, so a draft that failed to load is kept.
    if (unsavedFields === writtenFieldsRef.current) {
      return;
    }
    if (unsavedFields === null) {
      deleteDraft(keyValueStore, target);
    } else {
      writeDraft(keyValueStore, target, unsavedFields);
    }
    writtenFieldsRef.current = unsavedFields;
  });

  const hasUnsavedFields = unsavedFields !== null;
  useEffect(() => {
    synchronizeDraft();
    if (!hasUnsavedFields) {
      return undefined;
    }
    // An interval rather than a debounce, which continuous typing would postpone.
    const timer = setInterval(() => synchronizeDraft(), WRITE_INTERVAL_MS);
    // Timers stop in the background, where the system may kill the app.
    const subscription = AppState.addEventListener('change', () =>
      synchronizeDraft(),
    );
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [hasUnsavedFields]);
}
