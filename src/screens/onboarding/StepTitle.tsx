import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { spacing } from '../../theme/tokens';

type Props = { title: string; subtitle?: string };

export function StepTitle({ title, subtitle }: Props): ReactNode {
  return (
    <View style={styles.titles}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {subtitle ? <AppText color="secondary">{subtitle}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  titles: { gap: spacing.xs, paddingTop: spacing.xs },
});
