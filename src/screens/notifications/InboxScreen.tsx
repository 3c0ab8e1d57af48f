import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NOTIFICATION_KINDS } from './notificationKinds';
import { NotificationRow } from './NotificationRow';
import BellImage from '../../../assets/illustrations/bell.svg';
import { api } from '../../api/generated';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { StackHeader } from '../../components/StackHeader';
import { StaleCopyBanner } from '../../components/StaleCopyBanner';
import { StateMessage } from '../../components/StateMessage';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useShowToast } from '../../hooks/useShowToast';
import { useStoredQuery } from '../../hooks/useStoredQuery';
import { useToday } from '../../hooks/useToday';
import { describeError } from '../../i18n/describeError';
import { spacing } from '../../theme/tokens';

const STORED_ITEM_COUNT = 30;

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const today = useToday();
  const query = usePagedQuery('listNotifications', {}, { tag: 'notifications' });
  const latestItems = useMemo(() => query.items?.slice(0, STORED_ITEM_COUNT), [query.items]);
  const storedQuery = useStoredQuery('notifications', { ...query, currentData: latestItems });
  const countQuery = api.useCountUnreadNotificationsQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const [markRead] = api.useMarkNotificationReadMutation();
  const [markAllRead] = api.useMarkAllNotificationsReadMutation();

  const unreadCount = countQuery.data?.unreadCount ?? 0;
  // The server can be newer than the app, and send a kind that has no translation here.
  const items = (query.items ?? storedQuery.data)?.filter(
    ({ content }) => content.kind in NOTIFICATION_KINDS,
  );

  async function markInboxRead(): Promise<void> {
    const { error } = await markAllRead();
    if (error) showToast({ kind: 'error', message: describeError(t, error) });
  }

  return (
    <Screen>
      <StackHeader
        title={t('notifications.title')}
        actions={
          <IconButton
            icon="settings-outline"
            label={t('notifications.settings.open')}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
        }
      />
      <PagedList
        query={{ ...query, items, error: storedQuery.error }}
        renderItem={(notification) => (
          <NotificationRow
            notification={notification}
            today={today}
            onRead={() => void markRead({ id: notification.id })}
          />
        )}
        header={
          <View style={styles.header}>
            <StaleCopyBanner query={storedQuery} />
            {unreadCount > 0 && (
              <Section
                title={t('notifications.unreadCount', { count: unreadCount })}
                action={{ label: t('notifications.markAllRead'), onPress: markInboxRead }}
              />
            )}
          </View>
        }
        emptyState={
          <StateMessage
            illustration={BellImage}
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
