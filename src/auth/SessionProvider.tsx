import { useEffect, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';

import { SessionContext } from './SessionContext';
import { restoreSession, type ActiveSession } from './sessionManager';
import { useServices } from '../services/ServicesContext';

type Props = { children: ReactNode };

/** Provides the store of the current session, and remounts its children when the session changes. */
export function SessionProvider({ children }: Props): ReactNode {
  const services = useServices();
  const [activeSession, setActiveSession] = useState<ActiveSession>();

  useEffect(() => {
    void restoreSession(services, setActiveSession);
  }, [services]);

  if (!activeSession) return null;
  return (
    <SessionContext value={activeSession}>
      <Provider key={activeSession.key} store={activeSession.store}>
        {children}
      </Provider>
    </SessionContext>
  );
}
