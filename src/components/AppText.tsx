import mapValues from 'lodash/mapValues';
import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { createThemedStyles } from '../theme/ThemeContext';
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
  const colorStyles = useColorStyles();
  const toneStyles = useToneStyles();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        variantStyles[variant],
        tone ? toneStyles[tone] : colorStyles[color],
        align && alignStyles[align],
        style,
      ]}
    />
  );
}

const variantStyles = StyleSheet.create(textVariants);
const alignStyles = StyleSheet.create({
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
const useColorStyles = createThemedStyles(({ colors }) =>
  mapValues(colors, (color) => ({ color })),
);
const useToneStyles = createThemedStyles(({ tones }) =>
  mapValues(tones, ({ foreground }) => ({ color: foreground })),
);
