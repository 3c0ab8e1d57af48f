import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ControlledTextBoxProps } from './ControlledTextBox';
import type { FieldProps } from './Field';
import { TextField } from './TextField';
import { limits } from '../../domain/limits.generated';
import { spacing } from '../../theme/tokens';
import { IconButton } from '../IconButton';

type Props<Values extends FieldValues> = ControlledTextBoxProps<Values, Values> &
  Omit<FieldProps, 'errorKey'> & { isNewPassword?: boolean };

export function PasswordField<Values extends FieldValues>({
  isNewPassword = false,
  ...fieldProps
}: Props<Values>): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const lengthHint = t('onboarding.credentials.passwordHint', {
    minLength: limits.MIN_PASSWORD_LENGTH,
  });

  return (
    <TextField
      hint={isNewPassword ? lengthHint : undefined}
      icon="lock-closed-outline"
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNewPassword ? 'new-password' : 'current-password'}
      returnKeyType="go"
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          color="muted"
          label={t(`onboarding.credentials.${isVisible ? 'hidePassword' : 'showPassword'}`)}
          onPress={() => setIsVisible(!isVisible)}
          style={styles.toggle}
        />
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  toggle: { marginRight: -spacing.sm },
});
