import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import type { EditorParams } from '../../hooks/useEditedRecord';

type Props = StaticScreenProps<EditorParams | undefined>;

export function PlotEditorScreen(_props: Props): ReactNode {
  return (
    <Screen>
      <StackHeader title="PlotEditor" />
    </Screen>
  );
}
