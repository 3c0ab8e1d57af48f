import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { TextButton, type LabeledAction } from './TextButton';
import { spacing } from '../theme/tokens';

type Props = {
  title: string;
  /** Muted text at the end of the heading. */
  summary?: string;
  action?: LabeledAction;
  children?: ReactNode;
};

export function Section({ title, summary, action, children }: Props): ReactNode {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <AppText role="heading" variant="section" style={styles.title}>
          {title}
        </AppText>
        {summary ? (
          <AppText variant="caption" color="muted">
            {summary}
          </AppText>
        ) : null}
        {action && <TextButton {...action} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1 },
});
