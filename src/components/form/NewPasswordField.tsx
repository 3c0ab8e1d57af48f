import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ControlledTextBoxProps } from './ControlledTextBox';
import { PasswordField } from './PasswordField';

type Props<Values extends FieldValues> = Pick<
  ControlledTextBoxProps<Values, Values>,
  'control' | 'name'
> & { onSubmit: () => void };

/** The last field of a form that sets a password. Its return key calls `onSubmit`. */
export function NewPasswordField<Values extends FieldValues>({
  control,
  name,
  onSubmit,
}: Props<Values>): ReactNode {
  const { t } = useTranslation();
  const { isSubmitting } = useFormState({ control });

  return (
    <PasswordField
      control={control}
      name={name}
      label={t('account.password.new')}
      isNewPassword
      onSubmitEditing={isSubmitting ? undefined : () => onSubmit()}
    />
  );
}
