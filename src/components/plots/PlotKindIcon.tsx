import type { ReactNode } from 'react';

import type { PlotKind } from '../../api/generated';
import { useTheme } from '../../theme/ThemeContext';
import { PathIcon } from '../PathIcon';

type Props = { kind: PlotKind; size: number };

const GLYPHS = { vegetable_garden: 'sprout', market_garden: 'basket', field: 'barley' } as const;

export function PlotKindIcon({ kind, size }: Props): ReactNode {
  return <PathIcon name={GLYPHS[kind]} size={size} color={useTheme().colors.primary} />;
}
