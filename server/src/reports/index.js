import { registerReplyRoutes } from './reply-routes.js';
import { deleteExpiredPhotos } from './report-photos.js';
import { exportResidentReports } from './resident-reports.js';
import { registerReportRoutes } from './routes.js';
import { registerReportActionRoutes } from './staff-action-routes.js';
import { registerReportStaffRoutes } from './staff-routes.js';

// On account deletion, foreign keys detach the user's reports and remove what they follow.
export const reportsFeature = {
  routes: [registerReportRoutes],
  staffRoutes: [registerReportStaffRoutes, registerReportActionRoutes, registerReplyRoutes],
  tasks: [{ name: 'delete_expired_report_photos', cron: '40 2 * * *', run: deleteExpiredPhotos }],
  exportUserData: exportResidentReports,
};
