import type { FC } from 'react';
import type { SvgProps } from 'react-native-svg';

import Apple from '../../../assets/crops/apple.svg';
import Aubergine from '../../../assets/crops/aubergine.svg';
import Blueberry from '../../../assets/crops/blueberry.svg';
import Broccoli from '../../../assets/crops/broccoli.svg';
import Carrot from '../../../assets/crops/carrot.svg';
import Cherry from '../../../assets/crops/cherry.svg';
import Chilli from '../../../assets/crops/chilli.svg';
import Cucumber from '../../../assets/crops/cucumber.svg';
import DryBean from '../../../assets/crops/dry_bean.svg';
import Garlic from '../../../assets/crops/garlic.svg';
import Grape from '../../../assets/crops/grape.svg';
import Kiwi from '../../../assets/crops/kiwi.svg';
import Lemon from '../../../assets/crops/lemon.svg';
import Melon from '../../../assets/crops/melon.svg';
import Onion from '../../../assets/crops/onion.svg';
import Pea from '../../../assets/crops/pea.svg';
import Peach from '../../../assets/crops/peach.svg';
import Pear from '../../../assets/crops/pear.svg';
import Potato from '../../../assets/crops/potato.svg';
import Strawberry from '../../../assets/crops/strawberry.svg';
import SweetCorn from '../../../assets/crops/sweet_corn.svg';
import SweetPepper from '../../../assets/crops/sweet_pepper.svg';
import SweetPotato from '../../../assets/crops/sweet_potato.svg';
import Tomato from '../../../assets/crops/tomato.svg';
import Watermelon from '../../../assets/crops/watermelon.svg';

/** SVG components keyed by catalog crop id. Callers render the seedling for a missing key. */
export const cropImages: Partial<Record<string, FC<SvgProps>>> = {
  apple: Apple,
  aubergine: Aubergine,
  blueberry: Blueberry,
  broccoli: Broccoli,
  carrot: Carrot,
  cherry: Cherry,
  chilli: Chilli,
  cucumber: Cucumber,
  dry_bean: DryBean,
  garlic: Garlic,
  grape: Grape,
  kiwi: Kiwi,
  lemon: Lemon,
  melon: Melon,
  onion: Onion,
  pea: Pea,
  peach: Peach,
  pear: Pear,
  potato: Potato,
  strawberry: Strawberry,
  sweet_corn: SweetCorn,
  sweet_pepper: SweetPepper,
  sweet_potato: SweetPotato,
  tomato: Tomato,
  watermelon: Watermelon,
};
