import { useEffect, useState } from 'react';
import type { AppContextValue } from '../context/AppContext';
import { createControllers } from '../controllers/createControllers';
import type { AppServices } from '../services/AppServices';

type Startup =
  | { status: 'loading' | 'failed' }
  | { status: 'ready'; context: AppContextValue };

/** Opens the storage and creates the controllers for `services`. */
export function useStartup(services: AppServices) {
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const { appInfo, MapRenderer } = services;
    const creation = createControllers(services).then(
      controllers => {
        setStartup({
          status: 'ready',
          context: { ...controllers, appInfo, MapRenderer },
        });
        return controllers;
      },
      () => setStartup({ status: 'failed' }),
    );
    return () => {
      creation.then(controllers => controllers?.dispose());
    };
  }, [services, attemptCount]);

  function retryStartup(): void {
    setStartup({ status: 'loading' });
    setAttemptCount(attemptCount + 1);
  }

  return { startup, retryStartup };
}
