import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LabeledValue } from './LabeledValue';
import { Icon, type Glyph } from '../../components/Icon';
import { RowContainer } from '../../components/RowContainer';

type Props = { icon?: Glyph; label: string; value: string; onPress?: () => void };

/** A read-only field. */
export function FieldRow({ icon, label, value, onPress }: Props): ReactNode {
  return (
    <RowContainer accessible onPress={onPress}>
      {icon && <Icon name={icon} color="primary" />}
      <View style={styles.texts}>
        <LabeledValue label={label} value={value} />
      </View>
    </RowContainer>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
