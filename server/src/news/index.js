import { notifyFollowersTask } from './notify-followers.js';
import { registerNewsRoutes } from './routes.js';
import { registerNewsStaffRoutes } from './staff-routes.js';

export const newsFeature = {
  routes: [registerNewsRoutes],
  staffRoutes: [registerNewsStaffRoutes],
  tasks: [notifyFollowersTask],
};
