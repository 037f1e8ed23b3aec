import ScannerIcon from '@mui/icons-material/QrCodeScannerRounded';
import { loadLazily } from '../ui/load-lazily.js';
import { TodayEventsCard } from './TodayEventsCard.jsx';

export const doorFeature = {
  roles: ['check_in', 'box_office'],
  menuItems: [{ label: 'Beléptetés', path: '/door', icon: ScannerIcon }],
  routes: [
    { path: '/door', component: loadLazily(() => import('./door-pages.js'), 'DoorEventList') },
    { path: '/door/:id', component: loadLazily(() => import('./door-pages.js'), 'DoorPage') },
  ],
  dashboardCards: [TodayEventsCard],
  notices: [loadLazily(() => import('./UploadNotice.jsx'), 'UploadNotice')],
};
