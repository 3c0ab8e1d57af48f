import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { LeaderboardRow, PublicUser } from '../../../api/generated';
import { useFormat } from '../../../hooks/useFormat';
import { useAppSelector } from '../../../store/hooks';
import { selectUser } from '../../../store/sessionSlice';

type EntryLink = {
  user: PublicUser;
  isOwn: boolean;
  name: string;
  scoreText: string;
  accessibilityLabel: string;
  openProfile: () => void;
};

export function useEntryLink(entry: LeaderboardRow): EntryLink {
  const { userId, displayName, skillLevel, rank, score } = entry;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scoreText = useFormat().formatNumber(score);
  const isOwn = useAppSelector(selectUser).id === userId;
  const name = isOwn ? t('achievements.leaderboard.you') : displayName;

  return {
    user: { id: userId, displayName, skillLevel, isDeleted: false },
    isOwn,
    name,
    scoreText,
    accessibilityLabel: t('achievements.leaderboard.rowLabel', { rank, name, score: scoreText }),
    openProfile: () => navigation.navigate('PublicProfile', { userId }),
  };
}
