import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type Glyph } from './Icon';
import type { ToneName } from '../theme/themes';
import { radii, spacing } from '../theme/tokens';
import { useToneBackgrounds } from '../theme/useToneBackgrounds';

type Props = { label: string; tone: ToneName; icon?: Glyph };

export function Tag({ label, tone, icon }: Props): ReactNode {
  const backgrounds = useToneBackgrounds();
  return (
    <View style={[styles.tag, backgrounds[tone]]}>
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
