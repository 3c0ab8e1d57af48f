import { useEffect } from 'react';

import { readSession } from './sessionStorage';
import { useServices } from '../services/ServicesContext';
import type { Services } from '../services/types';

async function clearRemindersIfSignedOut(services: Services): Promise<void> {
  // Android also unmounts the app when it destroys the activity, and reminders must outlive that.
  if (!(await readSession(services))) await services.reminders.clearReminders();
}

/** Clears the account's reminders when its session ends. */
export function useReminderCleanup(): void {
  const services = useServices();
  useEffect(() => () => void clearRemindersIfSignedOut(services), [services]);
}
