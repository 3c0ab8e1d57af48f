import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function HomeScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Home" />
    </Screen>
  );
}
