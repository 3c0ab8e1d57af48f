import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import type { Task } from '../../domain/records';
import type { EditorParams } from '../../hooks/useEditedRecord';

type Props = StaticScreenProps<(EditorParams & { prefill?: Partial<Task> }) | undefined>;

export function TaskFormScreen(_props: Props): ReactNode {
  return (
    <Screen>
      <StackHeader title="TaskForm" />
    </Screen>
  );
}
