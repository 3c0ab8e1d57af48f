import { useTranslation } from 'react-i18next';

import { convertProgress, type Progress } from '../../domain/achievements';
import { getUnitSymbol, type MetricUnit } from '../../domain/units';
import { useFormat } from '../../hooks/useFormat';
import { useAppSelector } from '../../store/hooks';
import { selectUnitSystem } from '../../store/sessionSlice';

/** For example "34 of 50 kg" and "50 kg". */
type ProgressTexts = { progressText: string; targetText: string };

export function useProgressFormat(): (progress: Progress, unit?: MetricUnit) => ProgressTexts {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const system = useAppSelector(selectUnitSystem);

  return function formatProgress(progress, unit) {
    const { value, target } = convertProgress(progress, unit, system);
    const targetText = formatNumber(target) + (unit ? `\u00a0${getUnitSymbol(unit, system)}` : '');
    return {
      progressText: t('achievements.progress', { value: formatNumber(value), target: targetText }),
      targetText,
    };
  };
}
