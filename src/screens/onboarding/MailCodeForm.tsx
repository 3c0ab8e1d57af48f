import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { CodeInput } from './CodeInput';
import { ResendCodeButton } from './ResendCodeButton';
import { StepTitle } from './StepTitle';
import { api, type AuthResponse } from '../../api/generated';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/form/FormScreen';
import { SubmitError } from '../../components/form/SubmitError';
import { StackHeader } from '../../components/StackHeader';
import { limits } from '../../domain/limits.generated';
import { useLanguage } from '../../hooks/useLanguage';
import { describeError } from '../../i18n/describeError';

type Props = {
  title: string;
  email: string;
  /** Rejects when the session cannot be stored. */
  onVerified: (session: AuthResponse) => Promise<void>;
};

const codeSchema = z.object({
  code: z.string().length(limits.CODE_LENGTH, 'onboarding.code.incomplete'),
});

export function MailCodeForm({ title, email, onVerified }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [signInWithCode] = api.useSignInWithCodeMutation();
  const { control, handleSubmit, setError, clearErrors, reset, formState } = useForm({
    resolver: zodResolver(codeSchema),
    defaultValues: { code: '' },
    // A code that is being typed again is not an error yet.
    reValidateMode: 'onSubmit',
  });
  const { field } = useController({ control, name: 'code' });
  const { errors, isSubmitting, submitCount } = formState;

  const submitForm = handleSubmit(async ({ code }) => {
    const { data, error } = await signInWithCode({ codeSignInRequest: { email, code, language } });
    if (!error) {
      await onVerified(data).catch(() =>
        setError('root', { message: t('common.sync.storageFailed') }),
      );
    } else if (error.code === 'invalid_code' || error.code === 'code_expired') {
      field.onChange('');
      setError('code', { message: `errors.${error.code}` });
    } else {
      setError('root', { message: describeError(t, error) });
    }
  });

  function changeCode(code: string): void {
    if (isSubmitting || code === field.value) return;
    clearErrors();
    field.onChange(code);
    if (code.length === limits.CODE_LENGTH) void submitForm();
  }

  return (
    <FormScreen
      submitCount={submitCount}
      header={<StackHeader title={title} />}
      footer={
        <>
          <SubmitError message={errors.root?.message} />
          <Button
            label={t(errors.root ? 'common.retry' : 'onboarding.code.submit')}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <StepTitle
        title={t('onboarding.code.title')}
        subtitle={t('onboarding.code.subtitle', { email, length: limits.CODE_LENGTH })}
      />
      <CodeInput value={field.value} errorKey={errors.code?.message} onChange={changeCode} />
      <ResendCodeButton email={email} onSent={() => reset()} />
    </FormScreen>
  );
}
