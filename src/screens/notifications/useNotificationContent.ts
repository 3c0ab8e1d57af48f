import { useNavigation } from '@react-navigation/native';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';

import type { NotificationResponse } from '../../api/generated';
import { joinDetails } from '../../domain/text';
import { useFormat } from '../../hooks/useFormat';
import { useWeatherFormat } from '../../hooks/useWeatherFormat';
import { useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/sessionSlice';

type NotificationContent = { title: string; message: string; openScreen: () => void };

export function useNotificationContent(
  content: NotificationResponse['content'],
  today: string,
): NotificationContent {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const userId = useAppSelector(selectUser).id;
  const { formatDate } = useFormat();
  const { formatCropList, formatTemperature } = useWeatherFormat();
  const actorName = ('actorName' in content && content.actorName) || t('community.unnamedUser');

  function formatDatedTitle(kind: 'frost_warning' | 'task_digest', date: string): string {
    return date === today
      ? t(`notifications.kinds.${kind}.title`)
      : t(`notifications.kinds.${kind}.datedTitle`, { date: formatDate(parseISO(date)) });
  }

  switch (content.kind) {
    case 'frost_warning': {
      const [plotId] = content.plotIds;
      return {
        title: formatDatedTitle(content.kind, content.date),
        message: t('notifications.kinds.frost_warning.message', {
          temperature: formatTemperature(content.minTempC),
          crops: formatCropList(content.crops),
        }),
        openScreen: () => navigation.navigate('Weather', plotId ? { plotId } : undefined),
      };
    }
    case 'task_digest':
      return {
        title: formatDatedTitle(content.kind, content.date),
        message: joinDetails([
          t('notifications.kinds.task_digest.due', { count: content.dueCount }),
          content.overdueCount > 0 &&
            t('notifications.kinds.task_digest.overdue', { count: content.overdueCount }),
        ]),
        openScreen: () =>
          navigation.navigate(
            'Tabs',
            { screen: 'Planner', params: { date: content.date } },
            { pop: true },
          ),
      };
    case 'challenge_completed':
      return {
        title: t('notifications.kinds.challenge_completed.title'),
        message: content.title,
        openScreen: () => navigation.navigate('Achievements'),
      };
    case 'new_comment':
      return {
        title: t('notifications.kinds.new_comment.title', { name: actorName }),
        message: content.text,
        openScreen: () => navigation.navigate('PostDetail', { postId: content.postId }),
      };
    case 'new_follower':
      return {
        title: t('notifications.kinds.new_follower.title', { name: actorName }),
        message: t('notifications.kinds.new_follower.message'),
        openScreen: () => navigation.navigate('PublicProfile', { userId: content.actorId }),
      };
    case 'place_hidden':
      return {
        title: t('notifications.kinds.place_hidden.title'),
        message: t('notifications.kinds.place_hidden.message', { name: content.name }),
        openScreen: () => navigation.navigate('NearbyMap'),
      };
    case 'comment_hidden':
      return {
        title: t('notifications.kinds.comment_hidden.title'),
        message: content.text,
        openScreen: () => navigation.navigate('PostDetail', { postId: content.postId }),
      };
    case 'suspension_changed': {
      const change = content.isSuspended ? 'suspended' : 'lifted';
      return {
        title: t(`notifications.kinds.suspension_changed.${change}.title`),
        message: t(`notifications.kinds.suspension_changed.${change}.message`),
        openScreen: () => navigation.navigate('PublicProfile', { userId }),
      };
    }
    case 'content_reported':
      return {
        title: t(`notifications.kinds.content_reported.titles.${content.contentKind}`),
        message: t('notifications.kinds.content_reported.message'),
        openScreen: () => navigation.navigate('Moderation', { kind: content.contentKind }),
      };
    case 'post_hidden':
      return {
        title: t('notifications.kinds.post_hidden.title'),
        message: t('notifications.kinds.post_hidden.message'),
        openScreen: () => navigation.navigate('PostDetail', { postId: content.postId }),
      };
  }
}
