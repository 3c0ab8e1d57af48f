import { useReminderCleanup } from '../auth/useReminderCleanup';
import { useUserSync } from '../auth/useUserSync';
import { useBadgeToasts } from '../components/achievements/useBadgeToasts';
import { useThumbnailPrefetch } from '../hooks/useRemotePhotos';
import { useShareRefusalToast } from '../hooks/useShareRefusalToast';
import { useSyncToasts } from '../hooks/useSyncToasts';
import { useTaskReminders } from '../hooks/useTaskReminders';
import { useBackgroundSync } from '../sync/useBackgroundSync';

/** The work that runs for as long as a user is signed in, whichever screen is open. */
export function SessionEffects(): null {
  useBackgroundSync();
  useUserSync();
  useSyncToasts();
  useThumbnailPrefetch();
  useShareRefusalToast();
  useBadgeToasts();
  useTaskReminders();
  useReminderCleanup();
  return null;
}
