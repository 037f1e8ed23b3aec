import { announceSurveysTask } from './announce-surveys.js';
import { deleteOpenSurveyResponses, exportSurveyResponses } from './personal-data.js';
import { registerSurveyRoutes } from './routes.js';
import { registerSurveyStaffRoutes } from './staff-routes.js';

export const surveysFeature = {
  routes: [registerSurveyRoutes],
  staffRoutes: [registerSurveyStaffRoutes],
  tasks: [announceSurveysTask],
  exportUserData: exportSurveyResponses,
  deleteUserData: deleteOpenSurveyResponses,
};
