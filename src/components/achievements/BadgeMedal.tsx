import { createElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { badgeImages } from './badgeImages';
import TrophyImage from '../../../assets/badges/trophy.svg';
import { awardColors } from '../../theme/awardColors';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radii } from '../../theme/tokens';

type Props = { code: string; isEarned: boolean; size?: number };

const IMAGE_RATIO = 0.56;
const BORDER_RATIO = 0.05;

export function BadgeMedal({ code, isEarned, size = 72 }: Props): ReactNode {
  const styles = useStyles();
  // The server can define a badge that this version of the app has no image for.
  const image = badgeImages[code]?.[isEarned ? 'earned' : 'locked'] ?? TrophyImage;
  const imageSize = Math.round(size * IMAGE_RATIO);

  return (
    <View
      aria-hidden
      style={[
        styles.medal,
        isEarned && styles.earned,
        { width: size, height: size, borderWidth: Math.round(size * BORDER_RATIO) },
      ]}
    >
      <View style={!isEarned && styles.lockedImage}>
        {createElement(image, { width: imageSize, height: imageSize })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  medal: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderColor: colors.cardBorder,
    backgroundColor: tones.neutral.background,
  },
  earned: { borderColor: awardColors.gold, backgroundColor: tones.warning.background },
  lockedImage: { opacity: 0.65 },
}));
