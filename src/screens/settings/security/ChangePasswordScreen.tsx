import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { api } from '../../../api/generated';
import { findPasswordErrorKey, newPasswordSchema } from '../../../auth/passwordForm';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { FormScreen } from '../../../components/form/FormScreen';
import { NewPasswordField } from '../../../components/form/NewPasswordField';
import { PasswordField } from '../../../components/form/PasswordField';
import { SubmitError } from '../../../components/form/SubmitError';
import { useDiscardGuard } from '../../../components/form/useDiscardGuard';
import { StackHeader } from '../../../components/StackHeader';
import { useShowToast } from '../../../hooks/useShowToast';
import { describeError } from '../../../i18n/describeError';
import { useAppSelector } from '../../../store/hooks';
import { selectUser } from '../../../store/sessionSlice';

type Props = StaticScreenProps<{ isCurrentPasswordRequired: boolean }>;

const resetSchema = z.object({ currentPassword: z.string(), newPassword: newPasswordSchema });
const changeSchema = resetSchema.extend({
  currentPassword: z.string().min(1, 'errors.current_password_required'),
});

export function ChangePasswordScreen({ route }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { hasPassword } = useAppSelector(selectUser);
  const [changePassword] = api.useChangePasswordMutation();
  const [isCurrentRequired, setIsCurrentRequired] = useState(
    route.params.isCurrentPasswordRequired,
  );
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    resolver: zodResolver(isCurrentRequired ? changeSchema : resetSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const { errors, isDirty, isSubmitting, submitCount } = formState;
  const { discardDialog, closeForm } = useDiscardGuard(isDirty);

  const submitForm = handleSubmit(async (passwordChange) => {
    const { error } = await changePassword({ passwordChange });
    if (!error) {
      void notificationAsync(NotificationFeedbackType.Success);
      if (navigation.isFocused()) closeForm();
      showToast({ message: t('account.password.saved') });
      return;
    }

    const currentErrorKey = findPasswordErrorKey(error, 'currentPassword');
    const newErrorKey = findPasswordErrorKey(error, 'newPassword');
    if (currentErrorKey) {
      // The exemption that follows a code sign-in can expire while the form is open.
      setIsCurrentRequired(true);
      setError('currentPassword', { message: currentErrorKey });
    } else if (newErrorKey) {
      setError('newPassword', { message: newErrorKey });
    } else {
      setError('root', { message: describeError(t, error) });
    }
  });

  return (
    <FormScreen
      submitCount={submitCount}
      header={
        <StackHeader
          title={t(`account.password.${hasPassword ? 'change' : 'set'}`)}
          dismissAction="close"
        />
      }
      footer={
        <>
          <SubmitError message={errors.root?.message} />
          <Button
            label={t('account.password.submit')}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <AppText color="secondary">{t('account.password.description')}</AppText>
      {isCurrentRequired && (
        <PasswordField
          control={control}
          name="currentPassword"
          label={t('account.password.current')}
          hint={t('account.password.currentHint')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('newPassword')}
        />
      )}
      <NewPasswordField control={control} name="newPassword" onSubmit={submitForm} />
      {discardDialog}
    </FormScreen>
  );
}
