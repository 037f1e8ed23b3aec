import { MIN_PRICE_HUF } from '@kapualj/domain/events';
import { formatPriceHuf } from '@kapualj/domain/format';
import EventIcon from '@mui/icons-material/EventRounded';
import { loadLazily } from '../ui/load-lazily.js';
import { DraftEventsCard } from './DraftEventsCard.jsx';

const EventForm = loadLazily(() => import('./EventForm.jsx'), 'EventForm');

export const eventsFeature = {
  roles: ['editor', 'box_office'],
  menuItems: [{ label: 'Események', path: '/events', icon: EventIcon }],
  resources: [
    {
      name: 'events',
      list: loadLazily(() => import('./EventList.jsx'), 'EventList'),
      create: EventForm,
      edit: EventForm,
    },
  ],
  dashboardCards: [DraftEventsCard],
  errorMessages: {
    price_below_minimum: `Az ár 0 Ft vagy legalább ${formatPriceHuf(MIN_PRICE_HUF)} lehet.`,
    capacity_below_sold: 'A férőhely nem lehet kevesebb az eladott és lefoglalt jegyek számánál.',
    ticket_type_has_orders:
      'Nem törölhető az a jegytípus, amelyből már rendeltek. Az árusítását a darabszám csökkentésével állíthatja le.',
    event_has_orders:
      'Erre az eseményre már van rendelés, ezért nem törölhető, és piszkozat sem lehet. Ha elmarad, le kell mondani.',
    event_cancelled: 'A lemondott esemény már nem módosítható.',
  },
};
