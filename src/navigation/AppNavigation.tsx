import { createStaticNavigation, DefaultTheme } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useMemo, type ReactNode } from 'react';

import { RootStack } from './RootStack';
import { SessionEffects } from './SessionEffects';
import { navigationRef } from '../services/navigationRef';
import { useAppSelector } from '../store/hooks';
import { selectSession } from '../store/sessionSlice';
import { useTheme } from '../theme/ThemeContext';

const Navigation = createStaticNavigation(RootStack);

export function AppNavigation(): ReactNode {
  const { name, colors } = useTheme();
  const isSignedIn = useAppSelector((state) => selectSession(state) !== null);

  const navigationTheme = useMemo(
    () => ({
      dark: name === 'dark',
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.primary,
        background: colors.page,
        card: colors.card,
        text: colors.text,
        border: colors.cardBorder,
        notification: colors.error,
      },
    }),
    [name, colors],
  );

  return (
    <>
      {isSignedIn && <SessionEffects />}
      <Navigation ref={navigationRef} theme={navigationTheme} onReady={hideSplashScreen} />
    </>
  );
}
