import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { RowAction } from './useRowCommands';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';

type Props = { action: RowAction; onPress: () => void };

export function SwipeAction({ action: { icon, label, fill }, onPress }: Props): ReactNode {
  const backgroundColor = useTheme().colors[fill];
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.action, { backgroundColor }]}
    >
      <Icon name={icon} size={22} color="onFill" />
      <AppText variant="tag" color="onFill" maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});
