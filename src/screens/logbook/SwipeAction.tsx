import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RectButton } from 'react-native-gesture-handler';

import type { RowAction } from './useRowCommands';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useTheme } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';

type Props = { action: RowAction; onPress: () => void };

/** A RectButton, because a Pressable can lose its touch to the surrounding pan gesture. */
export function SwipeAction({ action: { icon, label, fill }, onPress }: Props): ReactNode {
  const backgroundColor = useTheme().colors[fill];
  return (
    <RectButton
      accessible
      accessibilityRole="button"
      accessibilityLabel={label}
      onPress={() => onPress()}
      style={[styles.action, { backgroundColor }]}
    >
      <Icon name={icon} size={22} color="onFill" />
      <AppText variant="tag" color="onFill" maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </RectButton>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});
