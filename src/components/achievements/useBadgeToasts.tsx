import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BadgeMedal } from './BadgeMedal';
import type { ActivityWriteResponse, EarnedBadge } from '../../api/generated';
import { useShowToast } from '../../hooks/useShowToast';
import { useActionListener } from '../../store/hooks';
import { mutationSynced } from '../../sync/events';

/** Awards less than this far apart, as in a replay of offline work, share one toast. */
const DEBOUNCE_DELAY_MS = 1_000;
const MEDAL_SIZE = 40;

export function useBadgeToasts(): void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const announcedCodes = useRef(new Set<string>());
  const [pendingBadges, setPendingBadges] = useState<EarnedBadge[]>([]);

  useActionListener(mutationSynced, ({ response }) => {
    const { earnedBadges = [] } = (response ?? {}) as Partial<ActivityWriteResponse>;
    // The response to a replayed create lists its badges again.
    const newBadges = earnedBadges.filter(({ code }) => !announcedCodes.current.has(code));
    if (newBadges.length === 0) return;
    for (const { code } of newBadges) announcedCodes.current.add(code);
    setPendingBadges((badges) => [...badges, ...newBadges]);
  });

  useEffect(() => {
    const [firstBadge] = pendingBadges;
    if (!firstBadge) return undefined;
    const timer = setTimeout(() => {
      showToast({
        kind: 'notice',
        image: <BadgeMedal code={firstBadge.code} isEarned size={MEDAL_SIZE} />,
        message: t('achievements.badges.awarded', {
          count: pendingBadges.length,
          titles: pendingBadges.map(({ title }) => title).join(', '),
        }),
      });
      setPendingBadges((badges) => badges.slice(pendingBadges.length));
    }, DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [pendingBadges, showToast, t]);
}
