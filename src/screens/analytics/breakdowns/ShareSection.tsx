import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { RatioBar } from '../../../components/charts/RatioBar';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { useCollapsedList } from '../../../components/useCollapsedList';
import type { ToneName } from '../../../theme/themes';
import { spacing } from '../../../theme/tokens';
import { useFigureFormats } from '../figures/useFigureFormats';

type Share = { label: string; value: string; sharePercent: number; tone: ToneName };

type Props = { title: string; total: string; shares: Share[] };

const COLLAPSED_COUNT = 5;

export function ShareSection({ title, total, shares }: Props): ReactNode {
  const { formatPercent } = useFigureFormats();
  const { visibleItems, toggleButton } = useCollapsedList(shares, COLLAPSED_COUNT);
  if (shares.length === 0) return null;

  return (
    <Section title={title} summary={total}>
      <RowGroup>
        <View style={styles.shares}>
          {visibleItems.map(({ label, value, sharePercent, tone }, index) => (
            <View key={index} accessible style={styles.share}>
              <View style={styles.texts}>
                <AppText variant="label" style={styles.label}>
                  {label}
                </AppText>
                <AppText variant="caption" color="muted">
                  {formatPercent(sharePercent)}
                </AppText>
                <AppText variant="label">{value}</AppText>
              </View>
              <RatioBar ratio={sharePercent / 100} tone={tone} />
            </View>
          ))}
        </View>
        {toggleButton}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  shares: { gap: spacing.md, padding: spacing.lg },
  share: { gap: spacing.xs },
  texts: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
