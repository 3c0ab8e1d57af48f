import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { spacing } from '../../../theme/tokens';

type Props = {
  leading: ReactNode;
  title: string;
  subtitle: string;
  value: string;
  isNegative: boolean;
  accessibilityHint?: string;
  onPress: () => void;
};

/** Unlike in ListRow, a long value wraps under the title and never narrows the texts. */
export function FigureRow({
  leading,
  title,
  subtitle,
  value,
  isNegative,
  ...touchableProps
}: Props): ReactNode {
  return (
    <Touchable {...touchableProps} style={styles.row}>
      {leading}
      <View style={styles.texts}>
        <View style={styles.heading}>
          <AppText variant="bodyStrong" style={styles.title}>
            {title}
          </AppText>
          <AppText variant="bodyStrong" tone={isNegative ? 'warning' : undefined}>
            {value}
          </AppText>
        </View>
        <AppText variant="caption" color="muted">
          {subtitle}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingLeft: spacing.lg,
  },
  texts: { flex: 1 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1 },
});
