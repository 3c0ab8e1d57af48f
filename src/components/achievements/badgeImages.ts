import type { FC } from 'react';
import type { SvgProps } from 'react-native-svg';

import Abacus from '../../../assets/badges/abacus.svg';
import Books from '../../../assets/badges/books.svg';
import Camera from '../../../assets/badges/camera.svg';
import Clover from '../../../assets/badges/clover.svg';
import Gloves from '../../../assets/badges/gloves.svg';
import Handshake from '../../../assets/badges/handshake.svg';
import Honeybee from '../../../assets/badges/honeybee.svg';
import LockedAbacus from '../../../assets/badges/locked/abacus.svg';
import LockedBasket from '../../../assets/badges/locked/basket.svg';
import LockedBooks from '../../../assets/badges/locked/books.svg';
import LockedCamera from '../../../assets/badges/locked/camera.svg';
import LockedClover from '../../../assets/badges/locked/clover.svg';
import LockedDroplet from '../../../assets/badges/locked/droplet.svg';
import LockedGloves from '../../../assets/badges/locked/gloves.svg';
import LockedHandshake from '../../../assets/badges/locked/handshake.svg';
import LockedHoneybee from '../../../assets/badges/locked/honeybee.svg';
import LockedMegaphone from '../../../assets/badges/locked/megaphone.svg';
import LockedPottedPlant from '../../../assets/badges/locked/potted-plant.svg';
import LockedPumpkin from '../../../assets/badges/locked/pumpkin.svg';
import LockedRainbow from '../../../assets/badges/locked/rainbow.svg';
import LockedSalad from '../../../assets/badges/locked/salad.svg';
import LockedSeedling from '../../../assets/badges/locked/seedling.svg';
import LockedSunflower from '../../../assets/badges/locked/sunflower.svg';
import LockedTractor from '../../../assets/badges/locked/tractor.svg';
import LockedTree from '../../../assets/badges/locked/tree.svg';
import LockedTulip from '../../../assets/badges/locked/tulip.svg';
import LockedUmbrella from '../../../assets/badges/locked/umbrella.svg';
import LockedWorm from '../../../assets/badges/locked/worm.svg';
import Megaphone from '../../../assets/badges/megaphone.svg';
import PottedPlant from '../../../assets/badges/potted-plant.svg';
import Rainbow from '../../../assets/badges/rainbow.svg';
import Salad from '../../../assets/badges/salad.svg';
import Sunflower from '../../../assets/badges/sunflower.svg';
import Tractor from '../../../assets/badges/tractor.svg';
import Tree from '../../../assets/badges/tree.svg';
import Tulip from '../../../assets/badges/tulip.svg';
import Umbrella from '../../../assets/badges/umbrella.svg';
import Worm from '../../../assets/badges/worm.svg';
import Pumpkin from '../../../assets/crops/pumpkin.svg';
import Basket from '../../../assets/illustrations/basket.svg';
import Droplet from '../../../assets/illustrations/droplet.svg';
import Seedling from '../../../assets/illustrations/seedling.svg';

/** Keyed by badge code. Locked images are separate files because iOS has no grayscale style filter. */
export const badgeImages: Record<string, { earned: FC<SvgProps>; locked: FC<SvgProps> }> = {
  first_harvest: { earned: Basket, locked: LockedBasket },
  waterings_10: { earned: Droplet, locked: LockedDroplet },
  first_sowing: { earned: Seedling, locked: LockedSeedling },
  sowings_25: { earned: PottedPlant, locked: LockedPottedPlant },
  harvests_50: { earned: Salad, locked: LockedSalad },
  waterings_100: { earned: Umbrella, locked: LockedUmbrella },
  crops_5: { earned: Tulip, locked: LockedTulip },
  crops_10: { earned: Sunflower, locked: LockedSunflower },
  crops_25: { earned: Rainbow, locked: LockedRainbow },
  harvest_kg_100: { earned: Pumpkin, locked: LockedPumpkin },
  harvest_kg_1000: { earned: Tractor, locked: LockedTractor },
  compost_5: { earned: Worm, locked: LockedWorm },
  maintenance_20: { earned: Gloves, locked: LockedGloves },
  costs_10: { earned: Abacus, locked: LockedAbacus },
  photos_10: { earned: Camera, locked: LockedCamera },
  first_share: { earned: Handshake, locked: LockedHandshake },
  shares_25: { earned: Megaphone, locked: LockedMegaphone },
  labor_hours_100: { earned: Honeybee, locked: LockedHoneybee },
  activities_25: { earned: Tree, locked: LockedTree },
  activities_250: { earned: Clover, locked: LockedClover },
  activities_1000: { earned: Books, locked: LockedBooks },
};
