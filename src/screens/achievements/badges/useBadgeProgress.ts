import type { BadgeResponse } from '../../../api/generated';
import { useProgressFormat } from '../../../components/achievements/useProgressFormat';
import { calculateProgressRatio, getBadgeProgress } from '../../../domain/achievements';

export function useBadgeProgress(badge: BadgeResponse): { ratio: number; progressText: string } {
  const formatProgress = useProgressFormat();
  const progress = getBadgeProgress(badge);
  const { progressText } = formatProgress(
    progress,
    badge.metric === 'harvest_kg' ? 'kg' : undefined,
  );
  return { ratio: calculateProgressRatio(progress), progressText };
}
