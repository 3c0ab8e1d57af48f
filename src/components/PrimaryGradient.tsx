import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useTheme } from '../theme/ThemeContext';

type Props = { style?: StyleProp<ViewStyle>; children?: ReactNode };

/** The green fill of primary buttons and hero cards. Text on it uses the onFill color. */
export function PrimaryGradient({ style, children }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.primaryFill, colors.primaryFillEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={style}
    >
      {children}
    </LinearGradient>
  );
}
