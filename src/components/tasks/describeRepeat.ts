import type { TFunction } from 'i18next';

import { convertToInterval } from '../../domain/taskRecurrence';

export function describeRepeat(t: TFunction, repeatEveryDays: number): string {
  const { count, unit } = convertToInterval(repeatEveryDays);
  return t(`planner.repeat.${unit}`, { count });
}
