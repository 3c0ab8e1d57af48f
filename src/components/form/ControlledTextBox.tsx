import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { TextBox, type TextBoxProps } from './TextBox';

export type ControlledTextBoxProps<Values extends FieldValues, Output> = TextBoxProps & {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
};

type Props<Values extends FieldValues, Output> = ControlledTextBoxProps<Values, Output> & {
  'aria-label': string;
};

/** A TextBox bound to a react-hook-form field. The caller shows its label and its error. */
export function ControlledTextBox<Values extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  ...textBoxProps
}: Props<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <TextBox
      {...textBoxProps}
      ref={ref}
      value={value}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      onBlur={onBlur}
      isInvalid={error !== undefined}
    />
  );
}
