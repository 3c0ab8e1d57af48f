import ceil from 'lodash/ceil';
import floor from 'lodash/floor';
import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';

import { convertFromMetric, type MetricUnit } from './units';
import type { BadgeResponse, ChallengeResponse, UnitSystem } from '../api/generated';

export type Progress = { value: number; target: number };

const PREVIEW_BADGE_COUNT = 3;

export function calculateProgressRatio({ value, target }: Progress): number {
  return Math.min(value / target, 1);
}

export function getBadgeProgress({ progress, target }: BadgeResponse): Progress {
  return { value: progress, target };
}

export function getChallengeProgress({ progress, target }: ChallengeResponse): Progress {
  return { value: progress?.value ?? 0, target };
}

function getFractionDigits(value: number): number {
  if (value >= 100) return 0;
  return value >= 10 ? 1 : 2;
}

/** Rounds for display so that `value` reads as reaching `target` exactly when it does. */
export function convertProgress(
  progress: Progress,
  unit: MetricUnit | undefined,
  system: UnitSystem,
): Progress {
  function convertAmount(amount: number, roundAmount: typeof floor): number {
    const convertedAmount = unit ? convertFromMetric(amount, unit, system) : amount;
    return roundAmount(convertedAmount, getFractionDigits(convertedAmount));
  }

  const value = convertAmount(progress.value, floor);
  const target = convertAmount(progress.target, ceil);
  return { value: progress.value >= progress.target ? Math.max(value, target) : value, target };
}

/** `earned` starts with the latest award, and `locked` with the badge closest to its target. */
export function groupBadges(badges: BadgeResponse[]): Record<'earned' | 'locked', BadgeResponse[]> {
  const [earned, locked] = partition(badges, ({ earnedAt }) => earnedAt !== null);
  return {
    earned: orderBy(earned, 'earnedAt', 'desc'),
    locked: orderBy(locked, (badge) => calculateProgressRatio(getBadgeProgress(badge)), 'desc'),
  };
}

/** Returns the latest awards, followed by at least one locked badge while any remains. */
export function selectPreviewBadges(badges: BadgeResponse[]): BadgeResponse[] {
  const { earned, locked } = groupBadges(badges);
  const earnedCount = PREVIEW_BADGE_COUNT - Math.min(locked.length, 1);
  return [...earned.slice(0, earnedCount), ...locked].slice(0, PREVIEW_BADGE_COUNT);
}
