import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation, type ParamListBase } from '@react-navigation/native';
import debounce from 'lodash/debounce';
import { useEffect, useMemo } from 'react';

/** Longer than the form's opening transition. */
const PRELOAD_DELAY_MS = 500;

/** Returns a function that mounts the Logbook tab after PRELOAD_DELAY_MS, without focusing it. */
export function useLogbookPreload(): () => void {
  const navigation = useNavigation<BottomTabNavigationProp<ParamListBase>>();
  const preloadLogbook = useMemo(
    () => debounce(() => navigation.preload('Logbook'), PRELOAD_DELAY_MS),
    [navigation],
  );
  useEffect(() => preloadLogbook.cancel, [preloadLogbook]);
  return preloadLogbook;
}
