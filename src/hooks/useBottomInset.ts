import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns 0 on a screen outside the tabs. */
export function useTabBarHeight(): number {
  return useContext(BottomTabBarHeightContext) ?? 0;
}

/** Returns the part of the system's bottom bar that overlaps this screen. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom - useTabBarHeight(), 0);
}
