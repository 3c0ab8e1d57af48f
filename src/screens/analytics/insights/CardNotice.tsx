import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import type { Glyph } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { spacing } from '../../../theme/tokens';

type Props = { icon: Glyph; title: string; message: string };

/** Replaces the content of a card that has nothing to show. */
export function CardNotice({ icon, title, message }: Props): ReactNode {
  return (
    <View style={styles.notice}>
      <IconTile icon={icon} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="muted">
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
