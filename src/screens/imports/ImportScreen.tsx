import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';

export function ImportScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title="Import" />
    </Screen>
  );
}
