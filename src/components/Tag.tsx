import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type Glyph } from './Icon';
import { useTheme } from '../theme/ThemeContext';
import type { ToneName } from '../theme/themes';
import { radii, spacing } from '../theme/tokens';

type Props = { label: string; tone: ToneName; icon?: Glyph };

export function Tag({ label, tone, icon }: Props): ReactNode {
  const backgroundColor = useTheme().tones[tone].background;
  return (
    <View style={[styles.tag, { backgroundColor }]}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <AppText variant="tag" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.field,
  },
  label: { flexShrink: 1 },
});
