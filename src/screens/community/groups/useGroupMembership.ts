import { useTranslation } from 'react-i18next';

import { api, type GroupResponse } from '../../../api/generated';
import { useLocalizedNames } from '../../../hooks/useLocalizedNames';
import { useRequestFeedback } from '../../../hooks/useRequestFeedback';

type GroupMembership = { isChanging: boolean; toggleMembership(): void };

export function useGroupMembership(group: GroupResponse): GroupMembership {
  const { id, isMember } = group;
  const { t } = useTranslation();
  const { getGroupName } = useLocalizedNames();
  const trackRequest = useRequestFeedback();
  const [joinGroup, { isLoading: isJoining }] = api.useJoinGroupMutation();
  const [leaveGroup, { isLoading: isLeaving }] = api.useLeaveGroupMutation();

  return {
    isChanging: isJoining || isLeaving,
    toggleMembership: () =>
      void trackRequest(isMember ? leaveGroup({ id }) : joinGroup({ id }), {
        message: t(isMember ? 'community.groups.leftToast' : 'community.groups.joinedToast', {
          name: getGroupName(group),
        }),
        staleTags: ['posts'],
      }),
  };
}
