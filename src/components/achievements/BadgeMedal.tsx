import { LinearGradient } from 'expo-linear-gradient';
import { createElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { badgeImages } from './badgeImages';
import TrophyImage from '../../../assets/badges/trophy.svg';
import { awardColors } from '../../theme/awardColors';
import { useTheme } from '../../theme/ThemeContext';
import { radii } from '../../theme/tokens';

type Props = { code: string; isEarned: boolean; size?: number };

const IMAGE_RATIO = 0.56;
const BORDER_RATIO = 0.05;

export function BadgeMedal({ code, isEarned, size = 72 }: Props): ReactNode {
  const { colors, tones } = useTheme();
  // The server can define a badge that this version of the app has no image for.
  const image = badgeImages[code]?.[isEarned ? 'earned' : 'locked'] ?? TrophyImage;
  const imageSize = Math.round(size * IMAGE_RATIO);

  return (
    <LinearGradient
      aria-hidden
      colors={[colors.card, tones[isEarned ? 'warning' : 'neutral'].background]}
      style={[
        styles.medal,
        { borderColor: isEarned ? awardColors.gold : colors.cardBorder },
        { width: size, height: size, borderWidth: Math.round(size * BORDER_RATIO) },
      ]}
    >
      <View style={!isEarned && styles.lockedImage}>
        {createElement(image, { width: imageSize, height: imageSize })}
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  medal: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  lockedImage: { opacity: 0.65 },
});
