import { useMemo, useState } from 'react';
import { convertPastedText } from '../../domain/sheet/convertPastedText';
import { MAX_BODY_BYTES } from '../../domain/song';
import { createFields, type EditorFields } from './editorFields';

/** Returns null if the body needs no conversion, or is too long to be saved. */
export function convertFields(fields: EditorFields): EditorFields | null {
  if (fields.body.length > MAX_BODY_BYTES) {
    return null;
  }
  const { body, title, author } = convertPastedText(fields.body);
  if (body === fields.body) {
    return null;
  }
  return {
    ...fields,
    body,
    title: fields.title.trim() ? fields.title : (title ?? ''),
    author: fields.author.trim() ? fields.author : (author ?? ''),
  };
}

export interface Conversion {
  status: 'none' | 'available' | 'applied';
  /** True once the user has chosen to keep the text as it was pasted. */
  isDeclined: boolean;
  convert: () => void;
  undo: () => void;
  decline: () => void;
}

/** `debouncedBody` is the body as of the last pause in typing. */
export function useConversion(
  fields: EditorFields,
  debouncedBody: string,
  setFields: (fields: EditorFields) => void,
): Conversion {
  const [applied, setApplied] = useState<{
    before: EditorFields;
    after: EditorFields;
  } | null>(null);
  const [isDeclined, setIsDeclined] = useState(false);
  const isAvailable = useMemo(
    () => convertFields(createFields({ body: debouncedBody })) !== null,
    [debouncedBody],
  );

  function convert(): void {
    const after = convertFields(fields);
    if (after) {
      setApplied({ before: fields, after });
      setFields(after);
    }
  }

  function undo(): void {
    if (applied) {
      const { before, after } = applied;
      setFields({
        ...fields,
        body: before.body,
        title: fields.title === after.title ? before.title : fields.title,
        author: fields.author === after.author ? before.author : fields.author,
      });
      setIsDeclined(true);
    }
  }

  function getStatus(): Conversion['status'] {
    // Undo ends with the next edit of the body, which it would otherwise discard.
    if (fields.body === applied?.after.body) {
      return 'applied';
    }
    return isAvailable || fields.body === applied?.before.body
      ? 'available'
      : 'none';
  }

  return {
    status: getStatus(),
    isDeclined,
    convert,
    undo,
    decline: () => setIsDeclined(true),
  };
}
