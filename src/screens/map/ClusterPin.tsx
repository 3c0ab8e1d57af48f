import type { ReactNode } from 'react';

import { getItemSymbol, getSymbolTone, MapItemIcon } from './MapItemIcon';
import { MarkerDisc } from './MarkerDisc';
import { AppText } from '../../components/AppText';
import type { MapItem } from '../../domain/mapItems';

type Props = { items: MapItem[]; isSelected: boolean };

/** Shows the icon of a single item. Otherwise it shows the count, with a leaf if a plot is in it. */
export function ClusterPin({ items, isSelected }: Props): ReactNode {
  const symbols = items.map(getItemSymbol);
  const [symbol] = symbols;

  if (symbol && symbols.length === 1) {
    return (
      <MarkerDisc tone={getSymbolTone(symbol)} isSelected={isSelected}>
        <MapItemIcon symbol={symbol} isOnFill />
      </MarkerDisc>
    );
  }
  return (
    <MarkerDisc tone="primary" isSelected={isSelected}>
      {symbols.includes('plot') && <MapItemIcon symbol="plot" isOnFill />}
      <AppText aria-hidden variant="label" color="card" allowFontScaling={false}>
        {items.length}
      </AppText>
    </MarkerDisc>
  );
}
