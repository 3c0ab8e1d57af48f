import union from 'lodash/union';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlotTags } from './PlotTags';
import { RestrictionTags } from './RestrictionTags';
import { usePlotActivities } from './usePlotActivities';
import { useWateringText } from './useWateringText';
import { AppText } from '../../components/AppText';
import { CropImage } from '../../components/art/CropImage';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { PlotThumbnail } from '../../components/plots/PlotThumbnail';
import { Touchable } from '../../components/Touchable';
import type { Plot } from '../../domain/records';
import { joinDetails } from '../../domain/text';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme/tokens';

type Props = { plot: Plot; onPress: () => void };

const MAX_CROP_IMAGES = 5;

export function PlotCard({ plot, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { summary, restrictions } = usePlotActivities(plot.id);
  const { harvestKg, harvestKgByCrop, lastWateredAt } = summary;
  const wateringText = useWateringText(lastWateredAt);
  const crops = union(plot.crops, [...harvestKgByCrop.keys()]);
  const hiddenCropCount = crops.length - MAX_CROP_IMAGES;

  return (
    <Touchable onPress={onPress} style={styles.item}>
      <Card isPadded={false}>
        <View style={styles.body}>
          <PlotThumbnail polygon={plot.polygon} kind={plot.kind} size={80} />
          <View style={styles.texts}>
            <View style={styles.titleRow}>
              <AppText variant="section" style={styles.name}>
                {plot.name}
              </AppText>
              <PlotTags plotId={plot.id} />
            </View>
            <AppText variant="caption" color="muted">
              {joinDetails([t(`common.plotKinds.${plot.kind}`), format.formatArea(plot.areaM2)])}
            </AppText>
            {crops.length > 0 && (
              <View aria-hidden style={styles.crops}>
                {crops.slice(0, MAX_CROP_IMAGES).map((cropId) => (
                  <CropImage key={cropId} cropId={cropId} size={26} />
                ))}
                {hiddenCropCount > 0 && (
                  <AppText variant="captionStrong" color="muted">
                    +{hiddenCropCount}
                  </AppText>
                )}
              </View>
            )}
          </View>
          <Icon name="chevron-forward" size={18} color="muted" />
        </View>
        <Divider />
        <View style={styles.footer}>
          <AppText variant="caption" color="secondary">
            {harvestKg > 0 && (
              <AppText variant="captionStrong">{format.formatWeight(harvestKg)} </AppText>
            )}
            {t(harvestKg > 0 ? 'plots.list.harvested' : 'plots.list.noHarvest')}
          </AppText>
          <View style={styles.status}>
            <RestrictionTags restrictions={restrictions} />
            {restrictions.length === 0 && (
              <AppText variant="caption" color="secondary">
                {wateringText}
              </AppText>
            )}
          </View>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { marginBottom: spacing.md },
  body: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1, gap: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  name: { flexShrink: 1 },
  crops: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: spacing.xs },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    padding: spacing.md,
  },
  status: { maxWidth: '100%', gap: spacing.xs },
});
