import type { ReactNode } from 'react';

import { getItemSymbol, getSymbolTone, MapItemIcon } from './MapItemIcon';
import { useItemTexts } from './useItemTexts';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import type { MapItem } from '../../domain/mapItems';

type Props = { item: MapItem; trailing?: ReactNode; onPress?: () => void };

export function MapItemRow({ item, ...rowProps }: Props): ReactNode {
  const { getTitle, getDetails, getDistance } = useItemTexts();
  const symbol = getItemSymbol(item);
  return (
    <ListRow
      {...rowProps}
      title={getTitle(item)}
      subtitle={`${getDistance(item)} · ${getDetails(item)}`}
      leading={
        <IconTile tone={getSymbolTone(symbol)}>
          <MapItemIcon symbol={symbol} />
        </IconTile>
      }
    />
  );
}
