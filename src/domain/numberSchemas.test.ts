import { createNumberSchema, createOptionalNumberSchema } from './numberSchemas';

it.each([
  ['quantity', '0.0001', 0.0001],
  ['quantity', '1000000000', 1e9],
  ['money', '0', 0],
  ['money', '19.99', 19.99],
  ['minutes', '0', 0],
] as const)('accepts the %s "%s"', (kind, text, expected) => {
  expect(createNumberSchema(kind, 'en').parse(text)).toBe(expected);
});

it.each([
  ['quantity', '', 'validation.required'],
  ['quantity', 'two', 'validation.number'],
  ['quantity', '0', 'validation.positive'],
  ['quantity', '1000000001', 'validation.tooLarge'],
  ['money', '-1', 'validation.notNegative'],
  ['money', '0.125', 'validation.twoDecimals'],
  ['count', '0', 'validation.positive'],
  ['minutes', '1.5', 'validation.wholeNumber'],
] as const)('refuses the %s "%s" with %s', (kind, text, message) => {
  expect(createNumberSchema(kind, 'en').safeParse(text).error?.issues).toMatchObject([{ message }]);
});

it('parses a blank optional field as null', () => {
  expect(createOptionalNumberSchema('money', 'en').parse(' ')).toBeNull();
});
