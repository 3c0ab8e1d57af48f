import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import type { Glyph } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import type { LabeledAction } from '../../components/TextButton';
import { spacing } from '../../theme/tokens';

type Props = {
  title: string;
  subtitle?: string;
  /** An icon button at the end of the heading. */
  action: LabeledAction & { icon: Glyph };
};

export function CardHeading({ title, subtitle, action }: Props): ReactNode {
  return (
    <View style={styles.heading}>
      <View style={styles.texts}>
        <AppText role="heading" variant="section">
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="muted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <IconButton {...action} color="muted" style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1 },
  button: { margin: -10 },
});
