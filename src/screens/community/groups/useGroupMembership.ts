import { useTranslation } from 'react-i18next';

import { api, type GroupResponse } from '../../../api/generated';
import { useRequestFeedback } from '../../../hooks/useRequestFeedback';

type GroupMembership = { isChanging: boolean; toggleMembership(): void };

export function useGroupMembership({ id, name, isMember }: GroupResponse): GroupMembership {
  const { t } = useTranslation();
  const trackRequest = useRequestFeedback();
  const [joinGroup, { isLoading: isJoining }] = api.useJoinGroupMutation();
  const [leaveGroup, { isLoading: isLeaving }] = api.useLeaveGroupMutation();

  return {
    isChanging: isJoining || isLeaving,
    toggleMembership: () =>
      void trackRequest(isMember ? leaveGroup({ id }) : joinGroup({ id }), {
        message: t(isMember ? 'community.groups.leftToast' : 'community.groups.joinedToast', {
          name,
        }),
        staleTags: ['posts'],
      }),
  };
}
