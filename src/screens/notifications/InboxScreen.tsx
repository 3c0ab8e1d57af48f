import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';

export function InboxScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title="Inbox" />
    </Screen>
  );
}
