import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlotTags } from './PlotTags';
import { RestrictionTags } from './RestrictionTags';
import { usePlotActivities } from './usePlotActivities';
import { useWateringText } from './useWateringText';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PlotIcon } from '../../components/plots/PlotIcon';
import { Touchable } from '../../components/Touchable';
import type { Plot } from '../../domain/records';
import { joinDetails } from '../../domain/text';
import { useCropCatalog } from '../../hooks/useCropCatalog';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme/tokens';

type Props = { plot: Plot; onPress: () => void };

/** The compact counterpart of PlotCard, for a long list. */
export function PlotListRow({ plot, onPress }: Props): ReactNode {
  const { formatArea, formatWeight } = useFormat();
  const { getCropName } = useCropCatalog();
  const { summary, restrictions } = usePlotActivities(plot.id);
  const { harvestKg, lastWateredAt } = summary;
  const wateringText = useWateringText(lastWateredAt);

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <PlotIcon plot={plot} />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <AppText variant="bodyStrong" style={styles.name}>
            {plot.name}
          </AppText>
          <PlotTags plotId={plot.id} />
          {harvestKg > 0 && (
            <AppText variant="label" style={styles.harvest}>
              {formatWeight(harvestKg)}
            </AppText>
          )}
        </View>
        <AppText variant="caption" color="muted" numberOfLines={2}>
          {joinDetails([
            formatArea(plot.areaM2),
            lastWateredAt && wateringText,
            plot.crops.map(getCropName).join(', '),
          ])}
        </AppText>
        <RestrictionTags restrictions={restrictions} />
      </View>
      <Icon name="chevron-forward" size={18} color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  name: { flexShrink: 1 },
  harvest: { marginLeft: 'auto' },
});
