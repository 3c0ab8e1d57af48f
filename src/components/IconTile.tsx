import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type Glyph } from './Icon';
import { useTheme } from '../theme/ThemeContext';
import type { ToneName } from '../theme/themes';
import { radii, sizes } from '../theme/tokens';

type Props = {
  tone?: ToneName;
  size?: number;
  isRound?: boolean;
  icon?: Glyph;
  /** An image in place of `icon`. */
  children?: ReactNode;
};

export function IconTile({
  tone = 'neutral',
  size = sizes.touchTarget,
  isRound = false,
  icon,
  children,
}: Props): ReactNode {
  const backgroundColor = useTheme().tones[tone].background;
  const borderRadius = isRound ? radii.pill : radii.field;
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor }]}
    >
      {icon ? <Icon name={icon} size={size / 2} tone={tone} /> : children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
