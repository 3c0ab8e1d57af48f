import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';

export function SettingsScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title="Settings" />
    </Screen>
  );
}
