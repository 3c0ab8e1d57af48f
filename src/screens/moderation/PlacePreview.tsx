import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ModeratedPlace } from '../../api/generated';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { MapPin } from '../../components/map/MapPin';
import { RowGroup } from '../../components/RowGroup';
import { getPlaceRegion } from '../../domain/nearbyRegions';
import { joinDetails } from '../../domain/text';
import { useServices } from '../../services/ServicesContext';

type Props = { place: ModeratedPlace };

export function PlacePreview({ place }: Props): ReactNode {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const { id, kind, name, openingNote, lat, lng } = place;
  const coordinate = { lat, lng };

  return (
    <RowGroup>
      <ListRow
        title={name}
        subtitle={joinDetails([t(`moderation.placeKinds.${kind}`), openingNote])}
        leading={<IconTile tone="primary" icon="location-outline" />}
      />
      <View style={styles.map}>
        <MapView
          label={t('moderation.placeMap', { name })}
          isInteractive={false}
          initialRegion={getPlaceRegion(coordinate)}
          markers={[{ id, coordinate, label: name, children: <MapPin icon="location" /> }]}
        />
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  map: { aspectRatio: 2 },
});
