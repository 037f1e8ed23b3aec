import { registerConfigRoutes } from './routes.js';
import { registerSettingsStaffRoutes } from './staff-routes.js';

export const configFeature = {
  routes: [registerConfigRoutes],
  staffRoutes: [registerSettingsStaffRoutes],
};
