import { useCalendars } from 'expo-localization';
import { useEffect } from 'react';

import { api } from '../api/generated';
import { useLanguage } from '../hooks/useLanguage';
import { selectIsOffline } from '../store/connectionSlice';
import { useAppSelector } from '../store/hooks';
import { selectUser } from '../store/sessionSlice';

/** Refreshes the user from the server, and gives it this phone's time zone and language. */
export function useUserSync(): void {
  const user = useAppSelector(selectUser);
  const isOffline = useAppSelector(selectIsOffline);
  const language = useLanguage();
  const timeZone = useCalendars()[0].timeZone ?? user.timeZone;
  const { isSuccess: isUserFresh } = api.useGetCurrentUserQuery();
  const [updateUser] = api.useUpdateCurrentUserMutation();

  const needsUpdate = isUserFresh && (user.timeZone !== timeZone || user.language !== language);
  useEffect(() => {
    if (needsUpdate && !isOffline) void updateUser({ userUpdate: { timeZone, language } });
  }, [needsUpdate, isOffline, timeZone, language, updateUser]);
}
