import { CssBaseline } from '@mui/material';
import { AdminContext, AdminUI, CustomRoutes, Resource } from 'react-admin';
import { Route } from 'react-router';
import { dataProvider } from './api/data-provider.js';
import { queryClient } from './api/query-client.js';
import { features, getAllowedFeatures } from './features.js';
import { registerErrorMessages } from './i18n/error-messages.js';
import { i18nProvider } from './i18n/i18n-provider.js';
import { Dashboard } from './layout/Dashboard.jsx';
import { CrashPage, NotFoundPage } from './layout/ErrorPages.jsx';
import { Layout } from './layout/Layout.jsx';
import { SessionGate } from './session/SessionGate.jsx';
import { useAccount } from './session/session-store.js';
import { darkTheme, lightTheme } from './theme/theme.js';

for (const { errorMessages } of features) registerErrorMessages(errorMessages);

function BackOffice() {
  const allowedFeatures = getAllowedFeatures(useAccount());
  return (
    <AdminUI
      disableTelemetry
      layout={Layout}
      dashboard={Dashboard}
      catchAll={NotFoundPage}
      error={CrashPage}
      loginPage={false}
      authCallbackPage={false}
    >
      {allowedFeatures
        .flatMap(({ resources = [] }) => resources)
        .map((resource) => (
          <Resource key={resource.name} {...resource} />
        ))}
      <CustomRoutes>
        {allowedFeatures
          .flatMap(({ routes = [] }) => routes)
          .map(({ path, component: Component }) => (
            <Route key={path} path={path} element={<Component />} />
          ))}
      </CustomRoutes>
    </AdminUI>
  );
}

/** There is no `authProvider`: it would leave the page, and an open form, when a session expires. */
export function App() {
  return (
    <AdminContext
      dataProvider={dataProvider}
      queryClient={queryClient}
      i18nProvider={i18nProvider}
      lightTheme={lightTheme}
      darkTheme={darkTheme}
    >
      <CssBaseline enableColorScheme />
      <SessionGate>
        <BackOffice />
      </SessionGate>
    </AdminContext>
  );
}
