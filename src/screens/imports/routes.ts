import { ImportScreen } from './ImportScreen';

export const importScreens = {
  Import: ImportScreen,
};
