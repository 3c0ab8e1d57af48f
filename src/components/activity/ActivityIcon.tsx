import type { ReactNode } from 'react';

import type { ActivityType } from '../../api/generated';
import { useTheme } from '../../theme/ThemeContext';
import { PathIcon } from '../PathIcon';

type Props = { type: ActivityType; size?: number };

const GLYPHS = {
  sowing: 'sprout-outline',
  harvest: 'basket-outline',
  watering: 'watering-can-outline',
  fertilizing: 'sack',
  treatment: 'spray-bottle',
  maintenance: 'shovel',
} as const;

export function ActivityIcon({ type, size = 24 }: Props): ReactNode {
  const color = useTheme().tones[type].foreground;
  return <PathIcon name={GLYPHS[type]} size={size} color={color} />;
}
