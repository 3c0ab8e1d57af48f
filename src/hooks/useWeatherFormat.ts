import { useCropCatalog } from './useCropCatalog';
import { useFormat } from './useFormat';
import { useLanguage } from './useLanguage';
import { convertFromMetric, convertToMetric, getUnitSymbol } from '../domain/units';
import { useAppSelector } from '../store/hooks';
import { selectUnitSystem } from '../store/sessionSlice';

const KM_PER_H_IN_M_PER_S = 3.6;

type WeatherFormats = {
  /** "21°" */
  formatDegrees(tempC: number): string;
  /** "21 °C" */
  formatTemperature(tempC: number): string;
  formatPrecipitation(precipMm: number): string;
  formatWindSpeed(speedMPerS: number): string;
  /** "tomatoes, courgettes" */
  formatCropList(cropIds: string[]): string;
};

export function useWeatherFormat(): WeatherFormats {
  const { formatNumber } = useFormat();
  const { findCrop } = useCropCatalog();
  const pluralField = useLanguage() === 'fr' ? 'pluralFr' : 'pluralEn';
  const system = useAppSelector(selectUnitSystem);
  const isMetric = system === 'metric';

  function formatDegreeCount(tempC: number): string {
    // Math.round(-0.2) is -0, which Intl formats with a sign.
    return formatNumber(Math.round(isMetric ? tempC : (tempC * 9) / 5 + 32) || 0);
  }

  return {
    formatDegrees: (tempC) => `${formatDegreeCount(tempC)}°`,
    formatTemperature: (tempC) => `${formatDegreeCount(tempC)}\u00a0${isMetric ? '°C' : '°F'}`,
    formatPrecipitation(precipMm) {
      // convertFromMetric rounds to 4 decimals, which would turn 0.31496 in into 0.32 in.
      const amount = precipMm / convertToMetric(1, 'mm', system);
      return `${formatNumber(amount, isMetric ? 1 : 2)}\u00a0${getUnitSymbol('mm', system)}`;
    },
    formatWindSpeed(speedMPerS) {
      const speed = convertFromMetric(speedMPerS * KM_PER_H_IN_M_PER_S, 'km', system);
      return `${formatNumber(speed, 0)}\u00a0${isMetric ? 'km/h' : 'mph'}`;
    },
    formatCropList: (cropIds) =>
      cropIds.map((cropId) => findCrop(cropId)?.[pluralField].toLowerCase() ?? cropId).join(', '),
  };
}
