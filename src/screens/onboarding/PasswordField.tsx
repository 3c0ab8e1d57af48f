import { useState, type ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Credentials } from './credentialsForm';
import { TextField } from '../../components/form/TextField';
import { IconButton } from '../../components/IconButton';
import { limits } from '../../domain/limits.generated';
import { spacing } from '../../theme/tokens';

type Props = { control: Control<Credentials>; isNewPassword: boolean; onSubmit: () => void };

export function PasswordField({ control, isNewPassword, onSubmit }: Props): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const lengthHint = t('onboarding.credentials.passwordHint', {
    minLength: limits.MIN_PASSWORD_LENGTH,
  });

  return (
    <TextField
      control={control}
      name="password"
      label={t('onboarding.credentials.password')}
      hint={isNewPassword ? lengthHint : undefined}
      icon="lock-closed-outline"
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNewPassword ? 'new-password' : 'current-password'}
      returnKeyType="go"
      onSubmitEditing={() => onSubmit()}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          color="muted"
          label={t(`onboarding.credentials.${isVisible ? 'hidePassword' : 'showPassword'}`)}
          onPress={() => setIsVisible(!isVisible)}
          style={styles.toggle}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  toggle: { marginRight: -spacing.sm },
});
