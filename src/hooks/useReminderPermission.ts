import { createAction } from '@reduxjs/toolkit';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { useServices } from '../services/ServicesContext';
import type { ReminderPermission } from '../services/types';
import { useActionListener, useAppDispatch } from '../store/hooks';

type ReminderPermissionState = {
  /** Undefined until it has been read. */
  permission?: ReminderPermission;
  /** Shows the system prompt, so call it from a press. */
  requestPermission(): Promise<ReminderPermission>;
};

/** Passes the result to every mounted instance of the hook. */
const permissionAnswered = createAction<ReminderPermission>('reminders/permissionAnswered');

export function useReminderPermission(): ReminderPermissionState {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { reminders } = useServices();
  const [permission, setPermission] = useState<ReminderPermission>();

  useActionListener(permissionAnswered, setPermission);

  useEffect(() => {
    const readPermission = (): void => void reminders.getPermission().then(setPermission);
    readPermission();
    // The permission can change in the system settings while the app is in the background.
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') readPermission();
    });
    return () => subscription.remove();
  }, [reminders]);

  return {
    permission,
    async requestPermission() {
      const answer = await reminders.requestPermission(t('planner.reminders.title'));
      dispatch(permissionAnswered(answer));
      return answer;
    },
  };
}
