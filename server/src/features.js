import { checkInFeature } from './check-in/index.js';
import { configFeature } from './config/index.js';
import { dailyFeature } from './daily/index.js';
import { eventsFeature } from './events/index.js';
import { imagesFeature } from './images/index.js';
import { mapFeature } from './map/index.js';
import { newsFeature } from './news/index.js';
import { notificationsFeature } from './notifications/index.js';
import { operationsFeature } from './operations/index.js';
import { ordersFeature } from './orders/index.js';
import { paymentsFeature } from './payments/index.js';
import { placesFeature } from './places/index.js';
import { profileFeature } from './profile/index.js';
import { publicPagesFeature } from './public-pages/index.js';
import { refundsFeature } from './refunds/index.js';
import { reportsFeature } from './reports/index.js';
import { salesFeature } from './sales/index.js';
import { sessionsFeature } from './sessions/index.js';
import { staffFeature } from './staff/index.js';
import { surveysFeature } from './surveys/index.js';
import { ticketsFeature } from './tickets/index.js';
import { transportFeature } from './transport/index.js';

/**
 * A feature is an object with any of:
 * - `routes`, `staffRoutes`: arrays of `(app, context) => void`; the latter go under `/staff`
 * - `tasks`: jobs and sweeps, as `getTasks` describes them
 * - `exportUserData(context, userId)`: the feature's members of `GET /me/export`
 * - `deleteUserData(transaction, context, userId)`: runs before the user's row is deleted
 */
export const features = [
  checkInFeature,
  configFeature,
  dailyFeature,
  eventsFeature,
  imagesFeature,
  mapFeature,
  newsFeature,
  notificationsFeature,
  operationsFeature,
  ordersFeature,
  paymentsFeature,
  placesFeature,
  profileFeature,
  publicPagesFeature,
  refundsFeature,
  reportsFeature,
  salesFeature,
  sessionsFeature,
  staffFeature,
  surveysFeature,
  ticketsFeature,
  transportFeature,
];
