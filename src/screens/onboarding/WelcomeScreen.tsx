import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';

export function WelcomeScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title="Welcome" />
    </Screen>
  );
}
