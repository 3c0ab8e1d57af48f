import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';

export function TreatmentRegisterScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title="TreatmentRegister" />
    </Screen>
  );
}
