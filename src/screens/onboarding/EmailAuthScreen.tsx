import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  credentialsSchemas,
  findCredentialError,
  type AuthMode,
  type CodePurpose,
  type Credentials,
} from './credentialsForm';
import { StepHeader } from './StepHeader';
import { StepTitle } from './StepTitle';
import { api } from '../../api/generated';
import { useSessionControls } from '../../auth/SessionContext';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/form/FormScreen';
import { PasswordField } from '../../components/form/PasswordField';
import { SubmitError } from '../../components/form/SubmitError';
import { TextField } from '../../components/form/TextField';
import { StackHeader } from '../../components/StackHeader';
import { useLanguage } from '../../hooks/useLanguage';
import { describeError } from '../../i18n/describeError';

type Props = StaticScreenProps<{ mode: AuthMode }>;

export function EmailAuthScreen({ route }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const { expiredAccount, startSession } = useSessionControls();
  const [signUp] = api.useSignUpMutation();
  const [signIn] = api.useSignInMutation();
  const [requestCode, { isLoading: isSendingCode }] = api.useRequestSignInCodeMutation();
  const [codeError, setCodeError] = useState<string>();
  const [mode, setMode] = useState(route.params.mode);
  const { control, handleSubmit, setError, clearErrors, setFocus, trigger, getValues, formState } =
    useForm<Credentials>({
      resolver: zodResolver(credentialsSchemas[mode]),
      defaultValues: { email: (mode === 'signIn' && expiredAccount?.email) || '', password: '' },
    });
  const { errors, isSubmitting, submitCount } = formState;
  const isBusy = isSubmitting || isSendingCode;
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
    if (isBusy) return;
    setCodeError(undefined);
    void handleSubmit(authenticateUser)();
  }

  async function sendCode(purpose: CodePurpose): Promise<void> {
    if (isBusy) return;
    clearErrors();
    setCodeError(undefined);
    if (!(await trigger('email', { shouldFocus: true }))) return;

    const email = getValues('email').trim();
    const { error } = await requestCode({ codeRequest: { email, language } });
    const fieldError = error && findCredentialError(error);
    if (fieldError) setError(fieldError.name, { message: fieldError.message });
    else if (error) setCodeError(describeError(t, error));
    else if (navigation.isFocused()) navigation.navigate('MailCode', { email, purpose });
  }

  function switchMode(): void {
    clearErrors();
    setMode(mode === 'signUp' ? 'signIn' : 'signUp');
  }

  const resetAction = {
    label: t('onboarding.signIn.forgotPassword'),
    onPress: () => sendCode('passwordReset'),
  };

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
          <SubmitError message={requestError ?? codeError} />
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
      <PasswordField
        control={control}
        name="password"
        label={t('onboarding.credentials.password')}
        isNewPassword={mode === 'signUp'}
        action={mode === 'signIn' ? resetAction : undefined}
        onSubmitEditing={submitForm}
      />
      <Button
        variant="secondary"
        icon="keypad-outline"
        label={t('onboarding.code.request')}
        isLoading={isSendingCode}
        onPress={() => sendCode('signIn')}
      />
      <Button
        variant="plain"
        label={t(`onboarding.${mode}.switchMode`)}
        disabled={isBusy}
        onPress={switchMode}
      />
    </FormScreen>
  );
}
