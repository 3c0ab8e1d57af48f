import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { StepTitle } from './StepTitle';
import { buildAuthHeaders, type ApiResult } from '../../api/apiClient';
import type { AuthResponse, PasswordChange, UserResponse } from '../../api/generated';
import { findPasswordErrorKey, newPasswordSchema } from '../../auth/passwordForm';
import { useSessionControls } from '../../auth/SessionContext';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/form/FormScreen';
import { NewPasswordField } from '../../components/form/NewPasswordField';
import { SubmitError } from '../../components/form/SubmitError';
import { StackHeader } from '../../components/StackHeader';
import { describeError } from '../../i18n/describeError';
import { useAppDispatch } from '../../store/hooks';
import type { AppThunk } from '../../store/types';

type Props = { session: AuthResponse };

const passwordSchema = z.object({ newPassword: newPasswordSchema });

/** The session has not started yet, so the API client does not hold `token`. */
function sendPassword(
  token: string,
  data: PasswordChange,
): AppThunk<Promise<ApiResult<UserResponse>>> {
  return (_dispatch, _getState, { apiClient }) =>
    apiClient.sendRequest({
      method: 'PUT',
      url: '/me/password',
      data,
      headers: buildAuthHeaders(token),
    });
}

/** Offers to set a password, then starts `session` with or without one. */
export function NewPasswordForm({ session }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { startSession } = useSessionControls();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(passwordSchema),
    defaultValues: { newPassword: '' },
  });
  const { errors, isSubmitting, submitCount } = formState;

  function finishSignIn(user = session.user): Promise<void> {
    return startSession({ ...session, user }).catch(() =>
      setError('root', { message: t('common.sync.storageFailed') }),
    );
  }

  // The code is used up, so going back skips the step instead of returning to sign-in.
  usePreventRemove(true, () => void finishSignIn());

  const submitForm = handleSubmit(async (values) => {
    const { data: user, error } = await dispatch(sendPassword(session.token, values));
    const errorKey = error && findPasswordErrorKey(error, 'newPassword');
    if (errorKey) setError('newPassword', { message: errorKey });
    else if (error) setError('root', { message: describeError(t, error) });
    else await finishSignIn(user);
  });

  return (
    <FormScreen
      submitCount={submitCount}
      header={<StackHeader title={t('onboarding.newPassword.header')} dismissAction="close" />}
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
      <StepTitle
        title={t('onboarding.newPassword.title')}
        subtitle={t(`onboarding.newPassword.${session.user.hasPassword ? 'replaces' : 'missing'}`)}
      />
      <NewPasswordField control={control} name="newPassword" onSubmit={submitForm} />
      <Button
        variant="plain"
        label={t('onboarding.newPassword.skip')}
        disabled={isSubmitting}
        onPress={finishSignIn}
      />
    </FormScreen>
  );
}
