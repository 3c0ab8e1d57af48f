import type { ReactNode } from 'react';

import { challengeMetrics } from './challengeMetrics';
import TrophyImage from '../../../assets/badges/trophy.svg';
import type { ChallengeResponse } from '../../api/generated';
import { sizes } from '../../theme/tokens';
import { CropImage } from '../art/CropImage';
import { IconTile } from '../IconTile';

type Props = { challenge: ChallengeResponse; size?: number };

const IMAGE_RATIO = 0.64;
const COMPLETED_DISPLAY = { Image: TrophyImage, tone: 'warning' } as const;

export function ChallengeIcon({ challenge, size = sizes.touchTarget }: Props): ReactNode {
  const isCompleted = challenge.progress?.completed;
  const { Image, tone } = isCompleted ? COMPLETED_DISPLAY : challengeMetrics[challenge.metric];
  const cropId = challenge.cropTypes?.[0];
  const imageSize = Math.round(size * IMAGE_RATIO);

  return (
    <IconTile tone={tone} size={size}>
      {cropId && !isCompleted ? (
        <CropImage cropId={cropId} size={imageSize} />
      ) : (
        <Image width={imageSize} height={imageSize} />
      )}
    </IconTile>
  );
}
