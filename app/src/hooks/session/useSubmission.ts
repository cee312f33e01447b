import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { useRef } from 'react';

import { failureOf } from '@/data/failures';
import { announce } from '@/services/announce';
import { haptics } from '@/services/haptics';

/** Submits a form once at a time, and puts a failure beside its field, or else under the form. */
export function useSubmission<Typed extends FieldValues, Parsed>(
  form: UseFormReturn<Typed, unknown, Parsed>,
  work: (values: Parsed) => Promise<unknown>,
  fieldOf: Partial<Record<string, FieldPath<Typed>>> = {},
) {
  // The keyboard's Go key still works while the button is busy.
  const running = useRef(false);
  const { errors, isSubmitting } = form.formState;

  const attempt = form.handleSubmit(async (values) => {
    try {
      await work(values);
    } catch (error_) {
      const { error, message } = failureOf(error_);
      form.setError(
        fieldOf[error] ?? 'root',
        { message },
        { shouldFocus: true },
      );
      haptics.error();
      announce(message);
    }
  });

  return {
    busy: isSubmitting,
    problem: errors.root?.message,
    async submit() {
      if (!running.current) {
        running.current = true;
        await attempt().finally(() => (running.current = false));
      }
    },
  };
}
