import { createElement, memo, type ReactNode } from 'react';

import { cropImages } from './cropImages';
import SeedlingImage from '../../../assets/illustrations/seedling.svg';

type Props = { cropId: string; size?: number };

export const CropImage = memo(function CropImage({ cropId, size = 20 }: Props): ReactNode {
  // A custom crop's id is user text, which can name an inherited property such as "constructor".
  const image = Object.hasOwn(cropImages, cropId) ? cropImages[cropId] : undefined;
  return createElement(image ?? SeedlingImage, { width: size, height: size, 'aria-hidden': true });
});
