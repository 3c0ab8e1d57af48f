import type { ReactNode } from 'react';

import { useMapItemTexts } from './useMapItemTexts';
import { ListRow } from '../../components/ListRow';
import { getItemSymbol } from '../../components/map/mapSymbols';
import { SymbolTile } from '../../components/map/SymbolTile';
import type { MapItem } from '../../domain/mapItems';

type Props = { item: MapItem; trailing?: ReactNode; onPress?: () => void };

export function MapItemRow({ item, ...rowProps }: Props): ReactNode {
  const { getTitle, getDetails, getDistance } = useMapItemTexts();
  return (
    <ListRow
      {...rowProps}
      title={getTitle(item)}
      subtitle={`${getDistance(item)} · ${getDetails(item)}`}
      leading={<SymbolTile symbol={getItemSymbol(item)} />}
    />
  );
}
