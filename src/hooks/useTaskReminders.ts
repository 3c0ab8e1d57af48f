import { useCalendars } from 'expo-localization';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useReminderPermission } from './useReminderPermission';
import { useReminderPreference } from './useReminderPreference';
import { useShowToast } from './useShowToast';
import { useToday } from './useToday';
import { listDailyReminders } from '../domain/taskReminders';
import { joinDetails } from '../domain/text';
import { useServices } from '../services/ServicesContext';
import { useAppSelector } from '../store/hooks';
import { selectOpenTasks } from '../store/taskSelectors';

const MAX_TITLE_COUNT = 5;

/** Keeps the phone's scheduled reminders equal to the open tasks. */
export function useTaskReminders(): void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { reminders } = useServices();
  const openTasks = useAppSelector(selectOpenTasks);
  const { permission } = useReminderPermission();
  const { isMuted } = useReminderPreference();
  // A new day frees a slot in the system's schedule, and a new time zone moves every reminder.
  const today = useToday();
  const [{ timeZone }] = useCalendars();

  useEffect(() => {
    if (permission === undefined || isMuted === undefined) return;
    const remindedTasks = permission === 'granted' && !isMuted ? openTasks : [];
    // The system delivers by the device's clock, so the server's offset does not apply.
    const schedule = listDailyReminders(remindedTasks, new Date()).map(({ date, titles }) => ({
      date,
      title: t('planner.reminders.notificationTitle', { count: titles.length }),
      body: joinDetails([
        ...titles.slice(0, MAX_TITLE_COUNT),
        titles.length > MAX_TITLE_COUNT && '…',
      ]),
    }));
    reminders
      .replaceReminders(schedule, t('planner.reminders.title'))
      .catch(() => showToast({ kind: 'error', message: t('planner.reminders.scheduleFailed') }));
  }, [reminders, openTasks, permission, isMuted, today, timeZone, showToast, t]);
}
