import { parseISO } from 'date-fns/parseISO';
import upperFirst from 'lodash/upperFirst';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Figures, MonthFigures } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { BarChart } from '../../../components/charts/BarChart';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { convertForDisplay, getUnitSymbol } from '../../../domain/units';
import { useFormat } from '../../../hooks/useFormat';
import { useAppSelector } from '../../../store/hooks';
import { selectUnitSystem } from '../../../store/sessionSlice';
import { spacing } from '../../../theme/tokens';
import { CardHeading } from '../CardHeading';
import { useFigureFormats } from '../figures/useFigureFormats';

type Props = { months: MonthFigures[]; figures: Figures };

const SERIES_NAMES = ['harvestKg', 'costEur', 'waterL', 'laborMin'] as const;

export function MonthlyChartCard({ months, figures }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatPattern } = useFormat();
  const formats = useFigureFormats();
  const system = useAppSelector(selectUnitSystem);
  const [name, setName] = useState<(typeof SERIES_NAMES)[number]>('harvestKg');
  const [pressedMonth, setPressedMonth] = useState<string>();
  const [isTable, setIsTable] = useState(false);

  const isLaborInHours = months.some(({ laborMin }) => laborMin >= 60);
  const { unit, formatValue, convertValue } = {
    harvestKg: {
      unit: getUnitSymbol('kg', system),
      formatValue: formats.formatHarvest,
      convertValue: (value: number) => convertForDisplay(value, 'kg', system),
    },
    costEur: {
      unit: '€',
      formatValue: formats.formatMoney,
      convertValue: (value: number) => value,
    },
    waterL: {
      unit: getUnitSymbol('L', system),
      formatValue: (value: number) => formats.formatAmount(value, 'L'),
      convertValue: (value: number) => convertForDisplay(value, 'L', system),
    },
    laborMin: {
      unit: isLaborInHours ? 'h' : 'min',
      formatValue: formats.formatLabor,
      convertValue: (value: number) => (isLaborInHours ? value / 60 : value),
    },
  }[name];
  const bars = months.map((item) => {
    const date = parseISO(item.month);
    const label = upperFirst(formatPattern(date, 'LLLL yyyy'));
    const text = formatValue(item[name]);
    return {
      month: item.month,
      label,
      text,
      value: convertValue(item[name]),
      axisLabel: formatPattern(date, 'LLLLL'),
      description: `${label}, ${text}`,
    };
  });
  const selectedBar =
    bars.find(({ month }) => month === pressedMonth) ?? bars.findLast(({ value }) => value > 0);
  const hasValues = figures[name] > 0;

  return (
    <Card>
      <CardHeading
        title={t(`analytics.chart.${name}.title`)}
        subtitle={
          hasValues
            ? t('analytics.chart.total', { value: formatValue(figures[name]) })
            : t('analytics.chart.noTotal')
        }
        action={{
          icon: isTable ? 'bar-chart-outline' : 'list-outline',
          label: t(isTable ? 'analytics.chart.showChart' : 'analytics.chart.showTable'),
          onPress: () => setIsTable(!isTable),
        }}
      />
      <SegmentedControl
        label={t('analytics.chart.series')}
        options={SERIES_NAMES.map((value) => ({
          value,
          label: t(`analytics.chart.${value}.label`),
        }))}
        value={name}
        onChange={setName}
      />
      {!hasValues && (
        <AppText color="muted" align="center" style={styles.empty}>
          {t(`analytics.chart.${name}.empty`)}
        </AppText>
      )}
      {hasValues && selectedBar && (
        <>
          {(isTable ? bars : [selectedBar]).map(({ label, text }) => (
            <View key={label} accessible style={styles.row}>
              <AppText variant="label" color="secondary">
                {label}
              </AppText>
              <AppText variant="bodyStrong" color={isTable ? 'text' : 'primary'}>
                {text}
              </AppText>
            </View>
          ))}
          {!isTable && (
            <BarChart
              bars={bars}
              selectedIndex={bars.indexOf(selectedBar)}
              onSelect={(index) => setPressedMonth(bars[index]?.month)}
              unit={unit}
              formatValue={formats.formatDecimal}
            />
          )}
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  empty: { paddingVertical: spacing.xl },
});
