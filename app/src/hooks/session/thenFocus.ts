import type { FieldPath, FieldValues, UseFormSetFocus } from 'react-hook-form';

/** Props for a field whose Enter key moves on to `next`, with the keyboard still open. */
export const thenFocus = <Values extends FieldValues>(
  form: { setFocus: UseFormSetFocus<Values> },
  next: FieldPath<Values>,
) =>
  ({
    enterKeyHint: 'next',
    onSubmitEditing: () => form.setFocus(next),
    submitBehavior: 'submit',
  }) as const;
