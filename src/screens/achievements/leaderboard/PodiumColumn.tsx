import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RankMark } from './RankMark';
import { useEntryLink } from './useEntryLink';
import type { LeaderboardRow } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { UserAvatar } from '../../../components/community/UserAvatar';
import { Touchable } from '../../../components/Touchable';
import { awardColors } from '../../../theme/awardColors';
import { createThemedStyles } from '../../../theme/ThemeContext';
import { radii, spacing } from '../../../theme/tokens';
import { Confetti } from '../Confetti';

type Props = { entry: LeaderboardRow };

const EXTRA_HEIGHTS_BY_RANK: Record<number, number> = { 1: 32, 2: 16 };

export function PodiumColumn({ entry }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { user, name, scoreText, accessibilityLabel, openProfile } = useEntryLink(entry);
  const isFirst = entry.rank === 1;
  const paddingBottom = spacing.md + (EXTRA_HEIGHTS_BY_RANK[entry.rank] ?? 0);

  return (
    <Touchable aria-label={accessibilityLabel} onPress={openProfile} style={styles.column}>
      <View style={[styles.avatar, isFirst && styles.firstAvatar]}>
        {isFirst && <Confetti minRadius={38} maxRadius={43} pieceCount={13} />}
        <UserAvatar user={user} size={isFirst ? 56 : 44} />
      </View>
      {/* At a larger scale, a word of ten letters is wider than the column on a 360 pt screen. */}
      <AppText variant="captionStrong" color="onFill" align="center" maxFontSizeMultiplier={1.25}>
        {name}
      </AppText>
      <View style={[styles.step, { paddingBottom }]}>
        <RankMark rank={entry.rank} size={36} />
        <AppText variant="label" color="onFill" align="center">
          {`${scoreText} ${t('achievements.leaderboard.pointsUnit')}`}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  column: { flex: 1, gap: spacing.sm },
  avatar: {
    alignSelf: 'center',
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.onFill,
  },
  firstAvatar: { marginBottom: spacing.sm, backgroundColor: awardColors.gold },
  step: {
    alignItems: 'center',
    gap: 2,
    paddingTop: spacing.sm,
    borderTopLeftRadius: radii.field,
    borderTopRightRadius: radii.field,
    backgroundColor: awardColors.translucentBlack,
  },
}));
