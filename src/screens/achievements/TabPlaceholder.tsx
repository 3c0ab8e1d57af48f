import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAchievementsRefetch } from './useAchievementsRefetch';
import { LoadError } from '../../components/LoadError';
import { Skeleton } from '../../components/Skeleton';
import { SkeletonRows } from '../../components/SkeletonRows';
import type { StoredQuery } from '../../hooks/useStoredQuery';
import { radii, spacing } from '../../theme/tokens';

type Props = Pick<StoredQuery<unknown>, 'error'>;

const HERO_HEIGHT = 124;

/** The loading or error state of a tab that has no data. */
export function TabPlaceholder({ error }: Props): ReactNode {
  const refetch = useAchievementsRefetch();

  if (error) return <LoadError error={error} onRetry={refetch} />;
  return (
    <View style={styles.skeleton}>
      <Skeleton height={HERO_HEIGHT} borderRadius={radii.hero} />
      <SkeletonRows rowCount={4} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg },
});
