import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';

export function BlockedUsersScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title="BlockedUsers" />
    </Screen>
  );
}
