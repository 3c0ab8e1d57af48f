import { convertToCents, sumCostsEur } from './money';

it('converts an amount without a binary rounding error', () => {
  expect(convertToCents(19.99)).toBe(1999);
});

it('sums 0.10 and 0.20 to exactly 0.30', () => {
  const costs = [0.1, 0.2].map((amountEur) => ({ label: '', amountEur }));

  expect(sumCostsEur(costs)).toBe(0.3);
});
