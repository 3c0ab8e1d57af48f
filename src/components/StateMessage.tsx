import type { FC, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SvgProps } from 'react-native-svg';

import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './IconTile';
import type { LabeledAction } from './TextButton';
import { spacing } from '../theme/tokens';

type Props = {
  illustration: FC<SvgProps>;
  title: string;
  message?: string;
  action?: LabeledAction;
};

/** An empty, no-results or error state. */
export function StateMessage({
  illustration: Illustration,
  title,
  message,
  action,
}: Props): ReactNode {
  return (
    <View style={styles.container}>
      <IconTile tone="primary" size={104} isRound>
        <Illustration width={56} height={56} />
      </IconTile>
      <View style={styles.texts}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        {message ? (
          <AppText color="secondary" align="center">
            {message}
          </AppText>
        ) : null}
      </View>
      {action && <Button {...action} style={styles.button} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.lg, padding: spacing.xl },
  texts: { alignSelf: 'stretch', gap: spacing.sm },
  button: { paddingHorizontal: spacing.xl },
});
