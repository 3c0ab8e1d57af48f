import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';

export function LocationSetupScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title="LocationSetup" />
    </Screen>
  );
}
