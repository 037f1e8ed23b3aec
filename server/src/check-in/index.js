import { registerCheckInRoutes, registerDoorRoutes } from './staff-routes.js';

export const checkInFeature = { staffRoutes: [registerDoorRoutes, registerCheckInRoutes] };
