import { StackActions } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { FormValues } from './formValues';
import { CompostRow } from './sections/CompostRow';
import { CostsRow } from './sections/CostsRow';
import { CountField } from './sections/CountField';
import { CropField } from './sections/CropField';
import { DateTimeRow } from './sections/DateTimeRow';
import { PhotosAndNoteRow } from './sections/PhotosAndNoteRow';
import { PlotField } from './sections/PlotField';
import { ProductField } from './sections/ProductField';
import { QuantityField } from './sections/QuantityField';
import { RainHint } from './sections/RainHint';
import { RotationHint } from './sections/RotationHint';
import { ShareRow } from './sections/ShareRow';
import { TreatmentDetails } from './sections/TreatmentDetails';
import { VarietyRow } from './sections/VarietyRow';
import { hasTreatmentDetails } from './treatmentValues';
import { useActivityForm } from './useActivityForm';
import { useHarvestWarning } from './useHarvestWarning';
import { useSaveActivity, type SaveTarget } from './useSaveActivity';
import { TypeGrid } from '../../components/activity/TypeGrid';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { DurationRow } from '../../components/form/DurationRow';
import { FormScreen } from '../../components/form/FormScreen';
import { RejectionBanner } from '../../components/form/RejectionBanner';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { useSingleSubmit } from '../../components/form/useSingleSubmit';
import type { FormDraft } from '../../components/photos/formDraft';
import { usePhotoPicker } from '../../components/photos/usePhotoPicker';
import { HarvestRestrictionBanner } from '../../components/plots/HarvestRestrictionBanner';
import { RowGroup } from '../../components/RowGroup';
import { getActivityRules } from '../../domain/activityRules';
import type { Activity } from '../../domain/records';
import { useAppSelector } from '../../store/hooks';
import { selectActivities } from '../../store/recordSelectors';

type Props = {
  header: ReactNode;
  target: SaveTarget;
  prefill?: Partial<Activity>;
  draft?: FormDraft<FormValues>;
  focusQuantity: boolean;
  showTreatmentDetails: boolean;
};

type NextStep = 'leave' | 'addAnother';

export function ActivityForm({
  header,
  target,
  prefill,
  draft,
  focusQuantity,
  showTreatmentDetails,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { initial } = target;
  const { form, changeSelection, changeProduct, toggleCountMode, startNextEntry } = useActivityForm(
    initial,
    prefill,
    draft?.values,
  );
  const { control } = form;
  const { isDirty, submitCount } = form.formState;
  const [type, crop, isCounted] = useWatch({ control, name: ['type', 'crop', 'isCounted'] });
  const rules = getActivityRules(type, initial);

  const { field: photosField } = useController({ control, name: 'photoUrls' });
  const photoPicker = usePhotoPicker({ field: photosField, getValues: form.getValues, draft });
  const [hasSavedEntry, setHasSavedEntry] = useState(false);
  const hasUnsavedDraft = draft !== undefined && !hasSavedEntry;
  const { discardDialog, closeForm, closeFormWith } = useDiscardGuard(isDirty || hasUnsavedDraft);
  const saveActivity = useSaveActivity(target);
  const harvestWarning = useHarvestWarning(control, initial);
  // Read once, so that chips keep their positions during a series of entries.
  const [initialHistory] = useState(useAppSelector(selectActivities));

  function leaveForm(): void {
    if (initial || prefill) closeForm();
    else closeFormWith(StackActions.popTo('Tabs', { screen: 'Logbook' }));
  }

  /** Without `onConfirm`, the harvest warning has already been confirmed. */
  const saveEntry = useSingleSubmit(async (nextStep: NextStep, onConfirm?: () => void) => {
    let savedActivities: Activity[] = [];
    await form.handleSubmit(async (output) => {
      if (harvestWarning.requiresConfirmation && onConfirm) {
        harvestWarning.requestConfirmation(onConfirm);
      } else {
        savedActivities = await saveActivity(output);
      }
    })();
    if (savedActivities.length === 0) return false;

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
  const footer = (
    <ButtonRow>
      {!initial && (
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
  );

  return (
    <FormScreen header={header} footer={footer} submitCount={submitCount}>
      <RejectionBanner mutationId={target.fixedMutationId} />
      <TypeGrid value={type} onChange={(value) => changeSelection({ type: value })} />
      <PlotField
        control={control}
        history={initialHistory}
        allowsMultiple={!initial && !rules.requiresCrop}
        onChange={(plotIds) => changeSelection({ plotIds })}
      />
      <CropField
        control={control}
        history={initialHistory}
        allowsWholePlot={!rules.requiresCrop}
        onChange={(cropId) => changeSelection({ crop: cropId })}
      />
      {type === 'watering' && !initial && <RainHint control={control} />}
      {type === 'sowing' && <RotationHint control={control} />}
      {harvestWarning.restriction && (
        <HarvestRestrictionBanner restriction={harvestWarning.restriction} />
      )}
      {rules.hasProduct && <ProductField control={control} onChange={changeProduct} />}
      {isCounted ? (
        <CountField control={control} autoFocus={focusQuantity} onToggleMode={toggleCountMode} />
      ) : (
        rules.units.length > 0 && (
          <QuantityField
            control={control}
            rules={rules}
            autoFocus={focusQuantity}
            onToggleMode={toggleCountMode}
          />
        )
      )}
      {hasTreatmentDetails(type, initial) && (
        <TreatmentDetails control={control} isInitiallyExpanded={showTreatmentDetails} />
      )}
      <RowGroup>
        {rules.hasCompostFlag && <CompostRow control={control} />}
        {(rules.requiresCrop || crop !== null) && <VarietyRow control={control} />}
        <DateTimeRow control={control} />
        <DurationRow
          control={control}
          name="laborMin"
          title={t('activityForm.labor.title')}
          inputLabel={t('activityForm.labor.minutes')}
        />
        <CostsRow control={control} hasSalePrice={rules.hasSalePrice} />
        <PhotosAndNoteRow control={control} photoPicker={photoPicker} />
        <ShareRow control={control} />
      </RowGroup>
      {discardDialog}
      {harvestWarning.dialog}
    </FormScreen>
  );
}
