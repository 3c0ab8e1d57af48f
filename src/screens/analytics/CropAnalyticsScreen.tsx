import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';

type Props = StaticScreenProps<{ crop: string }>;

export function CropAnalyticsScreen(_props: Props): ReactNode {
  return (
    <Screen>
      <StackHeader title="CropAnalytics" />
    </Screen>
  );
}
