import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  credentialsSchemas,
  findCredentialError,
  type AuthMode,
  type Credentials,
} from './credentialsForm';
import { PasswordField } from './PasswordField';
import { StepHeader } from './StepHeader';
import { StepTitle } from './StepTitle';
import { api } from '../../api/generated';
import { useSessionControls } from '../../auth/SessionContext';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { StackHeader } from '../../components/StackHeader';
import { describeError } from '../../i18n/describeError';

type Props = StaticScreenProps<{ mode: AuthMode }>;

export function EmailAuthScreen({ route }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { expiredAccount, startSession } = useSessionControls();
  const [signUp] = api.useSignUpMutation();
  const [signIn] = api.useSignInMutation();
  const [mode, setMode] = useState(route.params.mode);
  const { control, handleSubmit, setError, clearErrors, setFocus, formState } =
    useForm<Credentials>({
      resolver: zodResolver(credentialsSchemas[mode]),
      defaultValues: { email: (mode === 'signIn' && expiredAccount?.email) || '', password: '' },
    });
  const { errors, isSubmitting, submitCount } = formState;
  const requestError = errors.root?.message;

  async function authenticateUser(credentials: Credentials): Promise<void> {
    const result = await (mode === 'signUp'
      ? signUp({ signUpRequest: credentials })
      : signIn({ signInRequest: credentials }));
    if (result.data) {
      await startSession(result.data).catch(() =>
        setError('root', { message: t('common.sync.storageFailed') }),
      );
      return;
    }

    const fieldError = findCredentialError(result.error);
    if (fieldError) setError(fieldError.name, { message: fieldError.message });
    else setError('root', { message: describeError(t, result.error) });
  }

  function submitForm(): void {
    if (!isSubmitting) void handleSubmit(authenticateUser)();
  }

  function switchMode(): void {
    clearErrors();
    setMode(mode === 'signUp' ? 'signIn' : 'signUp');
  }

  return (
    <FormScreen
      submitCount={submitCount}
      header={
        mode === 'signUp' ? (
          <StepHeader step="signIn" onBack={navigation.goBack} />
        ) : (
          <StackHeader title={t('onboarding.signIn.submit')} />
        )
      }
      footer={
        <>
          {requestError ? (
            <Banner tone="error" icon="alert-circle-outline" message={requestError} />
          ) : null}
          <Button
            label={requestError ? t('common.retry') : t(`onboarding.${mode}.submit`)}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <StepTitle
        title={t(`onboarding.${mode}.title`)}
        subtitle={t(`onboarding.${mode}.subtitle`)}
      />
      {expiredAccount && mode === 'signIn' && (
        <Banner
          tone="warning"
          icon="cloud-upload-outline"
          message={t('onboarding.signIn.sessionExpired')}
        />
      )}
      <TextField
        control={control}
        name="email"
        label={t('onboarding.credentials.email')}
        icon="mail-outline"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="email"
        // iOS pairs a saved password only with a field of this content type.
        textContentType="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField control={control} isNewPassword={mode === 'signUp'} onSubmit={submitForm} />
      <Button
        variant="plain"
        label={t(`onboarding.${mode}.switchMode`)}
        disabled={isSubmitting}
        onPress={switchMode}
      />
    </FormScreen>
  );
}
