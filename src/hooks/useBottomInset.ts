import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastTopContext } from './useShowToast';

/** Returns 0 on a screen outside the tabs. */
function useTabBarHeight(): number {
  return useContext(BottomTabBarHeightContext) ?? 0;
}

/** Returns the part of the system's bottom bar that overlaps this screen. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom - useTabBarHeight(), 0);
}

/** Returns the distance from this screen's bottom edge to the top of the visible toast, or 0. */
export function useToastInset(): number {
  return Math.max(useContext(ToastTopContext) - useTabBarHeight(), 0);
}
