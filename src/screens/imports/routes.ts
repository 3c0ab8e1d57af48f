import { ImportReviewScreen } from './ImportReviewScreen';
import { ImportScreen } from './ImportScreen';

export const importScreens = {
  Import: ImportScreen,
  ImportReview: ImportReviewScreen,
};
