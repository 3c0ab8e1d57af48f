import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ButtonRowContext } from './ButtonRowContext';
import { spacing } from '../theme/tokens';

type Props = { children: ReactNode };

/** Lays buttons side by side. A longer label gets more of the width. */
export function ButtonRow({ children }: Props): ReactNode {
  return (
    <View style={styles.row}>
      <ButtonRowContext value>
        {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
      </ButtonRowContext>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: { flexGrow: 1, flexShrink: 1, minWidth: '42%' },
});
