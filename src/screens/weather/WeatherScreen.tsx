import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';

type Props = StaticScreenProps<{ plotId: string }>;

export function WeatherScreen(_props: Props): ReactNode {
  return (
    <Screen>
      <StackHeader title="Weather" />
    </Screen>
  );
}
