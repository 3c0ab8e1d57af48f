import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';

export function ModerationScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title="Moderation" />
    </Screen>
  );
}
