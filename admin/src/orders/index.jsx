import RefundIcon from '@mui/icons-material/ReplayRounded';
import OrderIcon from '@mui/icons-material/ReceiptLongRounded';
import { loadLazily } from '../ui/load-lazily.js';
import { FailedRefundsCard } from './FailedRefundsCard.jsx';

export const ordersFeature = {
  roles: ['box_office'],
  menuItems: [
    { label: 'Rendelések', path: '/orders', icon: OrderIcon },
    { label: 'Visszatérítések', path: '/refunds', icon: RefundIcon },
  ],
  resources: [
    {
      name: 'orders',
      list: loadLazily(() => import('./OrderList.jsx'), 'OrderList'),
      edit: loadLazily(() => import('./OrderPage.jsx'), 'OrderPage'),
    },
    { name: 'refunds', list: loadLazily(() => import('./RefundList.jsx'), 'RefundList') },
  ],
  dashboardCards: [FailedRefundsCard],
  errorMessages: {
    order_not_refundable: 'Ez a rendelés nincs kifizetve, vagy már elindult a visszatérítése.',
    payment_unavailable: 'A fizetési szolgáltató most nem érhető el. Próbálja újra később.',
  },
};
