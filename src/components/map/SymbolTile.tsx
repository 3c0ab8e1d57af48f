import type { ReactNode } from 'react';

import { MAP_SYMBOLS, type MapSymbol } from './mapSymbols';
import { useTheme } from '../../theme/ThemeContext';
import { IconTile } from '../IconTile';
import { PathIcon } from '../PathIcon';

type Props = { symbol: MapSymbol };

export function SymbolTile({ symbol }: Props): ReactNode {
  const { tones } = useTheme();
  const { glyph, tone } = MAP_SYMBOLS[symbol];
  return (
    <IconTile tone={tone}>
      <PathIcon name={glyph} size={24} color={tones[tone].foreground} />
    </IconTile>
  );
}
