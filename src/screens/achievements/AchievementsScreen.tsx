import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';

export function AchievementsScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title="Achievements" />
    </Screen>
  );
}
