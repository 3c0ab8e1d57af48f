import { Mutex } from 'async-mutex';
import xor from 'lodash/xor';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { api, type NotificationKind } from '../../api/generated';
import { useShowToast } from '../../hooks/useShowToast';
import type { StoredQuery } from '../../hooks/useStoredQuery';
import { describeError } from '../../i18n/describeError';

type MutedKinds = Pick<StoredQuery<unknown>, 'error' | 'refetch'> & {
  mutedKinds?: NotificationKind[];
  /** Updates mutedKinds optimistically, and reverts it if the request fails. */
  toggleKind(kind: NotificationKind): Promise<void>;
};

export function useMutedKinds(): MutedKinds {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { data, error, refetch } = api.useGetNotificationPreferencesQuery();
  const [savePreferences] = api.useSetNotificationPreferencesMutation();
  const [draftKinds, setDraftKinds] = useState<NotificationKind[]>();
  // Each request replaces the whole list, so the requests must arrive in order.
  const [mutex] = useState(() => new Mutex());
  const mutedKinds = draftKinds ?? data?.mutedKinds;

  async function toggleKind(kind: NotificationKind): Promise<void> {
    const nextKinds = xor(mutedKinds, [kind]);
    setDraftKinds(nextKinds);
    const result = await mutex.runExclusive(() =>
      savePreferences({ notificationPreferences: { mutedKinds: nextKinds } }),
    );
    if (!result.error) return;
    setDraftKinds((kinds) => (kinds === nextKinds ? undefined : kinds));
    showToast({
      kind: 'error',
      message: t('common.sync.rejected', { reason: describeError(t, result.error) }),
    });
  }

  return { mutedKinds, error, refetch, toggleKind };
}
