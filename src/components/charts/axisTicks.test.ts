import { calculateAxisTicks } from './axisTicks';

it.each([
  [74, [80, 40, 0]],
  [80, [80, 40, 0]],
  [4.2, [5, 2.5, 0]],
  [0.55, [0.6, 0.3, 0]],
  [17_000, [20_000, 10_000, 0]],
  [0, [2, 1, 0]],
])('gives a maximum of %d the ticks %j', (maxValue, expected) => {
  expect(calculateAxisTicks(maxValue)).toEqual(expected);
});
