import { registerProfileRoutes } from './routes.js';

export const profileFeature = { routes: [registerProfileRoutes] };
