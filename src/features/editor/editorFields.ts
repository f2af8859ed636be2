import * as v from 'valibot';
import { songContentSchema, type SongContent } from '../../domain/song';

/** The text of each input, valid or not, in the order of the form. */
export const editorFieldsSchema = v.object({
  title: v.string(),
  author: v.string(),
  videoUrl: v.string(),
  notes: v.string(),
  body: v.string(),
});

export type EditorFields = v.InferOutput<typeof editorFieldsSchema>;
export type FieldName = keyof EditorFields;
export type FieldErrors = Partial<Record<FieldName, string>>;

export const FIELD_NAMES = Object.keys(
  editorFieldsSchema.entries,
) as FieldName[];

export function createFields(content: Partial<SongContent> = {}): EditorFields {
  return {
    title: content.title ?? '',
    author: content.author ?? '',
    videoUrl: content.videoUrl ?? '',
    notes: content.notes ?? '',
    body: content.body ?? '',
  };
}

export function areFieldsEqual(a: EditorFields, b: EditorFields): boolean {
  return FIELD_NAMES.every(name => a[name] === b[name]);
}

interface Validation {
  /** Null if any field is invalid. */
  content: SongContent | null;
  errors: FieldErrors;
}

export function validateFields(fields: EditorFields): Validation {
  const result = v.safeParse(
    songContentSchema,
    { ...fields, videoUrl: fields.videoUrl.trim() || null },
    { abortPipeEarly: true },
  );
  if (result.success) {
    return { content: result.output, errors: {} };
  }
  const errors = result.issues.map(issue => [
    v.getDotPath(issue),
    issue.message,
  ]);
  return { content: null, errors: Object.fromEntries(errors) };
}

/** The errors to show before the first Save: not those of unfinished input. */
export function selectEarlyErrors(
  errors: FieldErrors,
  fields: EditorFields,
  activeField: FieldName | null,
): FieldErrors {
  const names = FIELD_NAMES.filter(
    name =>
      fields[name].trim() !== '' &&
      !(name === 'videoUrl' && activeField === name),
  );
  return Object.fromEntries(names.map(name => [name, errors[name]]));
}
