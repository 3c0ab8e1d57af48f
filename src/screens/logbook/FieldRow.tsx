import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type Glyph } from '../../components/Icon';
import { RowContainer } from '../../components/RowContainer';
import { spacing } from '../../theme/tokens';

type Props = { icon?: Glyph; label: string; value: string; onPress?: () => void };

/** A read-only field. A long `value` moves below its label. */
export function FieldRow({ icon, label, value, onPress }: Props): ReactNode {
  return (
    <RowContainer accessible onPress={onPress}>
      {icon && <Icon name={icon} color="primary" />}
      <View style={styles.texts}>
        <AppText color="secondary" style={styles.text}>
          {label}
        </AppText>
        <AppText variant="bodyStrong" style={styles.text}>
          {value}
        </AppText>
      </View>
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: { flexShrink: 1 },
});
