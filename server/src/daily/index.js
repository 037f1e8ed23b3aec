import { refreshDailyInfo } from './refresh-daily-info.js';
import { registerDailyRoutes } from './routes.js';

export const dailyFeature = {
  routes: [registerDailyRoutes],
  tasks: [{ name: 'refresh_daily_info', cron: '* * * * *', run: refreshDailyInfo }],
};
