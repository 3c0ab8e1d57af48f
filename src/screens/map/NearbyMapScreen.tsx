import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';

export function NearbyMapScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title="NearbyMap" />
    </Screen>
  );
}
