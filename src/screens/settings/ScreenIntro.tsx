import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { spacing } from '../../theme/tokens';

type Props = { image: ReactNode; title: string; description: string };

export function ScreenIntro({ image, title, description }: Props): ReactNode {
  return (
    <View style={styles.intro}>
      {image}
      <AppText role="heading" variant="heading" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color="secondary" align="center">
        {description}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xs },
  title: { marginTop: spacing.sm },
});
