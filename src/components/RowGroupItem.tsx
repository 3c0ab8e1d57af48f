import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/ThemeContext';
import { radii } from '../theme/tokens';

type Props = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row's share of a card, for virtualized lists. */
export function RowGroupItem({ isFirst, isLast, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>{children}</View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  item: {
    backgroundColor: colors.card,
    borderColor: colors.cardBorder,
    borderWidth: 1,
    borderBottomWidth: 0,
    overflow: 'hidden',
  },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    // Keeps the heights equal. FlashList ignores a change of 1 point, and would misplace a row.
    marginBottom: -1,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
