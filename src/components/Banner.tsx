import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type Glyph } from './Icon';
import { TextButton, type LabeledAction } from './TextButton';
import { useTheme } from '../theme/ThemeContext';
import type { ToneName } from '../theme/themes';
import { radii, spacing } from '../theme/tokens';

type Props = { message: string; tone: ToneName; icon: Glyph; action?: LabeledAction };

export function Banner({ message, tone, icon, action }: Props): ReactNode {
  const { background, foreground } = useTheme().tones[tone];
  const isError = tone === 'error';
  return (
    <View
      role={isError ? 'alert' : undefined}
      aria-live="polite"
      // The error tint is too close to the page color to stand out without a border.
      style={[
        styles.banner,
        { backgroundColor: background, borderColor: isError ? foreground : background },
      ]}
    >
      <Icon name={icon} tone={tone} />
      <AppText variant="captionStrong" tone={tone} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <View style={styles.action}>
          <TextButton {...action} tone={tone} isUnderlined />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.field,
    borderWidth: 1,
  },
  message: { flex: 1 },
  action: { maxWidth: '35%' },
});
