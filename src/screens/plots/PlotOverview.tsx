import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlotTags } from './PlotTags';
import { AppText } from '../../components/AppText';
import { Landscape } from '../../components/art/Landscape';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { MapPin } from '../../components/map/MapPin';
import { Tag } from '../../components/Tag';
import { getLocationRegion } from '../../domain/plotRegions';
import { getPlotLocation } from '../../domain/plots';
import type { Plot } from '../../domain/records';
import { joinDetails } from '../../domain/text';
import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../theme/tokens';

type Props = { plot: Plot };

export function PlotOverview({ plot }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatArea } = useFormat();
  const { MapView } = useServices();
  const { id, name, polygon, centroid } = plot;
  const region = getLocationRegion(plot);
  return (
    <Card isPadded={false}>
      {plot.isLocationDefaulted ? (
        <Landscape style={styles.landscape} />
      ) : (
        <View aria-hidden style={styles.map}>
          <MapView
            // initialRegion is read once, so an edited location needs a new map.
            key={JSON.stringify(region)}
            label={t('plots.location.map')}
            initialRegion={region}
            isInteractive={false}
            polygons={polygon ? [{ id, points: polygon, tone: 'primary' }] : []}
            markers={
              polygon
                ? []
                : [{ id, coordinate: centroid, label: name, children: <MapPin icon="leaf" /> }]
            }
          />
        </View>
      )}
      <View style={styles.summary}>
        <View style={styles.texts}>
          <AppText role="heading" variant="figure">
            {name}
          </AppText>
          <AppText color="secondary">
            {joinDetails([t(`common.plotKinds.${plot.kind}`), formatArea(plot.areaM2)])}
          </AppText>
        </View>
        <View style={styles.tags}>
          {plot.covered && (
            <Tag tone="maintenance" icon="umbrella-outline" label={t('plots.covered')} />
          )}
          <PlotTags plotId={id} />
        </View>
      </View>
      {plot.isLocationDefaulted && (
        <>
          <Divider />
          <ListRow
            icon="location-outline"
            title={t('plots.detail.noLocation')}
            subtitle={t('plots.detail.noLocationHint')}
            onPress={() =>
              navigation.navigate('PlotLocation', { plotId: id, location: getPlotLocation(plot) })
            }
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  landscape: { height: 140 },
  map: { height: 176 },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: spacing.xs },
});
