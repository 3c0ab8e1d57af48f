import { parseISO } from 'date-fns/parseISO';
import { randomUUID } from 'expo-crypto';
import some from 'lodash/some';
import { useTranslation } from 'react-i18next';

import { useClock } from './useClock';
import { useCropCatalog } from './useCropCatalog';
import { useFormat } from './useFormat';
import { useRecordCommands } from './useRecordCommands';
import { useShowToast, type ToastContent } from './useShowToast';
import { formatCalendarDate } from '../domain/calendarDates';
import type { Activity, Task } from '../domain/records';
import { EMPTY_TASK, getFirstHarvestDate } from '../domain/tasks';
import { useAppStore } from '../store/hooks';
import { selectOpenTasks } from '../store/taskSelectors';

/**
 * The function returns the toast for a new activity. After a sowing, it extends `confirmation` with
 * an action that creates a harvest task. A toast does not block the next entry.
 */
export function useHarvestOffer(): (activity: Activity, confirmation: string) => ToastContent {
  const { t } = useTranslation();
  const store = useAppStore();
  const getNow = useClock();
  const showToast = useShowToast();
  const { formatDate } = useFormat();
  const { findCrop, getCropName } = useCropCatalog();
  const { saveChanges } = useRecordCommands();

  async function createTask(fields: Partial<Task>, message: string): Promise<void> {
    const createdAt = getNow().toISOString();
    const record = { ...EMPTY_TASK, ...fields, id: randomUUID(), createdAt };
    if (await saveChanges([{ kind: 'task', record }])) showToast({ message });
  }

  return function addHarvestOffer(activity, confirmation) {
    const { type, plotId, crop } = activity;
    if (type !== 'sowing' || !crop) return { message: confirmation };

    const today = formatCalendarDate(getNow());
    const dueDate = getFirstHarvestDate(activity, findCrop(crop)?.daysToFirstHarvest, today);
    if (!dueDate) return { message: confirmation };

    const fields = { activityType: 'harvest', plotId, crop, dueDate } as const;
    if (some(selectOpenTasks(store.getState()), fields)) return { message: confirmation };

    const title = t('planner.harvestOffer.taskTitle', { crop: getCropName(crop) });
    const date = formatDate(parseISO(dueDate));
    return {
      message: t('planner.harvestOffer.message', { confirmation, date }),
      action: {
        label: t('planner.harvestOffer.accept'),
        onPress: () => void createTask({ ...fields, title }, t('planner.toasts.planned', { date })),
      },
    };
  };
}
