import SalesIcon from '@mui/icons-material/BarChartRounded';
import { loadLazily } from '../ui/load-lazily.js';

export const salesFeature = {
  roles: ['box_office'],
  menuItems: [{ label: 'Bevételek', path: '/sales', icon: SalesIcon }],
  routes: [
    { path: '/sales', component: loadLazily(() => import('./SalesPage.jsx'), 'SalesPage') },
    {
      path: '/sales/:id',
      component: loadLazily(() => import('./EventSalesPage.jsx'), 'EventSalesPage'),
    },
  ],
  dashboardPanels: [loadLazily(() => import('./SalesChart.jsx'), 'SalesChart')],
};
