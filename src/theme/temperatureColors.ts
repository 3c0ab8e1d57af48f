const COLOR_STOPS = [
  { maxTempC: 2, color: '#5B9DF5' },
  { maxTempC: 9, color: '#4CC3D9' },
  { maxTempC: 16, color: '#7CC66B' },
  { maxTempC: 23, color: '#F5C542' },
  { maxTempC: 30, color: '#F59331' },
];
const HOTTEST_COLOR = '#E5533D';

/** The scale is the same in the light and dark themes. */
export function getTemperatureColor(tempC: number): string {
  return COLOR_STOPS.find(({ maxTempC }) => tempC <= maxTempC)?.color ?? HOTTEST_COLOR;
}
