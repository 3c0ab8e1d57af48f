import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { RatioBar } from '../../../components/charts/RatioBar';
import { spacing } from '../../../theme/tokens';
import { useFigureFormats } from '../figures/useFigureFormats';

type Props = { areaM2: number; plotAreaM2: number };

/** Renders nothing when `areaM2` exceeds `plotAreaM2`, which its field reports as an error. */
export function AreaShare({ areaM2, plotAreaM2 }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFigureFormats();
  const ratio = areaM2 / plotAreaM2;
  if (ratio > 1) return null;

  return (
    <View style={styles.row}>
      <View style={styles.bar}>
        <RatioBar ratio={ratio} tone="primary" />
      </View>
      <AppText variant="captionStrong" color="primary">
        {t('analytics.area.share', { percent: formatPercent(100 * ratio) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  bar: { flex: 1 },
});
