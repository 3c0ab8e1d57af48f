import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from './Avatar';
import { CountBadge } from './CountBadge';
import { Touchable } from './Touchable';
import { useReportedCounts } from '../hooks/useReportedCounts';
import { useAppSelector } from '../store/hooks';
import { selectUser } from '../store/sessionSlice';
import { sizes, spacing } from '../theme/tokens';

/** Opens Settings. For a moderator, it shows how much reported content awaits a decision there. */
export function ProfileButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { displayName } = useAppSelector(selectUser);
  const count = useReportedCounts().totalCount;

  return (
    <Touchable
      aria-label={t('common.profileButton')}
      aria-valuetext={count > 0 ? t('settings.moderation.count', { count }) : undefined}
      onPress={() => navigation.navigate('Settings')}
      style={styles.button}
    >
      <Avatar name={displayName} />
      <CountBadge count={count} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  badge: { top: -spacing.xs, left: 'auto', right: -spacing.sm },
});
