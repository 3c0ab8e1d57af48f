import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';

export function PlotListScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title="PlotList" />
    </Screen>
  );
}
