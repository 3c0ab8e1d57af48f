import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type Glyph } from './Icon';
import { RowContainer, type RowContainerProps } from './RowContainer';
import type { ColorName } from '../theme/themes';
import { textVariants } from '../theme/tokens';

type Props = RowContainerProps & {
  title: string;
  titleColor?: ColorName;
  /** Muted text that continues the title's line. */
  titleDetail?: string | null;
  subtitle?: string;
  /** Muted text at the end of the row. */
  value?: string;
  icon?: Glyph;
  leading?: ReactNode;
  numberOfLines?: number;
};

export function ListRow({
  title,
  titleColor,
  titleDetail,
  subtitle,
  value,
  icon,
  leading,
  numberOfLines,
  ...containerProps
}: Props): ReactNode {
  return (
    <RowContainer {...containerProps}>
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
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
  titleDetail: { fontWeight: '400', lineHeight: textVariants.bodyStrong.lineHeight },
  value: { maxWidth: '45%' },
});
