import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { FormValues } from './formValues';
import { SaveButtons } from './SaveButtons';
import { CompostRow } from './sections/CompostRow';
import { CostsRow } from './sections/CostsRow';
import { DateTimeRow } from './sections/DateTimeRow';
import { MainFields } from './sections/MainFields';
import { PhotosAndNoteRow } from './sections/PhotosAndNoteRow';
import { ShareRow } from './sections/ShareRow';
import { VarietyRow } from './sections/VarietyRow';
import { useActivityForm } from './useActivityForm';
import { useHarvestWarning } from './useHarvestWarning';
import type { SaveTarget } from './useSaveActivity';
import { DurationRow } from '../../components/form/DurationRow';
import { FormScreen } from '../../components/form/FormScreen';
import { RejectionBanner } from '../../components/form/RejectionBanner';
import type { FormDraft } from '../../components/photos/formDraft';
import { usePhotoPicker } from '../../components/photos/usePhotoPicker';
import { RowGroup } from '../../components/RowGroup';
import { getActivityRules } from '../../domain/activityRules';
import type { Activity } from '../../domain/records';

type Props = {
  header: ReactNode;
  target: SaveTarget;
  prefill?: Partial<Activity>;
  draft?: FormDraft<FormValues>;
  focusQuantity: boolean;
  showTreatmentDetails: boolean;
};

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
  const activityForm = useActivityForm(initial, prefill, draft?.values);
  const { form, history } = activityForm;
  const { control } = form;
  const { submitCount } = form.formState;
  const [type, crop] = useWatch({ control, name: ['type', 'crop'] });
  const rules = getActivityRules(type, initial);

  const { field: photosField } = useController({ control, name: 'photoUrls' });
  const photoPicker = usePhotoPicker({ field: photosField, getValues: form.getValues, draft });
  const harvestWarning = useHarvestWarning(control, history, initial);

  const footer = (
    <SaveButtons
      activityForm={activityForm}
      target={target}
      harvestWarning={harvestWarning}
      photoPicker={photoPicker}
      isRestoredDraft={draft !== undefined}
      opensLogbook={!initial && !prefill}
    />
  );

  return (
    <FormScreen header={header} footer={footer} submitCount={submitCount}>
      <RejectionBanner mutationId={target.fixedMutationId} />
      <MainFields
        activityForm={activityForm}
        stored={initial}
        restriction={harvestWarning.restriction}
        focusQuantity={focusQuantity}
        showTreatmentDetails={showTreatmentDetails}
      />
      <RowGroup>
        {rules.hasCompostFlag && <CompostRow control={control} />}
        {(rules.requiresCrop || crop !== null) && (
          <VarietyRow control={control} history={history} />
        )}
        <DateTimeRow control={control} />
        <DurationRow
          control={control}
          name="laborMin"
          title={t('activityForm.labor.title')}
          inputLabel={t('activityForm.labor.minutes')}
        />
        <CostsRow control={control} history={history} hasSalePrice={rules.hasSalePrice} />
        <PhotosAndNoteRow control={control} photoPicker={photoPicker} />
        <ShareRow control={control} />
      </RowGroup>
      {harvestWarning.dialog}
    </FormScreen>
  );
}
