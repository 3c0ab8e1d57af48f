import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../theme/ThemeContext';
import { radii, sizes } from '../../theme/tokens';
import type { SignInButtonProps } from '../types';

const BUTTON_STYLES = {
  light: AppleAuthenticationButtonStyle.BLACK,
  dark: AppleAuthenticationButtonStyle.WHITE,
};

/** The system draws, labels and translates this button. */
export function AppleSignInButton({ onPress }: SignInButtonProps): ReactNode {
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={BUTTON_STYLES[useTheme().name]}
      cornerRadius={radii.card}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: '100%', height: sizes.control },
});
