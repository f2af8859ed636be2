import { createRef, useEffect, useState } from 'react';
import type { TextInput } from 'react-native';
import type { InputRefs } from './DetailsFields';
import { FIELD_NAMES, type FieldName } from './editorFields';

interface FieldFocus {
  inputRefs: InputRefs;
  /** Focuses the field after the next render, which may have to reveal it first. */
  requestFocus: (name: FieldName) => void;
}

export function useFieldFocus(initialField: FieldName | undefined): FieldFocus {
  const [inputRefs] = useState(
    () =>
      Object.fromEntries(
        FIELD_NAMES.map(name => [name, createRef<TextInput>()]),
      ) as InputRefs,
  );
  // A new object for each request, so that the same field can be focused again.
  const [request, setRequest] = useState({ name: initialField });
  useEffect(() => {
    if (request.name) {
      inputRefs[request.name].current?.focus();
    }
  }, [inputRefs, request]);
  return { inputRefs, requestFocus: name => setRequest({ name }) };
}
