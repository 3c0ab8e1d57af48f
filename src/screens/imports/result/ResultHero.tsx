import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import BasketImage from '../../../../assets/illustrations/basket.svg';
import type { ImportResult } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { PrimaryGradient } from '../../../components/PrimaryGradient';
import { useFormat } from '../../../hooks/useFormat';
import { radii, spacing } from '../../../theme/tokens';
import { useImportFormat } from '../useImportFormat';

type Props = { fileName: string; result: ImportResult };

export function ResultHero({ fileName, result }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  const { buildPluralValues, formatImportedCount, formatPeriod } = useImportFormat();
  const { importedCount, pendingCount, skippedCount, errorCount, totals } = result;

  function describeResult(): [headline: string, details: string] {
    if (pendingCount > 0) {
      const rowCount = importedCount + pendingCount + skippedCount + errorCount;
      return [t('imports.rowCount', buildPluralValues(rowCount)), t('imports.review.pendingHint')];
    }
    if (importedCount === 0)
      return [t('imports.review.nothingNew'), t('imports.review.nothingNewHint')];
    return [
      formatImportedCount(result),
      compact([
        totals.harvestKg > 0 && formatQuantity(totals.harvestKg, 'kg'),
        formatPeriod(totals),
      ]).join('\n'),
    ];
  }

  const [headline, details] = describeResult();
  return (
    <>
      <PrimaryGradient style={styles.hero}>
        <View accessible aria-live="polite" style={styles.texts}>
          <AppText variant="label" color="onFill" numberOfLines={1} ellipsizeMode="middle">
            {fileName}
          </AppText>
          <AppText variant="title" color="onFill">
            {headline}
          </AppText>
          <AppText variant="caption" color="onFill">
            {details}
          </AppText>
        </View>
        <BasketImage aria-hidden width={56} height={56} />
      </PrimaryGradient>
      {skippedCount > 0 && (
        <Banner
          tone="watering"
          icon="copy-outline"
          message={t('imports.review.skippedCount', buildPluralValues(skippedCount))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.hero,
  },
  texts: { flex: 1, gap: spacing.xs },
});
