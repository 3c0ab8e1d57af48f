import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EntryRow } from './EntryRow';
import { api, type LeaderboardResponse } from '../../../api/generated';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { useRequestFeedback } from '../../../hooks/useRequestFeedback';
import { createThemedStyles } from '../../../theme/ThemeContext';
import { spacing } from '../../../theme/tokens';

type Props = { leaderboard: LeaderboardResponse; isPastMonth: boolean };

/** The user's row, pinned under the list, or the reason why there is none. */
export function OwnEntryFooter({ leaderboard, isPastMonth }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const trackRequest = useRequestFeedback();
  const paddingBottom = useBottomInset() + spacing.sm;
  const [setPreferences] = api.useSetLeaderboardPreferencesMutation();
  const { items, ownEntry, isOptedOut } = leaderboard;

  function clearOptOut(): void {
    void trackRequest(setPreferences({ leaderboardPreferences: { isOptedOut: false } }));
  }

  if (items.length === 0 && !isOptedOut) return null;
  return (
    <View style={[styles.footer, { paddingBottom }]}>
      {ownEntry && (
        <Card isPadded={false}>
          <EntryRow entry={ownEntry} boardEntries={items} />
        </Card>
      )}
      {isOptedOut && (
        <Banner
          tone="neutral"
          icon="eye-off-outline"
          message={t('achievements.leaderboard.optedOut')}
          action={{ label: t('achievements.leaderboard.optIn'), onPress: clearOptOut }}
        />
      )}
      {!ownEntry && !isOptedOut && (
        <Banner
          tone="primary"
          icon="podium-outline"
          message={t(`achievements.leaderboard.${isPastMonth ? 'pastUnranked' : 'unranked'}`)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
}));
