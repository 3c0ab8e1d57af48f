import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { SessionProvider } from './auth/SessionProvider';
import { AppThemeProvider } from './components/AppThemeProvider';
import { LocaleProvider } from './components/LocaleProvider';
import { ToastHost } from './components/ToastHost';
import { ServicesContext } from './services/ServicesContext';
import type { Services } from './services/types';

type Props = { services: Services; children: ReactNode };

export function AppProviders({ services, children }: Props): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <SessionProvider>
              <AppThemeProvider>
                <LocaleProvider>
                  <ToastHost>{children}</ToastHost>
                </LocaleProvider>
              </AppThemeProvider>
            </SessionProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
