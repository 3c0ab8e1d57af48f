import { randomUUID } from 'expo-crypto';
import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';

import type { FormOutput } from './formSchema';
import { EMPTY_ACTIVITY } from './formValues';
import { splitActivity } from '../../domain/activitySplit';
import type { Activity } from '../../domain/records';
import { joinDetails } from '../../domain/text';
import { useCropCatalog } from '../../hooks/useCropCatalog';
import { useFormat } from '../../hooks/useFormat';
import { useRecordCommands } from '../../hooks/useRecordCommands';
import { useToast } from '../../hooks/useToast';
import { useAppSelector } from '../../store/hooks';
import { selectPlotsById } from '../../store/recordSelectors';

export type SaveTarget = { initial?: Activity; original?: Activity; fixedMutationId?: number };

/** The function resolves to the saved activities, or to none when the phone cannot store them. */
export function useSaveActivity({
  initial,
  original,
  fixedMutationId,
}: SaveTarget): (output: FormOutput) => Promise<Activity[]> {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  const { getCropName } = useCropCatalog();
  const { saveChanges } = useRecordCommands();
  const showToast = useToast();
  const plotsById = useAppSelector(selectPlotsById);

  function describeActivity({ type, crop, quantity, unit }: Activity, plotCount: number): string {
    return joinDetails([
      t(`common.activityTypes.${type}`),
      crop && getCropName(crop),
      quantity !== null && unit && formatQuantity(quantity, unit),
      plotCount > 1 && t('activityForm.plot.count', { count: plotCount }),
    ]);
  }

  return async function saveActivity({ plotIds, ...fields }) {
    const activity = { ...(initial ?? { ...EMPTY_ACTIVITY, id: randomUUID() }), ...fields };
    const plots = compact(plotIds.map((plotId) => plotsById[plotId]));
    const records = splitActivity(activity, plots, randomUUID);

    const isStored = await saveChanges(
      records.map((record) => ({ kind: 'activity', record, original })),
      fixedMutationId,
    );
    if (!isStored) return [];

    const summary = describeActivity(activity, plots.length);
    showToast({ message: t('activityForm.saved', { summary }) });
    return records;
  };
}
