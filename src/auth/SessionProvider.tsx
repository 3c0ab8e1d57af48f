import { useEffect, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';

import { SessionContext } from './SessionContext';
import { restoreSession, type ActiveSession } from './sessionManager';
import { useServices } from '../services/ServicesContext';
import { createRetryingJob } from '../sync/retryingJob';

type Props = { children: ReactNode };

/** Provides the store of the current session, and remounts its children when the session changes. */
export function SessionProvider({ children }: Props): ReactNode {
  const services = useServices();
  const [activeSession, setActiveSession] = useState<ActiveSession>();

  useEffect(() => {
    // The splash screen stays until the storage has been read, so a failed read is retried.
    const restoreJob = createRetryingJob(async () => {
      await restoreSession(services, setActiveSession);
      return true;
    });
    restoreJob.requestRun();
    return restoreJob.stopJob;
  }, [services]);

  // Android remounts the app in the same JavaScript runtime when it recreates the activity. The
  // previous store must not keep replaying the queue beside the new one.
  useEffect(() => () => activeSession?.store.abortRequests(), [activeSession]);

  if (!activeSession) return null;
  return (
    <SessionContext value={activeSession}>
      <Provider key={activeSession.key} store={activeSession.store}>
        {children}
      </Provider>
    </SessionContext>
  );
}
