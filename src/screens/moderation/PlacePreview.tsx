import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ModeratedPlace } from '../../api/generated';
import { ListRow } from '../../components/ListRow';
import { SymbolMarker } from '../../components/map/SymbolMarker';
import { SymbolTile } from '../../components/map/SymbolTile';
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
        subtitle={joinDetails([t(`map.placeKinds.${kind}`), openingNote])}
        leading={<SymbolTile symbol={kind} />}
      />
      <View style={styles.map}>
        <MapView
          label={t('moderation.placeMap', { name })}
          isInteractive={false}
          initialRegion={getPlaceRegion(coordinate)}
          markers={[{ id, coordinate, label: name, children: <SymbolMarker symbol={kind} /> }]}
        />
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  map: { aspectRatio: 2 },
});
