import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '../../components/Skeleton';
import { radii, spacing } from '../../theme/tokens';

export function ReportSkeleton(): ReactNode {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.blocks}>
      <Skeleton width="100%" height={124} borderRadius={radii.hero} />
      {Array.from({ length: 6 }, (_, index) => (
        <Skeleton key={index} width="31.5%" height={76} borderRadius={radii.card} />
      ))}
      <Skeleton width="100%" height={200} borderRadius={radii.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.md,
  },
});
