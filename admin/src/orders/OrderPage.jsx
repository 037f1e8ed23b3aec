import { formatDateTime, formatPriceHuf } from '@kapualj/domain/format';
import RefundIcon from '@mui/icons-material/ReplayRounded';
import { Alert } from '@mui/material';
import { useParams } from 'react-router';
import { sendStaffRequest } from '../api/request.js';
import { useStaffQuery } from '../api/useStaffQuery.js';
import { EVENT_COLUMN } from '../events/event-columns.jsx';
import { ConfirmButton } from '../ui/ConfirmButton.jsx';
import { DetailList } from '../ui/DetailList.jsx';
import { Page } from '../ui/Page.jsx';
import { QueryState } from '../ui/QueryState.jsx';
import { RecordSummary } from '../ui/RecordSummary.jsx';
import { Section } from '../ui/Section.jsx';
import { StatusChip } from '../ui/StatusChip.jsx';
import { TableSection } from '../ui/TableSection.jsx';
import {
  AMOUNT_COLUMN,
  BUYER_COLUMN,
  REFUND_COLUMNS,
  REFUND_POLL_INTERVAL_MS,
} from './order-columns.jsx';
import { PAYMENT_STATUS_CHIPS, TICKET_STATUS_CHIPS, getOrderChip } from './statuses.js';

const TICKET_COLUMNS = [
  {
    label: 'Jegykód',
    render: ({ code, ticketTypeName }) => <RecordSummary title={code} caption={ticketTypeName} />,
  },
  {
    label: 'Belépés',
    isSecondary: true,
    render: ({ usedAt }) => (usedAt ? formatDateTime(usedAt) : '–'),
  },
  { label: 'Állapot', render: ({ status }) => <StatusChip {...TICKET_STATUS_CHIPS[status]} /> },
];

const PAYMENT_COLUMNS = [
  {
    label: 'Időpont és azonosító',
    render: ({ createdAt, paymentRef }) => (
      <RecordSummary title={formatDateTime(createdAt)} caption={paymentRef} />
    ),
  },
  AMOUNT_COLUMN,
  { label: 'Állapot', render: ({ status }) => <StatusChip {...PAYMENT_STATUS_CHIPS[status]} /> },
];

const formatItem = ({ qty, name, priceHuf }) => `${qty} × ${name} (${formatPriceHuf(priceHuf)})`;

function RefundButton({ order: { id, tickets, totalHuf } }) {
  const usedCount = tickets.filter(({ status }) => status === 'used').length;
  return (
    <ConfirmButton
      label="Visszatérítés"
      icon={RefundIcon}
      title="Visszatéríti a rendelést?"
      confirmLabel={
        totalHuf > 0 ? `${formatPriceHuf(totalHuf)} visszatérítése` : 'Jegyek érvénytelenítése'
      }
      successMessage="A jegyeket érvénytelenítettük."
      isDestructive
      onConfirm={() => sendStaffRequest(`/orders/${id}/refund`, { method: 'POST' })}
    >
      A rendelés minden jegye ({tickets.length} db) érvénytelen lesz, a vásárló pedig visszakapja a
      teljes árat. Ez nem vonható vissza.
      {usedCount > 0 && (
        <Alert severity="warning" sx={{ mt: 2 }}>
          {usedCount} jeggyel már beléptek az eseményre.
        </Alert>
      )}
    </ConfirmButton>
  );
}

const renderOrder = (order) => (
  <>
    <Section title="Összegzés" actions={<StatusChip {...getOrderChip(order)} />}>
      <DetailList
        minColumnWidth={260}
        items={[
          { label: 'Vásárló', value: BUYER_COLUMN.render(order) },
          { label: 'Esemény', value: EVENT_COLUMN.render(order.event) },
          { label: 'Végösszeg', value: formatPriceHuf(order.totalHuf) },
          { label: 'Megrendelve', value: formatDateTime(order.createdAt) },
          { label: 'Tételek', value: order.items.map(formatItem).join(', ') },
          { label: 'Azonosító', value: order.id },
        ]}
      />
    </Section>
    <TableSection title="Visszatérítések" columns={REFUND_COLUMNS} records={order.refunds} />
    <TableSection title="Jegyek" columns={TICKET_COLUMNS} records={order.tickets} />
    <TableSection title="Fizetések" columns={PAYMENT_COLUMNS} records={order.payments} />
  </>
);

export function OrderPage() {
  const query = useStaffQuery(`/orders/${useParams().id}`, {
    refetchInterval: ({ state }) =>
      state.data?.refundStatus === 'pending' && REFUND_POLL_INTERVAL_MS,
  });
  return (
    <Page
      eyebrow="Jegypénztár"
      title="Rendelés adatai"
      backPath="/orders"
      actions={query.data?.isRefundable && <RefundButton order={query.data} />}
    >
      <QueryState query={query}>{renderOrder}</QueryState>
    </Page>
  );
}
