import { useWeatherAdvice } from './useWeatherAdvice';
import type { SkipWateringAdvice } from '../api/generated';

export function useRainAdvice(
  plotId: string | null | undefined,
  date: string,
): SkipWateringAdvice | undefined {
  return useWeatherAdvice(plotId)[date]?.find((advice) => advice.code === 'skip_watering');
}
