import { createContext, use, useEffect, useState } from 'react';
import { useSWRConfig } from 'swr';
import { createAppServices } from '../services/app-services';

const ServicesContext = createContext(null);

/** Renders `children` once the session, the settings and the connection type are known. */
export function ServicesProvider({ platformServices, children }) {
  const { cache, mutate } = useSWRConfig();
  const [services] = useState(() => createAppServices(platformServices));
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => services.resources.attachSwr({ cache, mutate }), [services, cache, mutate]);
  useEffect(() => {
    services
      .restoreState()
      .catch(services.crashReporter.captureException)
      .then(() => setIsRestored(true));
    return services.deviceStatus.startMonitoring();
  }, [services]);

  return <ServicesContext value={services}>{isRestored ? children : null}</ServicesContext>;
}

export const useServices = () => use(ServicesContext);
