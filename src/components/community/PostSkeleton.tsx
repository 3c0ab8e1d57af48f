import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../theme/tokens';
import { Card } from '../Card';
import { Skeleton } from '../Skeleton';

export function PostSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card accessible role="progressbar" aria-label={t('common.loading')}>
      <View style={styles.heading}>
        <Skeleton width={40} height={40} borderRadius={radii.pill} />
        <Skeleton width="45%" height={16} />
      </View>
      <Skeleton height={14} />
      <Skeleton width="70%" height={14} />
      <Skeleton height={200} />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
