import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type Glyph } from './Icon';
import type { ToneName } from '../theme/themes';
import { radii, sizes } from '../theme/tokens';
import { useToneBackgrounds } from '../theme/useToneBackgrounds';

type Props = {
  tone?: ToneName;
  size?: number;
  isRound?: boolean;
  icon?: Glyph;
  /** An image in place of `icon`. */
  children?: ReactNode;
};

const DEFAULT_SIZE = sizes.touchTarget;

export function IconTile({
  tone = 'neutral',
  size = DEFAULT_SIZE,
  isRound = false,
  icon,
  children,
}: Props): ReactNode {
  const backgrounds = useToneBackgrounds();
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        backgrounds[tone],
        isRound && styles.round,
        size !== DEFAULT_SIZE && { width: size, height: size },
      ]}
    >
      {icon ? <Icon name={icon} size={size / 2} tone={tone} /> : children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: DEFAULT_SIZE,
    height: DEFAULT_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
  },
  round: { borderRadius: radii.pill },
});
