import { formatMoneyInput, formatNumberInput, parseNumber } from './numbers';

describe.each(['en', 'fr'] as const)('in %s', (language) => {
  it.each([
    ['1.5', 1.5],
    ['1,5', 1.5],
    [' ,5 ', 0.5],
    ['0,500', 0.5],
    ['2.', 2],
    ['1 500', 1500],
    ['1\u202f500,25', 1500.25],
    ['1,500.25', 1500.25],
    ['1.500,25', 1500.25],
    ['−10', -10],
  ])('parses "%s" as %d', (text, expected) => {
    expect(parseNumber(text, language)).toBe(expected);
  });

  it.each(['', ',', '1e3', '1 5', '1.2.3', '2 kg', 'Infinity'])('refuses "%s"', (text) => {
    expect(parseNumber(text, language)).toBeNull();
  });

  it.each([1.234, 1234, 0.000001])('parses the input text of %d back', (value) => {
    expect(parseNumber(formatNumberInput(value, language), language)).toBe(value);
  });
});

it.each([
  ['en', 1500],
  ['fr', 1.5],
] as const)('parses "1,500" in %s as %d', (language, expected) => {
  expect(parseNumber('1,500', language)).toBe(expected);
});

it('formats money input with 2 decimals', () => {
  expect(formatMoneyInput(12.5, 'fr')).toBe('12,50');
});
