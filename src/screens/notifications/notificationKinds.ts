import type { NotificationKind } from '../../api/generated';
import type { Glyph } from '../../components/Icon';
import type { ToneName } from '../../theme/themes';

export const NOTIFICATION_GROUPS = ['growing', 'community', 'moderation'] as const;

type NotificationGroup = (typeof NOTIFICATION_GROUPS)[number];

export const NOTIFICATION_KINDS: Record<
  NotificationKind,
  { group: NotificationGroup; icon: Glyph; tone: ToneName }
> = {
  frost_warning: { group: 'growing', icon: 'snow-outline', tone: 'maintenance' },
  task_digest: { group: 'growing', icon: 'calendar-outline', tone: 'primary' },
  challenge_completed: { group: 'growing', icon: 'trophy-outline', tone: 'warning' },
  new_comment: { group: 'community', icon: 'chatbubble-outline', tone: 'watering' },
  new_follower: { group: 'community', icon: 'person-add-outline', tone: 'treatment' },
  post_hidden: { group: 'community', icon: 'eye-off-outline', tone: 'harvest' },
  comment_hidden: { group: 'community', icon: 'chatbubble-ellipses-outline', tone: 'harvest' },
  place_hidden: { group: 'community', icon: 'location-outline', tone: 'harvest' },
  suspension_changed: { group: 'community', icon: 'shield-outline', tone: 'harvest' },
  content_reported: { group: 'moderation', icon: 'flag-outline', tone: 'warning' },
};

export function listGroupKinds(group: NotificationGroup): NotificationKind[] {
  const kinds = Object.keys(NOTIFICATION_KINDS) as NotificationKind[];
  return kinds.filter((kind) => NOTIFICATION_KINDS[kind].group === group);
}
