import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getUserName } from './getUserName';
import { UserAvatar } from './UserAvatar';
import type { PublicUser } from '../../api/generated';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Tag } from '../Tag';
import { Touchable } from '../Touchable';

type Props = { user: PublicUser; subtitle?: string; trailing?: ReactNode };

/** A user's avatar and name, which open their public profile. */
export function UserHeading({ user, subtitle, trailing }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profileParams = { userId: user.id };
  const isProfileOpen = isEqual(useRoute().params, profileParams);

  const content = (
    <>
      <UserAvatar user={user} />
      <View style={styles.texts}>
        <View style={styles.nameRow}>
          <AppText
            variant="bodyStrong"
            color={user.isDeleted ? 'muted' : 'text'}
            numberOfLines={2}
            style={styles.name}
          >
            {getUserName(t, user)}
          </AppText>
          {user.skillLevel === 'pro' && <Tag tone="success" label={t('community.pro')} />}
        </View>
        {subtitle ? (
          <AppText variant="caption" color="muted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
    </>
  );

  return (
    <View style={styles.heading}>
      {user.isDeleted || isProfileOpen ? (
        <View style={styles.user}>{content}</View>
      ) : (
        <Touchable
          accessibilityHint={t('community.profile.openHint')}
          onPress={() => navigation.dispatch(StackActions.push('PublicProfile', profileParams))}
          style={styles.user}
        >
          {content}
        </Touchable>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  user: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: { flex: 1 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1 },
});
