import type { FigureName } from './figureFormats';
import type { Figures, MissingReason } from '../../../api/generated';

/** A labor of 0 means that none was logged, so it counts as missing. */
export function findMissingReason(
  name: FigureName,
  figures: Figures,
): MissingReason | 'no_labor' | null {
  if (name !== 'laborMin') return figures.missingReasons[name];
  return figures.laborMin === 0 ? 'no_labor' : null;
}
