import { splitUnit } from './figureFormats';

/** Below this, the longest label does not fit in a third of the window. */
const MIN_WINDOW_WIDTH = 385;
/** A tile's padding, and its share of the margins and gaps. */
const TILE_INSET = 34;
/** Mean character widths in the two text styles of FigureText. */
const NUMBER_CHARACTER_WIDTH = 11.5;
const UNIT_CHARACTER_WIDTH = 7;

/** Returns 3 when each of `figureTexts` fits on one line of a third of `windowWidth`, else 2. */
export function countGridColumns(figureTexts: string[], windowWidth: number): 2 | 3 {
  const textWidths = figureTexts
    .map(splitUnit)
    .map(
      ({ number, unit }) =>
        number.length * NUMBER_CHARACTER_WIDTH + unit.length * UNIT_CHARACTER_WIDTH,
    );
  const isWideEnough =
    windowWidth >= Math.max(MIN_WINDOW_WIDTH, 3 * (Math.max(...textWidths) + TILE_INSET));
  return isWideEnough ? 3 : 2;
}
