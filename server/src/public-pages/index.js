import { registerAppLinkRoutes } from './app-link-routes.js';
import { registerPublicPageRoutes } from './routes.js';

export const publicPagesFeature = { routes: [registerPublicPageRoutes, registerAppLinkRoutes] };
