import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { AppText } from './AppText';
import { Icon, type Glyph } from './Icon';
import { Touchable } from './Touchable';
import type { ColorName } from '../theme/themes';
import { sizes, spacing, textVariants } from '../theme/tokens';

type Props = AccessibilityProps & {
  title: string;
  titleColor?: ColorName;
  /** Muted text that continues the title's line. */
  titleDetail?: string | null;
  subtitle?: string;
  /** Muted text at the end of the row. */
  value?: string;
  icon?: Glyph;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. Pass null for neither. */
  trailing?: ReactNode;
  numberOfLines?: number;
  onPress?: () => void;
};

export function ListRow({
  title,
  titleColor,
  titleDetail,
  subtitle,
  value,
  icon,
  leading,
  onPress,
  trailing = onPress && <Icon name="chevron-forward" size={18} color="muted" />,
  numberOfLines,
  ...accessibilityProps
}: Props): ReactNode {
  const content = (
    <>
      {icon && <Icon name={icon} size={22} color={titleColor ?? 'primary'} />}
      {leading}
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color={titleColor} numberOfLines={numberOfLines}>
          {title}
          {titleDetail ? (
            <AppText
              variant="caption"
              color="secondary"
              style={styles.titleDetail}
            >{` · ${titleDetail}`}</AppText>
          ) : null}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="muted" numberOfLines={numberOfLines}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText variant="caption" color="secondary" align="right" style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {trailing}
    </>
  );

  return onPress ? (
    <Touchable {...accessibilityProps} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View {...accessibilityProps} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  titleDetail: { fontWeight: '400', lineHeight: textVariants.bodyStrong.lineHeight },
  value: { maxWidth: '45%' },
});
