import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { TintedCard } from '../../components/TintedCard';
import type { PlotSummary } from '../../domain/plotSummary';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme/tokens';

type Props = { summary: PlotSummary };

export function PlotFigures({
  summary: { harvestKg, waterL, costEur, laborMin },
}: Props): ReactNode {
  const { t } = useTranslation();
  const { formatWeight, formatMeasure, formatMoney, formatDuration } = useFormat();
  const figures = [
    { name: 'harvest', icon: 'basket-outline', tone: 'harvest', value: formatWeight(harvestKg) },
    {
      name: 'water',
      icon: 'water-outline',
      tone: 'watering',
      value: formatMeasure(waterL, 'L', 1),
    },
    { name: 'costs', icon: 'pricetag-outline', tone: 'treatment', value: formatMoney(costEur) },
    { name: 'labor', icon: 'time-outline', tone: 'fertilizing', value: formatDuration(laborMin) },
  ] as const;
  return (
    <View style={styles.grid}>
      {figures.map(({ name, icon, tone, value }) => (
        <TintedCard key={name} tone={tone} style={styles.card}>
          <View accessible style={styles.content}>
            <View style={styles.labelRow}>
              <Icon name={icon} size={18} tone={tone} />
              <AppText variant="caption" color="secondary">
                {t(`plots.detail.${name}`)}
              </AppText>
            </View>
            <AppText variant="figure" tone={tone}>
              {value}
            </AppText>
          </View>
        </TintedCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // A figure that is wider than half a row takes a row of its own.
  card: { flexGrow: 1, minWidth: '48.75%' },
  content: { flexGrow: 1, gap: spacing.xs, padding: spacing.md },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
