import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';

import { challengeMetrics } from './challengeMetrics';
import { useProgressFormat } from './useProgressFormat';
import type { ChallengeResponse } from '../../api/generated';
import { calculateProgressRatio, getChallengeProgress } from '../../domain/achievements';
import { countDaysBetween } from '../../domain/calendarDates';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useToday';

type ChallengeSummary = {
  ratio: number;
  isCompleted: boolean;
  goalText: string;
  progressText: string;
  deadlineText: string;
  participantsText: string;
};

export function useChallengeSummary(challenge: ChallengeResponse): ChallengeSummary {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormat();
  const formatProgress = useProgressFormat();
  const { metric, end, participantCount: count } = challenge;
  // challenge.daysLeft is out of date in an offline copy.
  const daysLeft = countDaysBetween(useToday(), end);
  const progress = getChallengeProgress(challenge);
  const { progressText, targetText } = formatProgress(progress, challengeMetrics[metric].unit);

  function formatDeadline(): string {
    if (daysLeft > 0) return t('achievements.challenges.daysLeft', { count: daysLeft });
    if (daysLeft === 0) return t('achievements.challenges.lastDay');
    return t('achievements.challenges.endedOn', { date: formatDate(parseISO(end)) });
  }

  return {
    ratio: calculateProgressRatio(progress),
    isCompleted: challenge.progress?.completed ?? false,
    goalText: t(`achievements.challenges.goals.${metric}`, { target: targetText }),
    progressText,
    deadlineText: formatDeadline(),
    participantsText:
      count === 0
        ? t('achievements.challenges.noParticipants')
        : t('achievements.challenges.participants', { count, number: formatNumber(count) }),
  };
}
