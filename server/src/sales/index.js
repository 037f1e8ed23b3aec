import { registerSalesStaffRoutes } from './staff-routes.js';

export const salesFeature = { staffRoutes: [registerSalesStaffRoutes] };
