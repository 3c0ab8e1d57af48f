import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { ProfileButton } from './ProfileButton';
import { spacing } from '../theme/tokens';

type Props = { title: string; overline?: string; actions?: ReactNode };

export function TabHeader({ title, overline, actions }: Props): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        {overline ? (
          <AppText variant="caption" color="muted">
            {overline}
          </AppText>
        ) : null}
        <AppText role="heading" variant="title" numberOfLines={1} maxFontSizeMultiplier={1.1}>
          {title}
        </AppText>
      </View>
      {actions}
      <ProfileButton />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  titles: { flex: 1 },
});
