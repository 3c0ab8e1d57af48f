import upperFirst from 'lodash/upperFirst';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NOTIFICATION_KINDS } from './notificationKinds';
import { useNotificationContent } from './useNotificationContent';
import type { NotificationResponse } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { Touchable } from '../../components/Touchable';
import { joinDetails } from '../../domain/text';
import { useFormat } from '../../hooks/useFormat';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radii, spacing } from '../../theme/tokens';

type Props = { notification: NotificationResponse; today: string; onRead: () => void };

export function NotificationRow({
  notification: { content, createdAt, readAt },
  today,
  onRead,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, message, openScreen } = useNotificationContent(content, today);
  const { icon, tone } = NOTIFICATION_KINDS[content.kind];
  const age = upperFirst(useFormat().formatAge(new Date(createdAt)));
  const isUnread = readAt === null;

  function openNotification(): void {
    if (isUnread) onRead();
    openScreen();
  }

  return (
    <Touchable
      aria-label={joinDetails([isUnread && t('notifications.unread'), title, message, age])}
      onPress={openNotification}
      style={styles.row}
    >
      <IconTile icon={icon} tone={tone} />
      <View style={styles.texts}>
        <AppText variant={isUnread ? 'bodyStrong' : 'body'}>{title}</AppText>
        <AppText variant="caption" color="secondary" numberOfLines={3}>
          {message}
        </AppText>
        <AppText variant="tag" color={isUnread ? 'primary' : 'muted'}>
          {age}
        </AppText>
      </View>
      <View style={[styles.dot, isUnread && styles.unreadDot]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: spacing.xs / 2 },
  dot: { width: 10, height: 10, marginTop: spacing.sm, borderRadius: radii.pill },
  unreadDot: { backgroundColor: colors.primary },
}));
