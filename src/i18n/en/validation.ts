export const validation = {
  required: 'This is required.',
  number: 'Enter a number, such as 1.5.',
  positive: 'Enter a number above 0.',
  notNegative: 'Enter 0 or more.',
  wholeNumber: 'Enter a whole number.',
  twoDecimals: 'Use at most 2 decimals.',
  tooLarge: 'This number is too large.',
  tooLong: 'This text is too long.',
};
