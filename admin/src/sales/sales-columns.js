import { formatNumber, formatPriceHuf } from '@kapualj/domain/format';

export const SALES_COLUMNS = [
  {
    label: 'Eladott jegy',
    isSecondary: true,
    render: ({ ticketCount }) => formatNumber(ticketCount),
  },
  {
    label: 'Belépett',
    isSecondary: true,
    render: ({ admittedCount }) => formatNumber(admittedCount),
  },
  { label: 'Befizetés', isSecondary: true, render: ({ chargedHuf }) => formatPriceHuf(chargedHuf) },
  {
    label: 'Visszatérítés',
    isSecondary: true,
    render: ({ refundedHuf }) => formatPriceHuf(refundedHuf),
  },
  { label: 'Egyenleg', render: ({ netHuf }) => formatPriceHuf(netHuf) },
].map((column) => ({ ...column, align: 'right' }));
