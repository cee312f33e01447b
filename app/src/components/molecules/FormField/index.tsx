import type { ComponentProps } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';

import { useController } from 'react-hook-form';

import LabelledField from '../LabelledField';

type Props<Values extends FieldValues, Parsed> = Omit<
  ComponentProps<typeof LabelledField>,
  'error' | 'onBlur' | 'onChangeText' | 'ref' | 'value'
> & {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
};

/** A LabelledField bound to one text value of a react-hook-form form. */
export default function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...rest
}: Props<Values, Parsed>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <LabelledField
      {...rest}
      error={fieldState.error?.message}
      onBlur={field.onBlur}
      onChangeText={field.onChange}
      ref={field.ref}
      value={field.value ?? ''}
    />
  );
}
