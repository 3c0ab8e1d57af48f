import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StaleCopyBanner } from '../../components/StaleCopyBanner';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import { selectClockOffsetMs } from '../../store/connectionSlice';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme/tokens';

type Props = { query: PagedQuery<unknown> };

export function StaleListBanner({
  query: { fulfilledTimeStamp, error, refetch },
}: Props): ReactNode {
  const clockOffsetMs = useAppSelector(selectClockOffsetMs);
  const fetchedAt = fulfilledTimeStamp ? new Date(fulfilledTimeStamp + clockOffsetMs) : undefined;
  return (
    <View style={styles.container}>
      <StaleCopyBanner query={{ fetchedAt, error, refetch }} />
      {/* Adds a gap below the banner, and none when there is no banner. */}
      <View />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
});
