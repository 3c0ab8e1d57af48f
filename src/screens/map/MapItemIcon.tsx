import type { ReactNode } from 'react';

import type { ActivityType, PlaceKind } from '../../api/generated';
import { PathIcon } from '../../components/PathIcon';
import type { MapItem } from '../../domain/mapItems';
import { useTheme } from '../../theme/ThemeContext';
import type { ToneName } from '../../theme/themes';

export type MapSymbol = 'plot' | PlaceKind | ActivityType;

type Props = { symbol: MapSymbol; isOnFill?: boolean };

const SYMBOLS = {
  plot: { glyph: 'leaf', tone: 'primary' },
  farm: { glyph: 'barn', tone: 'fertilizing' },
  market: { glyph: 'storefront', tone: 'treatment' },
  garden: { glyph: 'flower', tone: 'maintenance' },
  sowing: { glyph: 'sprout', tone: 'sowing' },
  harvest: { glyph: 'basket', tone: 'harvest' },
  watering: { glyph: 'watering-can', tone: 'watering' },
  fertilizing: { glyph: 'sack', tone: 'fertilizing' },
  treatment: { glyph: 'spray-bottle', tone: 'treatment' },
  maintenance: { glyph: 'shovel', tone: 'maintenance' },
} as const;

export function getItemSymbol(item: MapItem): MapSymbol {
  return item.layer === 'activity' ? item.activity.type : item.layer;
}

export function getSymbolTone(symbol: MapSymbol): ToneName {
  return SYMBOLS[symbol].tone;
}

export function MapItemIcon({ symbol, isOnFill = false }: Props): ReactNode {
  const { colors, tones } = useTheme();
  const { glyph, tone } = SYMBOLS[symbol];
  return (
    <PathIcon
      name={glyph}
      size={isOnFill ? 20 : 24}
      color={isOnFill ? colors.card : tones[tone].foreground}
    />
  );
}
