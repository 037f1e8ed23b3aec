import { registerPlaceImportRoutes } from '../place-import/staff-routes.js';
import { registerPlaceRoutes } from './routes.js';
import { registerPlaceStaffRoutes } from './staff-routes.js';

export const placesFeature = {
  routes: [registerPlaceRoutes],
  staffRoutes: [registerPlaceStaffRoutes, registerPlaceImportRoutes],
};
