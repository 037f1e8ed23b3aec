import { registerHealthRoutes } from './health-routes.js';

export const operationsFeature = { routes: [registerHealthRoutes] };
