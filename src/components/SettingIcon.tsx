import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Glyph } from './Icon';
import { IconTile } from './IconTile';
import type { ToneName } from '../theme/themes';
import { spacing } from '../theme/tokens';

type Props = { icon: Glyph; tone: ToneName };

/** An IconTile that leaves a row of one line at its usual height. */
export function SettingIcon(props: Props): ReactNode {
  return (
    <View style={styles.container}>
      <IconTile {...props} size={36} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginVertical: -spacing.xs, marginLeft: -spacing.xs },
});
