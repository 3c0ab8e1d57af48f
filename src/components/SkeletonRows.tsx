import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from './RowGroup';
import { Skeleton } from './Skeleton';
import { sizes, spacing } from '../theme/tokens';

type Props = { rowCount?: number };

export function SkeletonRows({ rowCount = 5 }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton width={sizes.touchTarget} height={sizes.touchTarget} />
            <View style={styles.lines}>
              <Skeleton width="45%" height={14} />
              <Skeleton width="75%" height={10} />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: spacing.sm },
});
