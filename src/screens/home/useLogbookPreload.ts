import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation, type ParamListBase } from '@react-navigation/native';
import debounce from 'lodash/debounce';
import { useEffect, useMemo } from 'react';

/** Longer than the form's opening transition. */
const PRELOAD_DELAY_MS = 500;

/** The function mounts the Logbook tab behind a form that has just opened, and will lead there. */
export function useLogbookPreload(): () => void {
  const navigation = useNavigation<BottomTabNavigationProp<ParamListBase>>();
  const preloadLogbook = useMemo(
    () => debounce(() => navigation.preload('Logbook'), PRELOAD_DELAY_MS),
    [navigation],
  );
  useEffect(() => preloadLogbook.cancel, [preloadLogbook]);
  return preloadLogbook;
}
