import {
  api,
  type LeaderboardOptions,
  type LeaderboardResponse,
  type PageBadgeResponse,
  type PageChallengeResponse,
} from '../../api/generated';
import { useStoredQuery, type StoredQuery } from '../../hooks/useStoredQuery';

const LEADERBOARD_ROW_LIMIT = 100;

export function useBadges(): StoredQuery<PageBadgeResponse> {
  return useStoredQuery('badges', api.useListBadgesQuery());
}

export function useChallenges(): StoredQuery<PageChallengeResponse> {
  return useStoredQuery('challenges', api.useListChallengesQuery());
}

export function useLeaderboardOptions(): StoredQuery<LeaderboardOptions> {
  return useStoredQuery('leaderboards/options', api.useGetLeaderboardOptionsQuery());
}

/** Without `boardKey`, the board is the user's region in the current month. */
export function useLeaderboard(boardKey?: string): StoredQuery<LeaderboardResponse> {
  return useStoredQuery(
    `leaderboards/${boardKey ?? 'default'}`,
    api.useGetLeaderboardQuery({ boardKey, limit: LEADERBOARD_ROW_LIMIT }),
  );
}
