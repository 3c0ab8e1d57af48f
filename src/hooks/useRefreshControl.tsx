import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useAppDispatch } from '../store/hooks';
import { syncRequested } from '../sync/events';
import { pullChanges } from '../sync/pullChanges';
import { useTheme } from '../theme/ThemeContext';

/** Returns a pull-to-refresh control that syncs the records and calls `refetch`. */
export function useRefreshControl(refetch?: () => unknown): ReactElement<RefreshControlProps> {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshData(): Promise<void> {
    setIsRefreshing(true);
    dispatch(syncRequested());
    await Promise.allSettled([dispatch(pullChanges()), refetch?.()]);
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshData}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
    />
  );
}
