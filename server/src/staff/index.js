import { registerBackOfficeRoutes } from './back-office-routes.js';

export const staffFeature = { routes: [registerBackOfficeRoutes] };
