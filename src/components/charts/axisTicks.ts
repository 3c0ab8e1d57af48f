const STEP_MULTIPLIERS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8];

/** Returns the round top and middle ticks of an axis from 0 that contains `maxValue`, then 0. */
export function calculateAxisTicks(maxValue: number): [number, number, number] {
  const minStep = maxValue > 0 ? maxValue / 2 : 1;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const multiplier = STEP_MULTIPLIERS.find((item) => item * magnitude >= minStep) ?? 10;
  const step = Number((multiplier * magnitude).toPrecision(2));
  return [2 * step, step, 0];
}
