import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { createThemedStyles } from '../../../theme/ThemeContext';
import { radii, sizes, spacing } from '../../../theme/tokens';

type Props = { count: number; onPress: () => void };

/** Centered on the feed's top edge, where it covers only the padding of the first card. */
export function NewPostsPill({ count, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable aria-live="polite" onPress={() => onPress()} style={styles.touchTarget}>
      <View style={styles.pill}>
        <Icon name="arrow-up" size={16} color="onFill" />
        <AppText variant="captionStrong" color="onFill">
          {t('community.feed.newPosts', { count })}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  touchTarget: {
    position: 'absolute',
    top: spacing.xs / 2 - sizes.touchTarget / 2,
    height: sizes.touchTarget,
    alignSelf: 'center',
    justifyContent: 'center',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryFill,
    boxShadow: `0 2px 6px ${colors.shadow}`,
  },
}));
