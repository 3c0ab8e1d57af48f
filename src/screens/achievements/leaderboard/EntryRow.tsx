import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { RankMark } from './RankMark';
import { useEntryLink } from './useEntryLink';
import type { LeaderboardRow } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { UserAvatar } from '../../../components/community/UserAvatar';
import { ListRow } from '../../../components/ListRow';
import { createThemedStyles } from '../../../theme/ThemeContext';
import { spacing } from '../../../theme/tokens';

type Props = { entry: LeaderboardRow; boardEntries: LeaderboardRow[] };

/** Above this scale, the unit goes under the score so that the name keeps its width. */
const MAX_INLINE_FONT_SCALE = 1.2;

export function EntryRow({ entry, boardEntries }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { isOwn, user, name, scoreText, accessibilityLabel, openProfile } = useEntryLink(entry);
  const isTied = boardEntries.some(
    ({ rank, userId }) => rank === entry.rank && userId !== entry.userId,
  );

  return (
    <View style={isOwn && styles.ownRow}>
      <ListRow
        aria-label={accessibilityLabel}
        title={name}
        subtitle={isTied ? t('achievements.leaderboard.tied') : undefined}
        leading={
          <>
            <RankMark rank={entry.rank} />
            <UserAvatar user={user} />
          </>
        }
        trailing={
          <View
            testID="entry-score"
            style={fontScale > MAX_INLINE_FONT_SCALE ? styles.stackedScore : styles.inlineScore}
          >
            <AppText variant="section">{scoreText}</AppText>
            <AppText variant="captionStrong" color="secondary">
              {t('achievements.leaderboard.pointsUnit')}
            </AppText>
          </View>
        }
        onPress={openProfile}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  ownRow: { backgroundColor: tones.primary.background },
  stackedScore: { alignItems: 'flex-end' },
  inlineScore: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
}));
