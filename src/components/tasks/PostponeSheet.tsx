import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PostponeRow } from './PostponeRow';
import { addCalendarDays, formatCalendarDate } from '../../domain/calendarDates';
import type { Task } from '../../domain/records';
import { buildAgenda } from '../../domain/taskAgenda';
import { getMaxDueDate, getWorkDate } from '../../domain/tasks';
import { useTaskCommands } from '../../hooks/useTaskCommands';
import { useToday } from '../../hooks/useToday';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { selectOpenTasks } from '../../store/taskSelectors';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';

type Props = { task: Task; onClose: () => void };

/** From the due date, or from today for an overdue task. */
const PRESET_DAY_COUNTS = [0, 1, 2, 3, 7];

export function PostponeSheet({ task, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const otherTasks = useAppSelector(selectOpenTasks).filter(({ id }) => id !== task.id);
  const { DateTimeDialog } = useServices();
  const { postponeTask } = useTaskCommands();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  const maxDueDate = getMaxDueDate(today);
  const baseDate = getWorkDate(task, today);
  const dates = PRESET_DAY_COUNTS.map((dayCount) => addCalendarDays(baseDate, dayCount)).filter(
    (date) => date > task.dueDate && date <= maxDueDate,
  );

  function listPlannedTasks(date: string): Task[] {
    const agenda = buildAgenda(otherTasks, { startDate: date, endDate: date, today });
    return (agenda[date] ?? []).map((entry) => entry.task);
  }

  if (isDialogOpen) {
    const minimumDate = parseISO(dates[0] ?? maxDueDate);
    return (
      <DateTimeDialog
        title={t('planner.form.dueDate')}
        mode="date"
        value={minimumDate}
        minimumDate={minimumDate}
        maximumDate={parseISO(maxDueDate)}
        onConfirm={(date) => void postponeTask(task, formatCalendarDate(date))}
        onClose={onClose}
      />
    );
  }

  return (
    <Sheet title={t('planner.postpone.title')} layout="rows" onClose={onClose}>
      {dates.map((date) => (
        <PostponeRow
          key={date}
          date={date}
          plannedTasks={listPlannedTasks(date)}
          onPress={() => {
            onClose();
            void postponeTask(task, date);
          }}
        />
      ))}
      <ListRow
        leading={<IconTile tone="primary" icon="calendar-outline" />}
        title={t('planner.postpone.otherDate')}
        onPress={() => setIsDialogOpen(true)}
      />
    </Sheet>
  );
}
