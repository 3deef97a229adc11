import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldPath, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { ApiError } from '@/services/api-error';
import { revealFirstError } from './reveal-error';

interface Options<Input, Output> {
  schema: z.ZodType<Output, Input>;
  /** Name every field here, so that the server's errors can find it. */
  defaultValues: DefaultValues<Input>;
  onSubmit: (values: Output) => Promise<unknown>;
}

/**
 * A react-hook-form form, checked by a contract schema and sent once at a time.
 * The server's `fields` errors go beside their inputs; any other failure is `error`, for an `ErrorBanner`.
 */
export function useApiForm<Input extends FieldValues, Output extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
}: Options<Input, Output>) {
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const [error, setError] = useState<unknown>(null);
  const isSending = useRef(false);

  function show(failure: unknown) {
    const refused = Object.entries(failure instanceof ApiError ? failure.fields : {})
      .map(([path, message]) => ({ name: path.replace(/\..*/, '') as FieldPath<Input>, message }))
      .filter(({ name }) => name in form.getValues());
    refused.forEach(({ name, message }) => form.setError(name, { message }));
    if (refused.length === 0) setError(failure);
  }

  function submit() {
    if (isSending.current) return;
    isSending.current = true;
    setError(null);
    void form
      .handleSubmit((values) => onSubmit(values).catch(show))()
      .finally(() => {
        isSending.current = false;
        revealFirstError();
      });
  }

  return { form, control: form.control, submit, error, isSubmitting: form.formState.isSubmitting };
}
