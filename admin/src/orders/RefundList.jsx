import { Button } from '@mui/material';
import { useListContext } from 'react-admin';
import { sendStaffRequest } from '../api/request.js';
import { useStaffAction } from '../api/useStaffAction.js';
import { ResourceList } from '../ui/ResourceList.jsx';
import { BUYER_COLUMN, REFUND_COLUMNS, REFUND_POLL_INTERVAL_MS } from './order-columns.jsx';
import { REFUND_STATUS_CHIPS, createStatusTabs } from './statuses.js';

const hasPendingRefund = ({ data }) => data.some(({ status }) => status === 'pending');

function RetryAllButton() {
  const { data = [] } = useListContext();
  const retry = useStaffAction(() => sendStaffRequest('/refunds/retry', { method: 'POST' }), {
    successMessage: 'A sikertelen visszatérítéseket újraindítottuk.',
  });
  if (data.filter(({ status }) => status === 'failed').length < 2) return null;
  return (
    <Button variant="contained" loading={retry.isPending} onClick={() => retry.mutate()}>
      Minden sikertelen újrapróbálása
    </Button>
  );
}

export function RefundList() {
  return (
    <ResourceList
      eyebrow="Jegypénztár"
      title="Kártyás visszatérítések"
      actions={<RetryAllButton />}
      tabs={createStatusTabs(REFUND_STATUS_CHIPS)}
      emptyText="Nincs ilyen visszatérítés."
      columns={[BUYER_COLUMN, ...REFUND_COLUMNS]}
      getPath={({ orderId }) => `/orders/${orderId}`}
      refetchInterval={({ state }) =>
        state.data?.pages.some(hasPendingRefund) && REFUND_POLL_INTERVAL_MS
      }
    />
  );
}
