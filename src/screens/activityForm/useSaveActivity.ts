import { randomUUID } from 'expo-crypto';
import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';

import type { FormOutput } from './formSchema';
import { EMPTY_ACTIVITY } from './formValues';
import { splitActivity } from '../../domain/activitySplit';
import type { RecordChange } from '../../domain/mutations';
import type { Activity, Plot } from '../../domain/records';
import { joinDetails } from '../../domain/text';
import { prorateTreatedArea } from '../../domain/treatments';
import { getHarvestKg } from '../../domain/units';
import { useCropCatalog } from '../../hooks/useCropCatalog';
import { useFormat } from '../../hooks/useFormat';
import { useHarvestOffer } from '../../hooks/useHarvestOffer';
import { useRecordCommands } from '../../hooks/useRecordCommands';
import { useShowToast } from '../../hooks/useShowToast';
import { runWhenIdle } from '../../services/runWhenIdle';
import { useAppSelector } from '../../store/hooks';
import { selectPlotsById, selectTasksById } from '../../store/recordSelectors';
import { selectLinkedActivity } from '../../store/taskSelectors';

export type SaveTarget = {
  initial?: Activity;
  original?: Activity;
  fixedMutationId?: number;
  /** The completed task to which the first saved activity is linked. */
  taskId?: string;
};

/** The function resolves to false when the phone cannot store the activity. */
export function useSaveActivity({
  initial,
  original,
  fixedMutationId,
  taskId = '',
}: SaveTarget): (output: FormOutput) => Promise<boolean> {
  const { t } = useTranslation();
  const { formatCountedWeight, formatQuantity } = useFormat();
  const { getCropName } = useCropCatalog();
  const { saveChanges } = useRecordCommands();
  const showToast = useShowToast();
  const plotsById = useAppSelector(selectPlotsById);
  const addHarvestOffer = useHarvestOffer();
  const unlinkedTask = useAppSelector((state) => {
    const task = selectTasksById(state)[taskId];
    return task && !selectLinkedActivity(state, task) ? task : undefined;
  });

  function describeActivity(activity: Activity, plots: Plot[]): string {
    const { type, crop, quantity, unit, itemCount } = activity;
    return joinDetails([
      t(`common.activityTypes.${type}`),
      crop && getCropName(crop),
      itemCount === null
        ? quantity !== null && unit && formatQuantity(quantity, unit)
        : formatCountedWeight(itemCount, getHarvestKg(activity)),
      plots.length > 1
        ? t('activityForm.plot.count', { count: plots.length })
        : Object.keys(plotsById).length > 1 && plots[0]?.name,
    ]);
  }

  return async function saveActivity({ plotIds, ...fields }) {
    const activity = { ...(initial ?? { ...EMPTY_ACTIVITY, id: randomUUID() }), ...fields };
    const plots = compact(plotIds.map((plotId) => plotsById[plotId]));
    const records = splitActivity(activity, plots, randomUUID).map((record) =>
      prorateTreatedArea(record, plots),
    );

    const changes = records.map((record): RecordChange => ({ kind: 'activity', record, original }));
    if (unlinkedTask && records[0]) {
      const record = { ...unlinkedTask, activityId: records[0].id };
      changes.push({ kind: 'task', record, original: unlinkedTask });
    }

    const isStored = await saveChanges(changes, fixedMutationId);
    if (!isStored) return false;

    const summary = describeActivity(activity, plots);
    const message = t('activityForm.saved', { summary });
    const toast = original || !records[0] ? { message } : addHarvestOffer(records[0], message);
    runWhenIdle(() => showToast(toast));
    return true;
  };
}
