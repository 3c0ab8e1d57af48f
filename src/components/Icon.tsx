import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ComponentProps, type ReactNode } from 'react';

import { useTheme } from '../theme/ThemeContext';
import type { ColorName, ToneName } from '../theme/themes';

export type Glyph = ComponentProps<typeof Ionicons>['name'];

type Props = {
  name: Glyph;
  size?: number;
  color?: ColorName;
  /** Takes precedence over `color`. */
  tone?: ToneName;
};

export const Icon = memo(function Icon({
  name,
  size = 20,
  color = 'text',
  tone,
}: Props): ReactNode {
  const { colors, tones } = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={tone ? tones[tone].foreground : colors[color]}
    />
  );
});
