import type { ActivityType, PlaceKind } from '../../api/generated';
import type { MapItem } from '../../domain/mapItems';

export type MapSymbol = 'plot' | PlaceKind | ActivityType;

export const MAP_SYMBOLS = {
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

/** A plot takes precedence over a place, and a place over an activity. */
export function getClusterSymbol(items: MapItem[]): MapSymbol {
  const item =
    items.find((candidate) => 'plot' in candidate) ??
    items.find((candidate) => 'place' in candidate) ??
    items[0];
  if (!item) throw new Error('items must not be empty');
  return getItemSymbol(item);
}
