import union from 'lodash/union';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { usePlotActivities } from './usePlotActivities';
import type { PlotFormControl } from './usePlotForm';
import { Field } from '../../components/form/Field';
import { CropChecklist } from '../../components/pickers/CropChecklist';
import { useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/sessionSlice';

type Props = { control: PlotFormControl; plotId: string };

const MAX_SUGGESTION_COUNT = 5;

export function CropsField({ control, plotId }: Props): ReactNode {
  const { t } = useTranslation();
  const mainCropIds = useAppSelector(selectUser).cropTypes;
  const loggedCropIds = [...usePlotActivities(plotId).summary.harvestKgByCrop.keys()];
  const { field, fieldState } = useController({ control, name: 'crops' });
  return (
    <Field label={t('plots.crops')} errorKey={fieldState.error?.message}>
      <CropChecklist
        selectedIds={field.value}
        suggestedIds={union(loggedCropIds, mainCropIds).slice(0, MAX_SUGGESTION_COUNT)}
        sheetTitle={t('plots.crops')}
        searchLabel={t('plots.addCrops')}
        onChange={field.onChange}
      />
    </Field>
  );
}
