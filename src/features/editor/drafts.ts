import * as v from 'valibot';
import type { RootStackParams } from '../../navigation/routes';
import type { KeyValueStore } from '../../services/Services';
import { editorFieldsSchema, type EditorFields } from './editorFields';

/** The route parameters that identify what is being edited. */
export type DraftTarget = Pick<
  RootStackParams['Editor'],
  'songId' | 'importedSong'
>;

/** Holds the target of the draft that the next launch offers. */
const INTERRUPTED_TARGET_KEY = 'editor/interruptedTarget';

const draftTargetSchema = v.object({
  songId: v.optional(v.string()),
  importedSong: v.optional(
    v.pick(editorFieldsSchema, ['title', 'author', 'body']),
  ),
});

export function getDraftKey({ songId, importedSong }: DraftTarget): string {
  const newSongId = importedSong
    ? `import/${importedSong.author}/${importedSong.title}`
    : 'new';
  return `editor/draft/${songId ?? newSongId}`;
}

/** An unreadable value counts as missing, so that it cannot block the editor. */
async function readValue<Value>(
  store: KeyValueStore,
  key: string,
  schema: v.GenericSchema<Value>,
): Promise<Value | null> {
  try {
    return v.parse(
      v.nullable(schema),
      JSON.parse((await store.getItem(key)) ?? 'null'),
    );
  } catch {
    return null;
  }
}

export function readDraft(
  store: KeyValueStore,
  target: DraftTarget,
): Promise<EditorFields | null> {
  return readValue(store, getDraftKey(target), editorFieldsSchema);
}

export function readInterruptedTarget(
  store: KeyValueStore,
): Promise<DraftTarget | null> {
  return readValue(store, INTERRUPTED_TARGET_KEY, draftTargetSchema);
}

// The writes below never reject: a draft only duplicates text that is on screen,
// and Save reports a storage failure itself.

export async function writeDraft(
  store: KeyValueStore,
  target: DraftTarget,
  fields: EditorFields,
): Promise<void> {
  await Promise.allSettled([
    store.setItem(getDraftKey(target), JSON.stringify(fields)),
    store.setItem(INTERRUPTED_TARGET_KEY, JSON.stringify(target)),
  ]);
}

export async function clearInterruptedTarget(
  store: KeyValueStore,
): Promise<void> {
  await Promise.allSettled([store.removeItem(INTERRUPTED_TARGET_KEY)]);
}

export async function deleteDraft(
  store: KeyValueStore,
  target: DraftTarget,
): Promise<void> {
  await Promise.allSettled([
    store.removeItem(getDraftKey(target)),
    clearInterruptedTarget(store),
  ]);
}
