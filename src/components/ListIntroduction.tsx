import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon, type Glyph } from './Icon';
import { TintedCard } from './TintedCard';
import { spacing } from '../theme/tokens';

type Props = { icon: Glyph; message: string };

/** A card above a list, which says what being listed means. */
export function ListIntroduction({ icon, message }: Props): ReactNode {
  return (
    <TintedCard tone="primary" style={styles.card}>
      <Icon name={icon} size={28} tone="primary" />
      <AppText variant="caption" color="secondary" style={styles.message}>
        {message}
      </AppText>
    </TintedCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  message: { flex: 1 },
});
