import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type Glyph } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { sizes, spacing } from '../../theme/tokens';

type Props = { icon?: Glyph; label: string; value: string; onPress?: () => void };

/** A read-only field. A long `value` moves below its label. */
export function FieldRow({ icon, label, value, onPress }: Props): ReactNode {
  const content = (
    <>
      {icon && <Icon name={icon} color="primary" />}
      <View style={styles.texts}>
        <AppText color="secondary" style={styles.text}>
          {label}
        </AppText>
        <AppText variant="bodyStrong" style={styles.text}>
          {value}
        </AppText>
      </View>
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
      <Icon name="chevron-forward" size={18} color="muted" />
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: { flexShrink: 1 },
});
