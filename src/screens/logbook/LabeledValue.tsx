import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { spacing } from '../../theme/tokens';

type Props = { label: string; value: string };

/** A long `value` moves below its `label`. */
export function LabeledValue({ label, value }: Props): ReactNode {
  return (
    <View style={styles.row}>
      <AppText color="secondary" style={styles.text}>
        {label}
      </AppText>
      <AppText variant="bodyStrong" style={styles.text}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: { flexShrink: 1 },
});
