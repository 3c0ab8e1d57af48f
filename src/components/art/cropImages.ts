import type { FC } from 'react';
import type { SvgProps } from 'react-native-svg';

import Apple from '../../../assets/crops/apple.svg';
import Apricot from '../../../assets/crops/apricot.svg';
import Artichoke from '../../../assets/crops/artichoke.svg';
import Asparagus from '../../../assets/crops/asparagus.svg';
import Aubergine from '../../../assets/crops/aubergine.svg';
import Basil from '../../../assets/crops/basil.svg';
import BayLaurel from '../../../assets/crops/bay_laurel.svg';
import Beetroot from '../../../assets/crops/beetroot.svg';
import BlackRadish from '../../../assets/crops/black_radish.svg';
import Blackberry from '../../../assets/crops/blackberry.svg';
import Blackcurrant from '../../../assets/crops/blackcurrant.svg';
import Blueberry from '../../../assets/crops/blueberry.svg';
import BroadBean from '../../../assets/crops/broad_bean.svg';
import Broccoli from '../../../assets/crops/broccoli.svg';
import BrusselsSprout from '../../../assets/crops/brussels_sprout.svg';
import ButternutSquash from '../../../assets/crops/butternut_squash.svg';
import Cabbage from '../../../assets/crops/cabbage.svg';
import Cardoon from '../../../assets/crops/cardoon.svg';
import Carrot from '../../../assets/crops/carrot.svg';
import Cauliflower from '../../../assets/crops/cauliflower.svg';
import Celeriac from '../../../assets/crops/celeriac.svg';
import Celery from '../../../assets/crops/celery.svg';
import Chard from '../../../assets/crops/chard.svg';
import Cherry from '../../../assets/crops/cherry.svg';
import CherryTomato from '../../../assets/crops/cherry_tomato.svg';
import Chervil from '../../../assets/crops/chervil.svg';
import Chickpea from '../../../assets/crops/chickpea.svg';
import Chilli from '../../../assets/crops/chilli.svg';
import ChineseCabbage from '../../../assets/crops/chinese_cabbage.svg';
import Chives from '../../../assets/crops/chives.svg';
import Collards from '../../../assets/crops/collards.svg';
import Coriander from '../../../assets/crops/coriander.svg';
import Courgette from '../../../assets/crops/courgette.svg';
import Cucumber from '../../../assets/crops/cucumber.svg';
import Dill from '../../../assets/crops/dill.svg';
import DryBean from '../../../assets/crops/dry_bean.svg';
import Edamame from '../../../assets/crops/edamame.svg';
import Escarole from '../../../assets/crops/escarole.svg';
import Fennel from '../../../assets/crops/fennel.svg';
import Fig from '../../../assets/crops/fig.svg';
import Garlic from '../../../assets/crops/garlic.svg';
import Gherkin from '../../../assets/crops/gherkin.svg';
import Grape from '../../../assets/crops/grape.svg';
import GreenBean from '../../../assets/crops/green_bean.svg';
import Hazelnut from '../../../assets/crops/hazelnut.svg';
import JerusalemArtichoke from '../../../assets/crops/jerusalem_artichoke.svg';
import Kale from '../../../assets/crops/kale.svg';
import Kiwi from '../../../assets/crops/kiwi.svg';
import Kohlrabi from '../../../assets/crops/kohlrabi.svg';
import LambsLettuce from '../../../assets/crops/lambs_lettuce.svg';
import Leek from '../../../assets/crops/leek.svg';
import Lemon from '../../../assets/crops/lemon.svg';
import LemonBalm from '../../../assets/crops/lemon_balm.svg';
import Lentil from '../../../assets/crops/lentil.svg';
import Lettuce from '../../../assets/crops/lettuce.svg';
import Melon from '../../../assets/crops/melon.svg';
import Mint from '../../../assets/crops/mint.svg';
import MixedSaladLeaves from '../../../assets/crops/mixed_salad_leaves.svg';
import NewPotato from '../../../assets/crops/new_potato.svg';
import Okra from '../../../assets/crops/okra.svg';
import Olive from '../../../assets/crops/olive.svg';
import Onion from '../../../assets/crops/onion.svg';
import Oregano from '../../../assets/crops/oregano.svg';
import PakChoi from '../../../assets/crops/pak_choi.svg';
import Parsley from '../../../assets/crops/parsley.svg';
import Parsnip from '../../../assets/crops/parsnip.svg';
import Pea from '../../../assets/crops/pea.svg';
import Peach from '../../../assets/crops/peach.svg';
import Pear from '../../../assets/crops/pear.svg';
import Plum from '../../../assets/crops/plum.svg';
import Potato from '../../../assets/crops/potato.svg';
import Pumpkin from '../../../assets/crops/pumpkin.svg';
import Purslane from '../../../assets/crops/purslane.svg';
import Quince from '../../../assets/crops/quince.svg';
import Radicchio from '../../../assets/crops/radicchio.svg';
import Radish from '../../../assets/crops/radish.svg';
import Raspberry from '../../../assets/crops/raspberry.svg';
import RedKuriSquash from '../../../assets/crops/red_kuri_squash.svg';
import Redcurrant from '../../../assets/crops/redcurrant.svg';
import Rhubarb from '../../../assets/crops/rhubarb.svg';
import Rocket from '../../../assets/crops/rocket.svg';
import Romanesco from '../../../assets/crops/romanesco.svg';
import Rosemary from '../../../assets/crops/rosemary.svg';
import Sage from '../../../assets/crops/sage.svg';
import Salsify from '../../../assets/crops/salsify.svg';
import SavoyCabbage from '../../../assets/crops/savoy_cabbage.svg';
import Scorzonera from '../../../assets/crops/scorzonera.svg';
import Shallot from '../../../assets/crops/shallot.svg';
import Sorrel from '../../../assets/crops/sorrel.svg';
import Spinach from '../../../assets/crops/spinach.svg';
import SpringOnion from '../../../assets/crops/spring_onion.svg';
import Strawberry from '../../../assets/crops/strawberry.svg';
import Swede from '../../../assets/crops/swede.svg';
import SweetCorn from '../../../assets/crops/sweet_corn.svg';
import SweetPepper from '../../../assets/crops/sweet_pepper.svg';
import SweetPotato from '../../../assets/crops/sweet_potato.svg';
import Tarragon from '../../../assets/crops/tarragon.svg';
import Thyme from '../../../assets/crops/thyme.svg';
import Tomato from '../../../assets/crops/tomato.svg';
import Turnip from '../../../assets/crops/turnip.svg';
import Walnut from '../../../assets/crops/walnut.svg';
import Watercress from '../../../assets/crops/watercress.svg';
import Watermelon from '../../../assets/crops/watermelon.svg';
import WinterSquash from '../../../assets/crops/winter_squash.svg';
import WitloofChicory from '../../../assets/crops/witloof_chicory.svg';

/** SVG components keyed by catalog crop id. Callers render the seedling for a missing key. */
export const cropImages: Partial<Record<string, FC<SvgProps>>> = {
  apple: Apple,
  apricot: Apricot,
  artichoke: Artichoke,
  asparagus: Asparagus,
  aubergine: Aubergine,
  basil: Basil,
  bay_laurel: BayLaurel,
  beetroot: Beetroot,
  black_radish: BlackRadish,
  blackberry: Blackberry,
  blackcurrant: Blackcurrant,
  blueberry: Blueberry,
  broad_bean: BroadBean,
  broccoli: Broccoli,
  brussels_sprout: BrusselsSprout,
  butternut_squash: ButternutSquash,
  cabbage: Cabbage,
  cardoon: Cardoon,
  carrot: Carrot,
  cauliflower: Cauliflower,
  celeriac: Celeriac,
  celery: Celery,
  chard: Chard,
  cherry: Cherry,
  cherry_tomato: CherryTomato,
  chervil: Chervil,
  chickpea: Chickpea,
  chilli: Chilli,
  chinese_cabbage: ChineseCabbage,
  chives: Chives,
  collards: Collards,
  coriander: Coriander,
  courgette: Courgette,
  cucumber: Cucumber,
  dill: Dill,
  dry_bean: DryBean,
  edamame: Edamame,
  escarole: Escarole,
  fennel: Fennel,
  fig: Fig,
  garlic: Garlic,
  gherkin: Gherkin,
  grape: Grape,
  green_bean: GreenBean,
  hazelnut: Hazelnut,
  jerusalem_artichoke: JerusalemArtichoke,
  kale: Kale,
  kiwi: Kiwi,
  kohlrabi: Kohlrabi,
  lambs_lettuce: LambsLettuce,
  leek: Leek,
  lemon: Lemon,
  lemon_balm: LemonBalm,
  lentil: Lentil,
  lettuce: Lettuce,
  melon: Melon,
  mint: Mint,
  mixed_salad_leaves: MixedSaladLeaves,
  new_potato: NewPotato,
  okra: Okra,
  olive: Olive,
  onion: Onion,
  oregano: Oregano,
  pak_choi: PakChoi,
  parsley: Parsley,
  parsnip: Parsnip,
  pea: Pea,
  peach: Peach,
  pear: Pear,
  plum: Plum,
  potato: Potato,
  pumpkin: Pumpkin,
  purslane: Purslane,
  quince: Quince,
  radicchio: Radicchio,
  radish: Radish,
  raspberry: Raspberry,
  red_kuri_squash: RedKuriSquash,
  redcurrant: Redcurrant,
  rhubarb: Rhubarb,
  rocket: Rocket,
  romanesco: Romanesco,
  rosemary: Rosemary,
  sage: Sage,
  salsify: Salsify,
  savoy_cabbage: SavoyCabbage,
  scorzonera: Scorzonera,
  shallot: Shallot,
  sorrel: Sorrel,
  spinach: Spinach,
  spring_onion: SpringOnion,
  strawberry: Strawberry,
  swede: Swede,
  sweet_corn: SweetCorn,
  sweet_pepper: SweetPepper,
  sweet_potato: SweetPotato,
  tarragon: Tarragon,
  thyme: Thyme,
  tomato: Tomato,
  turnip: Turnip,
  walnut: Walnut,
  watercress: Watercress,
  watermelon: Watermelon,
  winter_squash: WinterSquash,
  witloof_chicory: WitloofChicory,
};
