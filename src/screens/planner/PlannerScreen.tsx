import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

type Props = StaticScreenProps<{ date?: string } | undefined>;

export function PlannerScreen(_props: Props): ReactNode {
  return (
    <Screen>
      <TabHeader title="Planner" />
    </Screen>
  );
}
