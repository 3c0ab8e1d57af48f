import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { createThemedStyles } from '../../../theme/ThemeContext';
import { radii, spacing } from '../../../theme/tokens';

type Props = { count: number; onPress: () => void };

export function NewPostsPill({ count, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View aria-live="polite" style={styles.pill}>
      <Chip
        isSelected
        icon="arrow-up"
        label={t('community.feed.newPosts', { count })}
        onPress={onPress}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    position: 'absolute',
    top: spacing.sm,
    alignSelf: 'center',
    borderRadius: radii.pill,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
}));
