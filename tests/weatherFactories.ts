import type {
  AdviceResponse,
  ForecastHour,
  FrostAdvice,
  SkipWateringAdvice,
  WeatherResponse,
} from '../src/api/generated';

const HOUR_MS = 3_600_000;

export function buildHour(time: string, fields: Partial<ForecastHour> = {}): ForecastHour {
  return {
    time,
    periodHours: 1,
    tempC: 21,
    precipMm: 0,
    windSpeedMPerS: 5,
    humidityPercent: 64,
    symbol: 'partlycloudy_day',
    condition: 'partly_cloudy',
    ...fields,
  };
}

/** 72 hourly steps from midnight on 14 July in Paris. tempC is 12 plus the local hour. */
export function buildWeather(fields: Partial<WeatherResponse> = {}): WeatherResponse {
  const startTime = Date.parse('2026-07-14T00:00:00+02:00');
  return {
    plotId: 'plot-id',
    status: 'ok',
    fetchedAt: '2026-07-14T09:28:00+02:00',
    hours: Array.from({ length: 72 }, (_, index) =>
      buildHour(new Date(startTime + index * HOUR_MS).toISOString(), { tempC: 12 + (index % 24) }),
    ),
    days: ['2026-07-14', '2026-07-15', '2026-07-16'].map((date) => ({
      date,
      minTempC: 14,
      maxTempC: 24,
      precipMm: 8,
      symbol: 'rain',
      condition: 'rain',
    })),
    advice: [],
    ...fields,
  };
}

export function buildEmptyWeather(status: WeatherResponse['status']): WeatherResponse {
  return { plotId: 'plot-id', status, fetchedAt: null, hours: [], days: [], advice: [] };
}

export function buildRainAdvice(date: string, plotId = 'plot-id'): SkipWateringAdvice {
  return { code: 'skip_watering', plotId, date, precipMm: 8 };
}

export function buildFrostAdvice(date: string, plotId = 'plot-id'): FrostAdvice {
  return { code: 'frost', plotId, date, minTempC: -0.2, crops: ['tomato'] };
}

export function buildAdviceResponse(
  advice: WeatherResponse['advice'],
  fetchedAt = '2026-07-14T09:28:00+02:00',
): AdviceResponse {
  return { items: [{ fetchedAt, advice }] };
}
