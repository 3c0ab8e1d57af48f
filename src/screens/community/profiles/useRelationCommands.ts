import { useTranslation } from 'react-i18next';

import { api, type PublicUser } from '../../../api/generated';
import { useRequestFeedback } from '../../../hooks/useRequestFeedback';

type RelationCommands = {
  isChanging: boolean;
  setFollowed(isFollowed: boolean): void;
  /** Resolves to whether the request succeeded. */
  setBlocked(isBlocked: boolean): Promise<boolean>;
};

export function useRelationCommands({ id, displayName }: PublicUser): RelationCommands {
  const { t } = useTranslation();
  const trackRequest = useRequestFeedback();
  const [followUser, follow] = api.useFollowUserMutation();
  const [unfollowUser, unfollow] = api.useUnfollowUserMutation();
  const [blockUser, block] = api.useBlockUserMutation();
  const [unblockUser, unblock] = api.useUnblockUserMutation();

  return {
    isChanging: [follow, unfollow, block, unblock].some(({ isLoading }) => isLoading),
    setFollowed: (isFollowed) =>
      void trackRequest(isFollowed ? followUser({ id }) : unfollowUser({ id }), {
        staleTags: ['posts'],
      }),
    setBlocked: (isBlocked) =>
      trackRequest(isBlocked ? blockUser({ id }) : unblockUser({ id }), {
        message: t(isBlocked ? 'community.block.blocked' : 'community.block.unblocked', {
          name: displayName,
        }),
        staleTags: ['posts', 'comments', 'notifications', 'places', 'leaderboards'],
      }),
  };
}
