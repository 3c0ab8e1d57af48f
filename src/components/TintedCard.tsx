import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Card } from './Card';
import { useTheme } from '../theme/ThemeContext';
import type { ToneName } from '../theme/themes';

type Props = { tone: ToneName; style?: StyleProp<ViewStyle>; children: ReactNode };

export function TintedCard({ tone, style, children }: Props): ReactNode {
  const { colors, tones } = useTheme();

  return (
    <Card isPadded={false} style={style}>
      <LinearGradient
        colors={[tones[tone].background, colors.card]}
        start={{ x: 0, y: 0 }}
        end={{ x: 0.8, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </Card>
  );
}
