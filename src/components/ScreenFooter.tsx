import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useBottomInset } from '../hooks/useBottomInset';
import { createThemedStyles } from '../theme/ThemeContext';
import { spacing } from '../theme/tokens';

type Props = { children: ReactNode };

/** The pinned actions of a screen that has no text input. */
export function ScreenFooter({ children }: Props): ReactNode {
  const styles = useStyles();
  const paddingBottom = useBottomInset() + spacing.md;
  return <View style={[styles.footer, { paddingBottom }]}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
}));
