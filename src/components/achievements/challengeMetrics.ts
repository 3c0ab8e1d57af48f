import type { FC } from 'react';
import type { SvgProps } from 'react-native-svg';

import GlobeImage from '../../../assets/badges/globe.svg';
import BasketImage from '../../../assets/illustrations/basket.svg';
import DropletImage from '../../../assets/illustrations/droplet.svg';
import NotebookImage from '../../../assets/illustrations/notebook.svg';
import type { ChallengeMetric } from '../../api/generated';
import type { MetricUnit } from '../../domain/units';
import type { ToneName } from '../../theme/themes';

type MetricDisplay = { Image: FC<SvgProps>; tone: ToneName; unit?: MetricUnit };

export const challengeMetrics: Record<ChallengeMetric, MetricDisplay> = {
  activities_count: { Image: NotebookImage, tone: 'primary' },
  harvest_kg: { Image: BasketImage, tone: 'harvest', unit: 'kg' },
  water_saved_L: { Image: DropletImage, tone: 'watering', unit: 'L' },
  co2_saved_kg: { Image: GlobeImage, tone: 'maintenance', unit: 'kg' },
};
