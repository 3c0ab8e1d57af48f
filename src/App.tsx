import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { AppProviders } from './AppProviders';
import { ErrorBoundary } from './components/ErrorBoundary';
import { AppNavigation } from './navigation/AppNavigation';
import type { Services } from './services/types';

type Props = { services: Services };

// The splash screen stays until the stored session has loaded and the first screen is ready.
void preventAutoHideAsync();

export function App({ services }: Props): ReactNode {
  return (
    <AppProviders services={services}>
      <ErrorBoundary>
        <AppNavigation />
      </ErrorBoundary>
    </AppProviders>
  );
}
