import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { PrimaryGradient } from './PrimaryGradient';
import { radii, sizes } from '../theme/tokens';

type Props = { name: string; size?: number };

export function Avatar({ name, size = sizes.touchTarget - 4 }: Props): ReactNode {
  const [initial = ''] = name;
  return (
    <PrimaryGradient style={[styles.avatar, { width: size, height: size }]}>
      <AppText
        aria-hidden
        variant={size > sizes.control ? 'title' : 'bodyStrong'}
        color="onFill"
        allowFontScaling={false}
      >
        {initial.toUpperCase()}
      </AppText>
    </PrimaryGradient>
  );
}

const styles = StyleSheet.create({
  avatar: { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
});
