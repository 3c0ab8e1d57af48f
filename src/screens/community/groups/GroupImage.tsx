import type { ReactNode } from 'react';

import BasketImage from '../../../../assets/illustrations/basket.svg';
import PinImage from '../../../../assets/illustrations/pin.svg';
import SeedlingImage from '../../../../assets/illustrations/seedling.svg';
import type { GroupSummary } from '../../../api/generated';
import { CropImage } from '../../../components/art/CropImage';

type Props = { group: GroupSummary; size?: number };

export function GroupImage({ group: { kind, key }, size = 20 }: Props): ReactNode {
  if (kind === 'crop') return <CropImage cropId={key} size={size} />;
  const SkillImage = key === 'pro' ? BasketImage : SeedlingImage;
  const Image = kind === 'region' ? PinImage : SkillImage;
  return <Image aria-hidden width={size} height={size} />;
}
