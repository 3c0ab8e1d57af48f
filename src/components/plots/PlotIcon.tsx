import type { ReactNode } from 'react';

import { PlotThumbnail } from './PlotThumbnail';
import type { Plot } from '../../domain/records';
import { sizes } from '../../theme/tokens';
import { CropTile } from '../art/CropTile';

type Props = { plot: Plot };

/** Identifies a plot in a row: by its crop when it has exactly one, else by its thumbnail. */
export function PlotIcon({ plot: { crops, polygon, kind } }: Props): ReactNode {
  const [cropId] = crops;
  return cropId && crops.length === 1 ? (
    <CropTile cropId={cropId} />
  ) : (
    <PlotThumbnail polygon={polygon} kind={kind} size={sizes.touchTarget} />
  );
}
