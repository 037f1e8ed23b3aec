import SettingsIcon from '@mui/icons-material/SettingsRounded';
import { loadLazily } from '../ui/load-lazily.js';
import { SystemStatusCard } from './SystemStatusCard.jsx';

export const settingsFeature = {
  roles: ['admin'],
  menuItems: [{ label: 'Beállítások', path: '/settings', icon: SettingsIcon }],
  routes: [
    {
      path: '/settings',
      component: loadLazily(() => import('./SettingsPage.jsx'), 'SettingsPage'),
    },
  ],
  dashboardCards: [SystemStatusCard],
  errorMessages: { invalid_version: 'Három, ponttal elválasztott számot írjon be, például 1.2.0.' },
};
