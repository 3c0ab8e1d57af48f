import type { validation as english } from '../en/validation';

export const validation: typeof english = {
  required: 'Ce champ est obligatoire.',
  number: 'Saisissez un nombre, par exemple 1,5.',
  positive: 'Saisissez un nombre supérieur à 0.',
  notNegative: 'Saisissez 0 ou plus.',
  wholeNumber: 'Saisissez un nombre entier.',
  twoDecimals: 'Utilisez 2 décimales au maximum.',
  tooLarge: 'Ce nombre est trop grand.',
  tooLong: 'Ce texte est trop long.',
};
