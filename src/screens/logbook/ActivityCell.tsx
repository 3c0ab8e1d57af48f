import { memo, type ReactNode } from 'react';

import { SwipeableActivityRow } from './SwipeableActivityRow';
import type { RowCommands } from './useRowCommands';
import { RowGroupItem } from '../../components/RowGroupItem';
import type { Activity } from '../../domain/records';

type Props = { activity: Activity; isFirst: boolean; isLast: boolean; commands: RowCommands };

export const ActivityCell = memo(function ActivityCell({
  activity,
  isFirst,
  isLast,
  commands,
}: Props): ReactNode {
  return (
    <RowGroupItem isFirst={isFirst} isLast={isLast}>
      <SwipeableActivityRow activity={activity} commands={commands} />
    </RowGroupItem>
  );
});
