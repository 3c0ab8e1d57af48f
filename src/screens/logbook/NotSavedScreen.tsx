import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';

export function NotSavedScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title="NotSaved" />
    </Screen>
  );
}
