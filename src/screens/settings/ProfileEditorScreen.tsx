import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BusinessFields } from './BusinessFields';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/form/FormScreen';
import { SubmitError } from '../../components/form/SubmitError';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { ProfileFields } from '../../components/profile/ProfileFields';
import { useProfileForm } from '../../components/profile/useProfileForm';
import { StackHeader } from '../../components/StackHeader';
import { useShowToast } from '../../hooks/useShowToast';

export function ProfileEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { form, saveError, saveProfile } = useProfileForm();
  const { isDirty, isSubmitting, submitCount } = form.formState;
  const { discardDialog, closeForm } = useDiscardGuard(isDirty);

  const submitForm = form.handleSubmit(async (values) => {
    if (!(await saveProfile(values))) return;
    // The user can leave the screen during a slow request.
    if (navigation.isFocused()) closeForm();
    showToast({ message: t('settings.profileSaved') });
  });

  return (
    <FormScreen
      submitCount={submitCount}
      header={<StackHeader title={t('settings.editProfile')} dismissAction="close" />}
      footer={
        <>
          <SubmitError message={saveError} />
          <Button label={t('common.save')} isLoading={isSubmitting} onPress={submitForm} />
        </>
      }
    >
      <ProfileFields control={form.control} />
      <BusinessFields control={form.control} />
      {discardDialog}
    </FormScreen>
  );
}
