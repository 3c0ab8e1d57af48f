import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MetricComparison, MissingReason } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { RatioBar } from '../../../components/charts/RatioBar';
import { Tag } from '../../../components/Tag';
import type { ToneName } from '../../../theme/themes';
import { spacing } from '../../../theme/tokens';
import { useFigureFormats } from '../figures/useFigureFormats';

type Props = { comparison: MetricComparison; missingReason: MissingReason | null };

export function ComparisonBars({ comparison, missingReason }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatFigure, formatPercent, units } = useFigureFormats();
  const { metric, value, median, differencePercent } = comparison;
  const maxValue = Math.max(value ?? 0, median ?? 0) || 1;

  function describeDifference(): { label: string; tone: ToneName } {
    if (median === null) return { label: t('analytics.comparison.tooFewPeers'), tone: 'neutral' };
    if (missingReason)
      return { label: t(`analytics.missing.${missingReason}.title`), tone: 'neutral' };
    if (differencePercent === null || Math.abs(differencePercent) < 1) {
      return { label: t('analytics.comparison.same'), tone: 'neutral' };
    }
    const isHigher = differencePercent > 0;
    const isHigherBetter = metric === 'yieldKgPerM2';
    return {
      label: t(`analytics.comparison.${isHigher ? 'higher' : 'lower'}`, {
        percent: formatPercent(differencePercent),
      }),
      tone: isHigher === isHigherBetter ? 'success' : 'warning',
    };
  }

  return (
    <View style={styles.metric}>
      <View accessible style={styles.heading}>
        <AppText variant="label">{t(`analytics.figures.${metric}`, units)}</AppText>
        <Tag {...describeDifference()} />
      </View>
      {median !== null && (
        <View
          accessible
          role="img"
          aria-label={t('analytics.comparison.values', {
            value: formatFigure(metric, value),
            median: formatFigure(metric, median),
          })}
          style={styles.columns}
        >
          <View style={styles.column}>
            <AppText variant="caption" color="secondary">
              {t('analytics.comparison.you')}
            </AppText>
            <AppText variant="caption" color="secondary">
              {t('analytics.comparison.median')}
            </AppText>
          </View>
          <View style={[styles.column, styles.bars]}>
            <RatioBar ratio={(value ?? 0) / maxValue} tone="primary" />
            <RatioBar ratio={median / maxValue} />
          </View>
          <View style={[styles.column, styles.values]}>
            <AppText variant="captionStrong">{formatFigure(metric, value)}</AppText>
            <AppText variant="captionStrong">{formatFigure(metric, median)}</AppText>
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  metric: { gap: spacing.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  columns: { flexDirection: 'row', gap: spacing.md },
  column: { gap: spacing.xs, justifyContent: 'space-around' },
  bars: { flex: 1 },
  values: { minWidth: 72, alignItems: 'flex-end' },
});
