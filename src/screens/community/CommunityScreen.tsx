import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function CommunityScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Community" />
    </Screen>
  );
}
