import { registerImageRoutes } from './routes.js';
import { registerImageStaffRoutes } from './staff-routes.js';

export const imagesFeature = {
  routes: [registerImageRoutes],
  staffRoutes: [registerImageStaffRoutes],
};
