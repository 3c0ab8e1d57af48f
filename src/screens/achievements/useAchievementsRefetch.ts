import { api } from '../../api/generated';
import { useAppDispatch } from '../../store/hooks';

/** Returns a function that refetches every query on screen, since a tab combines several. */
export function useAchievementsRefetch(): () => Promise<unknown> {
  const dispatch = useAppDispatch();

  return function refetchAchievements() {
    dispatch(api.util.invalidateTags(['badges', 'challenges', 'leaderboards']));
    return Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  };
}
