import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, useTheme } from '../../theme/ThemeContext';
import type { ToneName } from '../../theme/themes';
import { radii, sizes } from '../../theme/tokens';
import { Icon, type Glyph } from '../Icon';

type Props = { icon: Glyph; tone?: ToneName };

/** The content of a map marker: an icon on a disc. */
export function MapPin({ icon, tone = 'primary' }: Props): ReactNode {
  const styles = useStyles();
  const backgroundColor = useTheme().tones[tone].foreground;
  return (
    <View style={[styles.pin, { backgroundColor }]}>
      <Icon name={icon} color="card" />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pin: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.onFill,
  },
}));
