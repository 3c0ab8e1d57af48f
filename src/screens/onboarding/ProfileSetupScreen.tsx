import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StepHeader } from './StepHeader';
import { StepTitle } from './StepTitle';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/form/FormScreen';
import { SubmitError } from '../../components/form/SubmitError';
import { ProfileFields } from '../../components/profile/ProfileFields';
import { useProfileForm } from '../../components/profile/useProfileForm';
import { getDefaultUnitSystem } from '../../domain/regions';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { preferencesChanged } from '../../store/preferencesSlice';
import { selectUser } from '../../store/sessionSlice';

export function ProfileSetupScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { id: userId, email } = useAppSelector(selectUser);
  const { form, saveError, saveProfile } = useProfileForm();
  const { isSubmitting, submitCount } = form.formState;

  const submitForm = form.handleSubmit((values) => {
    // Set first: a saved region without this preference would end onboarding.
    dispatch(preferencesChanged({ locationStepUserId: userId }));
    return saveProfile(values, { unitSystem: getDefaultUnitSystem(values.region) });
  });

  return (
    <FormScreen
      submitCount={submitCount}
      header={<StepHeader step="profile" />}
      footer={
        <>
          <SubmitError message={saveError} />
          <Button
            label={t('onboarding.profile.submit')}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <StepTitle title={t('onboarding.profile.title')} />
      <ProfileFields control={form.control} />
      <AppText variant="caption" color="muted">
        {t('onboarding.profile.footnote')}
        {email ? `\n${t('onboarding.profile.signedInAs', { email })}` : null}
      </AppText>
    </FormScreen>
  );
}
