import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function PlannerScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Planner" />
    </Screen>
  );
}
