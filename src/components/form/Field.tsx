import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { TextButton, type LabeledAction } from '../TextButton';
import { InlineError } from './InlineError';

export type FieldProps = {
  label: string;
  hint?: string;
  errorKey?: string;
  action?: LabeledAction;
};

/** A label above any control, with its hint or error below. */
export function Field({
  label,
  hint,
  errorKey,
  action,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        {action && <TextButton {...action} />}
      </View>
      {children}
      <InlineError errorKey={errorKey} />
      {hint && !errorKey ? (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
