import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

type Props = StaticScreenProps<{ plotId?: string; crop?: string } | undefined>;

export function LogbookScreen(_props: Props): ReactNode {
  return (
    <Screen>
      <TabHeader title="Logbook" />
    </Screen>
  );
}
