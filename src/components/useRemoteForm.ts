import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import * as v from 'valibot';
import { ApiError, type ApiErrorCode } from '../api/ApiError';
import type { TextFieldProps } from './TextField';

type FieldValues<Name extends string> = Record<Name, string>;

interface RemoteFormOptions<Name extends string, Result> {
  /** The order of its keys is the order of the keyboard's next key. */
  initialValues: FieldValues<Name>;
  schema: v.GenericSchema<FieldValues<NoInfer<Name>>>;
  send: (values: FieldValues<NoInfer<Name>>) => Promise<Result>;
  /** The server's refusals that are shown at a field. */
  fieldErrorsByCode?: Partial<
    Record<ApiErrorCode, [name: NoInfer<Name>, message: string]>
  >;
}

export interface RemoteForm<Name extends string, Result> {
  values: FieldValues<Name>;
  request: UseMutationResult<Result, Error, FieldValues<Name>>;
  /** The request's error, unless a field shows it. */
  formError: Error | null;
  getFieldProps: (name: Name) => Omit<TextFieldProps, 'label'>;
  submit: () => void;
  clearErrors: () => void;
}

/** Text fields that are validated, then sent to the server. */
export function useRemoteForm<Name extends string, Result>({
  initialValues,
  schema,
  send,
  fieldErrorsByCode = {},
}: RemoteFormOptions<Name, Result>): RemoteForm<Name, Result> {
  const names = Object.keys(initialValues) as Name[];
  const inputs = useRef(new Map<Name, TextInput | null>()).current;
  const [values, setValues] = useState(initialValues);
  const [errors, setErrors] = useState<Record<string, string | undefined>>({});

  const findFieldError = (error: Error | null): [Name, string] | undefined =>
    error instanceof ApiError ? fieldErrorsByCode[error.code] : undefined;

  const request = useMutation({
    mutationFn: send,
    onError(error) {
      const fieldError = findFieldError(error);
      setErrors(fieldError ? Object.fromEntries([fieldError]) : {});
    },
    // The variables can hold a password.
    gcTime: 0,
  });

  function submit(): void {
    if (request.isPending) {
      return;
    }
    const result = v.safeParse(schema, values, { abortPipeEarly: true });
    const messages = Object.fromEntries(
      (result.issues ?? []).map(issue => [v.getDotPath(issue), issue.message]),
    );
    setErrors(messages);
    if (result.success) {
      Keyboard.dismiss();
      request.mutate(result.output);
    } else {
      inputs.get(names.find(name => name in messages)!)?.focus();
    }
  }

  function getFieldProps(name: Name): Omit<TextFieldProps, 'label'> {
    const nextName = names[names.indexOf(name) + 1];
    return {
      ref: input => {
        inputs.set(name, input);
      },
      value: values[name],
      error: errors[name],
      onChangeText: text => {
        // A password manager fills several fields before the next render.
        setValues(current => ({ ...current, [name]: text }));
        setErrors(current => ({ ...current, [name]: undefined }));
      },
      returnKeyType: nextName ? 'next' : 'go',
      submitBehavior: 'submit',
      onSubmitEditing: nextName ? () => inputs.get(nextName)?.focus() : submit,
    };
  }

  return {
    values,
    request,
    formError: findFieldError(request.error) ? null : request.error,
    getFieldProps,
    submit,
    clearErrors() {
      setErrors({});
      if (request.isError) {
        request.reset();
      }
    },
  };
}
