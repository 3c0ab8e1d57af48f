import { useTranslation } from 'react-i18next';

import { useCropCatalog } from './useCropCatalog';
import { useFormat } from './useFormat';
import { useLanguage } from './useLanguage';
import { convertForDisplay } from '../domain/units';
import { useAppSelector } from '../store/hooks';
import { selectUnitSystem } from '../store/sessionSlice';

const KM_PER_H_IN_M_PER_S = 3.6;
const MAX_LISTED_NAME_COUNT = 5;

type WeatherFormats = {
  /** "21°" */
  formatDegrees(tempC: number): string;
  /** "21 °C" */
  formatTemperature(tempC: number): string;
  formatPrecipitation(precipMm: number): string;
  formatWindSpeed(speedMPerS: number): string;
  /** Ends in "and 3 more" when `names` is longer than MAX_LISTED_NAME_COUNT. */
  formatNameList(names: string[]): string;
  /** "tomatoes and basil" */
  formatCropList(cropIds: string[]): string;
};

export function useWeatherFormat(): WeatherFormats {
  const { t } = useTranslation();
  const { formatMeasure, formatNumber } = useFormat();
  const { findCrop } = useCropCatalog();
  const pluralField = useLanguage() === 'fr' ? 'pluralFr' : 'pluralEn';
  const system = useAppSelector(selectUnitSystem);
  const isMetric = system === 'metric';

  function formatDegreeCount(tempC: number): string {
    // Math.round(-0.2) is -0, which Intl formats with a sign.
    return formatNumber(Math.round(isMetric ? tempC : (tempC * 9) / 5 + 32) || 0);
  }

  function formatNameList(names: string[]): string {
    if (names.length < 2) return names.join('');
    const count = names.length - MAX_LISTED_NAME_COUNT;
    return count > 0
      ? t('weather.truncatedList', { list: names.slice(0, -count).join(', '), count })
      : t('weather.completeList', { list: names.slice(0, -1).join(', '), last: names.at(-1) });
  }

  return {
    formatDegrees: (tempC) => `${formatDegreeCount(tempC)}°`,
    formatTemperature: (tempC) => `${formatDegreeCount(tempC)}\u00a0${isMetric ? '°C' : '°F'}`,
    formatPrecipitation: (precipMm) => formatMeasure(precipMm, 'mm', isMetric ? 1 : 2),
    formatWindSpeed(speedMPerS) {
      const speed = convertForDisplay(speedMPerS * KM_PER_H_IN_M_PER_S, 'km', system);
      return `${formatNumber(speed, 0)}\u00a0${isMetric ? 'km/h' : 'mph'}`;
    },
    formatNameList,
    formatCropList: (cropIds) =>
      formatNameList(
        cropIds.map((cropId) => findCrop(cropId)?.[pluralField].toLowerCase() ?? cropId),
      ),
  };
}
