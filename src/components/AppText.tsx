import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { useTheme } from '../theme/ThemeContext';
import type { ColorName, ToneName } from '../theme/themes';
import { MAX_FONT_SCALE, textVariants } from '../theme/tokens';

type Props = TextProps & {
  variant?: keyof typeof textVariants;
  color?: ColorName;
  /** Takes precedence over `color`. */
  tone?: ToneName;
  align?: 'center' | 'right';
};

export function AppText({
  variant = 'body',
  color = 'text',
  tone,
  align,
  style,
  ...textProps
}: Props): ReactNode {
  const { colors, tones } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        textVariants[variant],
        { color: tone ? tones[tone].foreground : colors[color], textAlign: align },
        style,
      ]}
    />
  );
}
