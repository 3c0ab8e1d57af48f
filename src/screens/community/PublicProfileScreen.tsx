import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';

type Props = StaticScreenProps<{ userId: string }>;

export function PublicProfileScreen(_props: Props): ReactNode {
  return (
    <Screen>
      <StackHeader title="PublicProfile" />
    </Screen>
  );
}
