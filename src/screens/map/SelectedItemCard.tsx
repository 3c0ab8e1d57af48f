import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { MapItemRow } from './MapItemRow';
import { PlaceMenuButton } from './PlaceMenuButton';
import type { MapItem } from '../../domain/mapItems';

type Props = { item: MapItem };

export function SelectedItemCard({ item }: Props): ReactNode {
  const navigation = useNavigation();
  switch (item.layer) {
    case 'plot':
      return (
        <MapItemRow
          item={item}
          onPress={() => navigation.navigate('PlotDetail', { plotId: item.id })}
        />
      );
    case 'activity':
      return (
        <MapItemRow
          item={item}
          onPress={() => navigation.navigate('PostDetail', { postId: item.activity.postId })}
        />
      );
    default:
      return <MapItemRow item={item} trailing={<PlaceMenuButton place={item.place} />} />;
  }
}
