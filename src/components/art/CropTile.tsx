import type { ReactNode } from 'react';

import { CropImage } from './CropImage';
import { IconTile } from '../IconTile';

type Props = { cropId: string };

export function CropTile({ cropId }: Props): ReactNode {
  return (
    <IconTile>
      <CropImage cropId={cropId} size={28} />
    </IconTile>
  );
}
