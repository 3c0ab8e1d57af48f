import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { countGridColumns } from './countGridColumns';
import type { FigureName } from './figureFormats';
import { FigureText } from './FigureText';
import { findMissingReason } from './findMissingReason';
import { useFigureFormats } from './useFigureFormats';
import type { Figures } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { TintedCard } from '../../../components/TintedCard';
import { Touchable } from '../../../components/Touchable';
import { joinDetails } from '../../../domain/text';
import { spacing } from '../../../theme/tokens';

type Props = { figures: Figures; onExplain: (name: FigureName) => void };

const METRICS = [
  { name: 'yieldKgPerM2', icon: 'leaf-outline', tone: 'sowing' },
  { name: 'costPerKgEur', icon: 'pricetag-outline', tone: 'harvest' },
  { name: 'revenueEur', icon: 'cash-outline', tone: 'treatment' },
  { name: 'waterLPerM2', icon: 'water-outline', tone: 'watering' },
  { name: 'co2eKg', icon: 'cloud-outline', tone: 'maintenance' },
  { name: 'laborMin', icon: 'time-outline', tone: 'fertilizing' },
] as const;

const MIN_REVENUE_WITHOUT_CENTS_EUR = 100;

export function MetricGrid({ figures, onExplain }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatFigure, formatMoney, units } = useFigureFormats();
  const { width, fontScale } = useWindowDimensions();

  function formatValue(name: FigureName): string {
    const value = figures[name];
    return name === 'revenueEur' && value !== null && value >= MIN_REVENUE_WITHOUT_CENTS_EUR
      ? formatMoney(value, 0)
      : formatFigure(name, value);
  }

  const columnCount = countGridColumns(
    METRICS.map(({ name }) => formatValue(name)),
    width / fontScale,
  );
  const footnote = joinDetails([
    figures.isRevenueEstimate && t('analytics.tiles.revenueEstimate'),
    figures.operands.co2.hasExcludedCompost && t('analytics.tiles.compostExcluded'),
  ]);

  return (
    <View style={styles.grid}>
      {METRICS.map(({ name, icon, tone }) => {
        const reason = findMissingReason(name, figures);
        const text = reason ? t(`analytics.missing.${reason}.title`) : formatValue(name);
        return (
          <Touchable
            key={name}
            aria-label={`${t(`analytics.figures.${name}`, units)}, ${text}`}
            accessibilityHint={t('analytics.calculation')}
            onPress={() => onExplain(name)}
            style={[styles.cell, { flexBasis: columnCount === 3 ? '30%' : '45%' }]}
          >
            <TintedCard tone={tone} style={styles.tile}>
              <View style={styles.heading}>
                <Icon name={icon} size={16} tone={tone} />
                <AppText
                  variant="caption"
                  color="secondary"
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  style={styles.label}
                >
                  {t(`analytics.tiles.${name}`, units)}
                </AppText>
              </View>
              {reason ? (
                <AppText variant="captionStrong" color="muted" style={styles.reason}>
                  {text}
                </AppText>
              ) : (
                <FigureText text={text} variant="figure" tone={tone} />
              )}
            </TintedCard>
          </Touchable>
        );
      })}
      {footnote ? (
        <AppText variant="caption" color="muted" style={styles.footnote}>
          {footnote}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1 },
  tile: { flexGrow: 1, gap: spacing.xs, padding: spacing.md, paddingRight: spacing.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
  reason: { paddingVertical: spacing.xs },
  footnote: { width: '100%' },
});
