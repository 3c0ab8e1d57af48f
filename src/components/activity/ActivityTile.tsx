import { memo, type ReactNode } from 'react';

import { ActivityIcon } from './ActivityIcon';
import type { ActivityType } from '../../api/generated';
import { IconTile } from '../IconTile';

type Props = { type: ActivityType };

export const ActivityTile = memo(function ActivityTile({ type }: Props): ReactNode {
  return (
    <IconTile tone={type}>
      <ActivityIcon type={type} />
    </IconTile>
  );
});
