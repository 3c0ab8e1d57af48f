import union from 'lodash/union';
import without from 'lodash/without';

import { useStoredQuery, type StoredQuery } from './useStoredQuery';
import { api, type NotificationKind } from '../api/generated';

type ReminderPreference = {
  /** Undefined while loading. False when neither the server nor a stored copy is available. */
  isMuted?: boolean;
  isSaving: boolean;
  /** Resolves to the error when the change could not be saved. */
  setIsMuted(isMuted: boolean): Promise<StoredQuery<unknown>['error']>;
};

const DUE_TASKS_KIND: NotificationKind = 'task_digest';

/** Reminders follow the account's preference for due-task notifications. */
export function useReminderPreference(): ReminderPreference {
  const { data, error } = useStoredQuery(
    'notificationPreferences',
    api.useGetNotificationPreferencesQuery(),
  );
  const [fetchPreferences, { isFetching }] = api.useLazyGetNotificationPreferencesQuery();
  const [savePreferences, { isLoading }] = api.useSetNotificationPreferencesMutation();

  return {
    isMuted: data?.mutedKinds.includes(DUE_TASKS_KIND) ?? (error ? false : undefined),
    isSaving: isFetching || isLoading,
    async setIsMuted(isMuted) {
      // The request replaces the whole list, so a stored copy could undo another device's change.
      const current = await fetchPreferences();
      if (!current.isSuccess) return current.error;
      const mutedKinds = isMuted
        ? union(current.data.mutedKinds, [DUE_TASKS_KIND])
        : without(current.data.mutedKinds, DUE_TASKS_KIND);
      return (await savePreferences({ notificationPreferences: { mutedKinds } })).error;
    },
  };
}
