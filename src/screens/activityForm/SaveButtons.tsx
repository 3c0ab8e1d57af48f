import {
  getFocusedRouteNameFromRoute,
  StackActions,
  TabActions,
  useNavigation,
} from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ActivityFormState } from './useActivityForm';
import type { HarvestWarning } from './useHarvestWarning';
import { useSaveActivity, type SaveTarget } from './useSaveActivity';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { useSingleSubmit } from '../../components/form/useSingleSubmit';
import type { PhotoPicker } from '../../components/photos/usePhotoPicker';
import { navigationRef } from '../../services/navigationRef';

type Props = {
  activityForm: ActivityFormState;
  target: SaveTarget;
  harvestWarning: HarvestWarning;
  photoPicker: PhotoPicker;
  isRestoredDraft: boolean;
  /** Otherwise a save returns to the previous screen. */
  opensLogbook: boolean;
};

type NextStep = 'leave' | 'addAnother';

/** The form's footer and its discard guard. Only this part renders when the form becomes dirty. */
export function SaveButtons({
  activityForm: { form, validateValues, startNextEntry },
  target,
  harvestWarning,
  photoPicker,
  isRestoredDraft,
  opensLogbook,
}: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveActivity = useSaveActivity(target);
  const { isDirty } = useFormState({ control: form.control });
  const [hasSavedEntry, setHasSavedEntry] = useState(false);
  const hasUnsavedDraft = isRestoredDraft && !hasSavedEntry;
  const { discardDialog, closeForm, closeFormWith } = useDiscardGuard(isDirty || hasUnsavedDraft);

  function leaveForm(): void {
    const previousRoute = navigation.getState()?.routes.at(-2);
    const isAboveLogbook =
      previousRoute && getFocusedRouteNameFromRoute(previousRoute) === 'Logbook';
    if (!opensLogbook || isAboveLogbook) return closeForm();
    closeFormWith(StackActions.popToTop());
    // A nested `screen` parameter would render every navigator twice.
    navigationRef.dispatch(TabActions.jumpTo('Logbook'));
  }

  /** Without `onConfirm`, the harvest warning has already been confirmed. */
  const saveEntry = useSingleSubmit(async (nextStep: NextStep, onConfirm?: () => void) => {
    const output = await validateValues();
    if (!output) return false;
    if (harvestWarning.requiresConfirmation && onConfirm) {
      harvestWarning.requestConfirmation(onConfirm);
      return false;
    }
    if (!(await saveActivity(output))) return false;

    photoPicker.commitPhotos();
    if (nextStep === 'leave') {
      leaveForm();
      return true;
    }
    setHasSavedEntry(true);
    startNextEntry();
    return false;
  });

  function submitForm(nextStep: NextStep): Promise<void> {
    return saveEntry(nextStep, () => void saveEntry(nextStep));
  }

  // Saving an untouched follow-up entry would only duplicate the previous one.
  const isUntouchedFollowUp = hasSavedEntry && !isDirty;
  return (
    <>
      <ButtonRow>
        {!target.initial && (
          <Button
            variant="secondary"
            label={t('activityForm.saveAndAddAnother')}
            disabled={photoPicker.isImporting || isUntouchedFollowUp}
            onPress={() => void submitForm('addAnother')}
          />
        )}
        <Button
          label={t(isUntouchedFollowUp ? 'common.done' : 'common.save')}
          disabled={photoPicker.isImporting}
          onPress={isUntouchedFollowUp ? leaveForm : () => void submitForm('leave')}
        />
      </ButtonRow>
      {discardDialog}
    </>
  );
}
