import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function AnalyticsScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Analytics" />
    </Screen>
  );
}
