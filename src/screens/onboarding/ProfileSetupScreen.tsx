import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';

export function ProfileSetupScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title="ProfileSetup" />
    </Screen>
  );
}
