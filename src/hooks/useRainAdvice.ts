import { useWeatherAdvice } from './useWeatherAdvice';
import { mergeRainAdvice, type MergedAdvice } from '../domain/weather';

export function useRainAdvice(plotIds: (string | null)[], date: string): MergedAdvice | undefined {
  const dayAdvice = useWeatherAdvice()[date] ?? [];
  return mergeRainAdvice(dayAdvice.filter(({ plotId }) => plotIds.includes(plotId)));
}
