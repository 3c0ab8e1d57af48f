import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { Field, type FieldProps } from './Field';
import { TextBox, type TextBoxProps } from './TextBox';

type Props<Values extends FieldValues, Output> = TextBoxProps &
  Omit<FieldProps, 'errorKey'> & {
    control: Control<Values, unknown, Output>;
    name: FieldPathByValue<Values, string>;
  };

/** A labelled text input bound to a react-hook-form field. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  action,
  ...textBoxProps
}: Props<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <Field label={label} hint={hint} action={action} errorKey={error?.message}>
      <TextBox
        aria-label={label}
        {...textBoxProps}
        ref={ref}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={error !== undefined}
      />
    </Field>
  );
}
