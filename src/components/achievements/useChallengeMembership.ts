import { useTranslation } from 'react-i18next';

import { api, type ChallengeResponse } from '../../api/generated';
import { useShowToast } from '../../hooks/useShowToast';
import { describeError } from '../../i18n/describeError';

type ChallengeMembership = { isSaving: boolean; toggleMembership(): Promise<void> };

const CLOSED_ERROR_CODES = ['challenge_ended', 'challenge_not_found'];

export function useChallengeMembership({ id, isJoined }: ChallengeResponse): ChallengeMembership {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const [joinChallenge, joinRequest] = api.useJoinChallengeMutation();
  const [leaveChallenge, leaveRequest] = api.useLeaveChallengeMutation();

  async function toggleMembership(): Promise<void> {
    const { error } = await (isJoined ? leaveChallenge({ id }) : joinChallenge({ id }));
    if (!error) {
      showToast({ message: t(`achievements.challenges.${isJoined ? 'left' : 'joined'}`) });
      return;
    }
    const isClosed = CLOSED_ERROR_CODES.includes(error.code ?? '');
    const message = isClosed ? t('achievements.challenges.closed') : describeError(t, error);
    showToast({ kind: 'error', message });
  }

  return { isSaving: joinRequest.isLoading || leaveRequest.isLoading, toggleMembership };
}
