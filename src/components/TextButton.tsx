import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Touchable } from './Touchable';
import type { ToneName } from '../theme/themes';
import { sizes, spacing } from '../theme/tokens';

export type LabeledAction = { label: string; onPress: () => void };

type Props = LabeledAction & { tone?: ToneName; isUnderlined?: boolean };

/** A link-like action beside a heading. Its touch target is taller than the line that it takes. */
export function TextButton({ label, onPress, tone = 'primary', isUnderlined }: Props): ReactNode {
  return (
    <Touchable onPress={() => onPress()} style={styles.button}>
      <AppText variant="label" tone={tone} align="right" style={isUnderlined && styles.underlined}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    marginVertical: -spacing.md,
    justifyContent: 'center',
  },
  underlined: { textDecorationLine: 'underline' },
});
