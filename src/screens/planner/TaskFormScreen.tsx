import type { StaticScreenProps } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TaskForm } from './form/TaskForm';
import MagnifierImage from '../../../assets/illustrations/magnifier.svg';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { StateMessage } from '../../components/StateMessage';
import { formatCalendarDate } from '../../domain/calendarDates';
import type { Task } from '../../domain/records';
import { EMPTY_TASK } from '../../domain/tasks';
import { useClock } from '../../hooks/useClock';
import { useEditedRecord, type EditorParams } from '../../hooks/useEditedRecord';
import { useAppSelector } from '../../store/hooks';
import { selectDefaultPlot, selectTasksById } from '../../store/recordSelectors';

type Props = StaticScreenProps<(EditorParams & { prefill?: Partial<Task> }) | undefined>;

export function TaskFormScreen({ route: { params = {} } }: Props): ReactNode {
  const { t } = useTranslation();
  const getNow = useClock();
  const defaultPlot = useAppSelector(selectDefaultPlot);
  const { recordId, fixedMutationId, prefill } = params;
  const { initial, original } = useEditedRecord(selectTasksById, params);
  const isEdit = recordId !== undefined || fixedMutationId !== undefined;
  const [newTask] = useState((): Task => ({
    ...EMPTY_TASK,
    plotId: defaultPlot?.id ?? null,
    dueDate: formatCalendarDate(getNow()),
    ...prefill,
    id: randomUUID(),
    createdAt: getNow().toISOString(),
  }));

  const header = (
    <StackHeader
      title={t(isEdit ? 'planner.form.editTitle' : 'planner.form.newTitle')}
      dismissAction="close"
    />
  );

  if (isEdit && !initial) {
    return (
      <Screen>
        {header}
        <StateMessage
          illustration={MagnifierImage}
          title={t('planner.form.missingTitle')}
          message={t('planner.form.missingMessage')}
        />
      </Screen>
    );
  }

  return (
    <TaskForm
      header={header}
      initial={initial ?? newTask}
      original={original}
      fixedMutationId={fixedMutationId}
    />
  );
}
