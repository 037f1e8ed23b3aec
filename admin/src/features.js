import { hasAnyRole } from '@kapualj/domain/staff-roles';
import { accountsFeature } from './accounts/index.jsx';
import { doorFeature } from './door/index.jsx';
import { eventsFeature } from './events/index.jsx';
import { newsFeature } from './news/index.jsx';
import { ordersFeature } from './orders/index.jsx';
import { placesFeature } from './places/index.jsx';
import { reportsFeature } from './reports/index.jsx';
import { salesFeature } from './sales/index.jsx';
import { settingsFeature } from './settings/index.jsx';
import { surveysFeature } from './surveys/index.jsx';
import { topicsFeature } from './topics/index.jsx';

/**
 * The back office's features, in menu order. A feature has `roles`, which may open it besides
 * `admin`, and any of:
 * - `menuItems`: `{label, path, icon}`
 * - `resources`: props of a react-admin `Resource`, whose `name` is its path under `/staff`
 * - `routes`: `{path, component}` for other pages
 * - `dashboardCards`, `dashboardPanels`: components for the dashboard's grid and the area below it
 * - `notices`: components shown below every page
 * - `errorMessages`: Hungarian text by API error code or schema refinement code
 */
export const features = [
  newsFeature,
  topicsFeature,
  eventsFeature,
  placesFeature,
  surveysFeature,
  doorFeature,
  ordersFeature,
  salesFeature,
  reportsFeature,
  accountsFeature,
  settingsFeature,
];

export const getAllowedFeatures = (account) =>
  features.filter(({ roles }) => hasAnyRole(account.roles, roles));
