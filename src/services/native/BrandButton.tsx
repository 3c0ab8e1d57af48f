import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { radii, sizes, spacing } from '../../theme/tokens';
import type { SignInButtonProps } from '../types';

type Props = SignInButtonProps & {
  label: string;
  logo: ReactNode;
  colors: { color: string; backgroundColor: string; borderColor: string };
};

/** A sign-in button in the colors that its provider prescribes. */
export function BrandButton({ label, logo, colors, onPress }: Props): ReactNode {
  const { color, ...surface } = colors;
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.button, surface]}>
      {logo}
      <AppText variant="bodyStrong" align="center" style={[styles.label, { color }]}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
