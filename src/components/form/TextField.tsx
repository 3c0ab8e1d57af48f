import type { ReactNode } from 'react';
import { get, useFormState, type FieldError, type FieldValues } from 'react-hook-form';

import { ControlledTextBox, type ControlledTextBoxProps } from './ControlledTextBox';
import { Field, type FieldProps } from './Field';

type Props<Values extends FieldValues, Output> = ControlledTextBoxProps<Values, Output> &
  Omit<FieldProps, 'errorKey'>;

/** A labeled text input bound to a react-hook-form field. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  action,
  ...textBoxProps
}: Props<Values, Output>): ReactNode {
  const error: FieldError | undefined = get(useFormState({ control, name }).errors, name);

  return (
    <Field label={label} hint={hint} action={action} errorKey={error?.message}>
      <ControlledTextBox control={control} name={name} aria-label={label} {...textBoxProps} />
    </Field>
  );
}
