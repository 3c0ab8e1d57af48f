import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { api } from '../../api/generated';
import { CountBadge } from '../CountBadge';
import { IconButton } from '../IconButton';

export function InboxButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = api.useCountUnreadNotificationsQuery().data?.unreadCount ?? 0;

  return (
    <View>
      <IconButton
        icon="notifications-outline"
        label={count > 0 ? t('notifications.unreadButton', { count }) : t('notifications.title')}
        onPress={() => navigation.navigate('Inbox')}
      />
      <CountBadge count={count} />
    </View>
  );
}
