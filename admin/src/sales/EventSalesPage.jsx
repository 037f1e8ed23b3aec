import { formatPriceHuf } from '@kapualj/domain/format';
import OrderIcon from '@mui/icons-material/ReceiptLongRounded';
import { Alert, Button, Link } from '@mui/material';
import { Link as RouterLink, useParams } from 'react-router';
import { useStaffQuery } from '../api/useStaffQuery.js';
import { CancelEventButton } from '../events/CancelEventButton.jsx';
import { formatEventOccasion, renderEventStatus } from '../events/event-columns.jsx';
import { REFUND_POLL_INTERVAL_MS } from '../orders/order-columns.jsx';
import { CountMeter } from '../ui/CountMeter.jsx';
import { DetailList } from '../ui/DetailList.jsx';
import { Page } from '../ui/Page.jsx';
import { QueryState } from '../ui/QueryState.jsx';
import { Section } from '../ui/Section.jsx';
import { TableSection } from '../ui/TableSection.jsx';
import { getListPath } from '../ui/list-path.js';
import { SALES_COLUMNS } from './sales-columns.js';

const TICKET_TYPE_COLUMNS = [
  { label: 'Jegytípus', render: ({ name }) => <strong>{name}</strong> },
  {
    label: 'Eladva',
    render: ({ ticketCount, capacity }) => <CountMeter count={ticketCount} total={capacity} />,
  },
  { label: 'Bevétel', align: 'right', render: ({ revenueHuf }) => formatPriceHuf(revenueHuf) },
];

const hasOpenRefunds = (sales) => Boolean(sales?.isCancelled) && sales.netHuf > 0;

const renderSales = (sales) => (
  <>
    {hasOpenRefunds(sales) && (
      <Alert severity="warning">
        Még {formatPriceHuf(sales.netHuf)} visszatérítése van hátra. Az állásukat a{' '}
        <Link component={RouterLink} to="/refunds" color="inherit">
          Visszatérítések oldalon
        </Link>{' '}
        követheti.
      </Alert>
    )}
    <Section
      title={sales.title}
      description={formatEventOccasion(sales)}
      actions={sales.isCancelled && renderEventStatus(sales)}
    >
      <DetailList
        minColumnWidth={130}
        items={SALES_COLUMNS.map(({ label, render }) => ({ label, value: render(sales) }))}
      />
    </Section>
    <TableSection
      title="Jegytípusonként"
      columns={TICKET_TYPE_COLUMNS}
      records={sales.ticketTypes}
    />
  </>
);

export function EventSalesPage() {
  const { id } = useParams();
  const query = useStaffQuery(`/sales/events/${id}`, {
    refetchInterval: ({ state }) => hasOpenRefunds(state.data) && REFUND_POLL_INTERVAL_MS,
  });
  const actions = query.data && (
    <>
      <Button
        variant="outlined"
        startIcon={<OrderIcon />}
        component={RouterLink}
        to={getListPath('orders', { eventId: id })}
      >
        Az esemény rendelései
      </Button>
      <CancelEventButton event={query.data} />
    </>
  );
  return (
    <Page eyebrow="Jegypénztár" title="Esemény eladásai" backPath="/sales" actions={actions}>
      <QueryState query={query}>{renderSales}</QueryState>
    </Page>
  );
}
