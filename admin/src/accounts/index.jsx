import GroupIcon from '@mui/icons-material/GroupRounded';
import HistoryIcon from '@mui/icons-material/HistoryRounded';
import { loadLazily } from '../ui/load-lazily.js';

const AccountForm = loadLazily(() => import('./AccountForm.jsx'), 'AccountForm');

export const accountsFeature = {
  roles: ['admin'],
  menuItems: [
    { label: 'Munkatársak', path: '/accounts', icon: GroupIcon },
    { label: 'Napló', path: '/audit-entries', icon: HistoryIcon },
  ],
  resources: [
    {
      name: 'accounts',
      list: loadLazily(() => import('./AccountList.jsx'), 'AccountList'),
      create: AccountForm,
      edit: AccountForm,
    },
    { name: 'audit-entries', list: loadLazily(() => import('./AuditLog.jsx'), 'AuditLog') },
  ],
  errorMessages: {
    email_taken: 'Ezzel az e-mail-címmel már van fiók.',
    role_required: 'Válasszon legalább egy szerepkört.',
    last_admin:
      'Ő az egyetlen adminisztrátor, aki be tud lépni. Előbb adjon adminisztrátori szerepkört valaki másnak is.',
  },
};
