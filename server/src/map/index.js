import { registerMapRoutes } from './routes.js';

export const mapFeature = { routes: [registerMapRoutes] };
