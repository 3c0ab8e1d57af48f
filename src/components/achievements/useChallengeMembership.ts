import { useTranslation } from 'react-i18next';

import { api, type ChallengeResponse } from '../../api/generated';
import { useRequestFeedback } from '../../hooks/useRequestFeedback';

type ChallengeMembership = { isSaving: boolean; toggleMembership(): void };

export function useChallengeMembership({ id, isJoined }: ChallengeResponse): ChallengeMembership {
  const { t } = useTranslation();
  const trackRequest = useRequestFeedback();
  const [joinChallenge, joinRequest] = api.useJoinChallengeMutation();
  const [leaveChallenge, leaveRequest] = api.useLeaveChallengeMutation();

  return {
    isSaving: joinRequest.isLoading || leaveRequest.isLoading,
    toggleMembership: () =>
      void trackRequest(isJoined ? leaveChallenge({ id }) : joinChallenge({ id }), {
        message: t(`achievements.challenges.${isJoined ? 'left' : 'joined'}`),
      }),
  };
}
