import { formatDateTime, formatPriceHuf } from '@kapualj/domain/format';
import { Button, Stack, Typography } from '@mui/material';
import { sendStaffRequest } from '../api/request.js';
import { useStaffAction } from '../api/useStaffAction.js';
import { RecordSummary } from '../ui/RecordSummary.jsx';
import { StatusChip } from '../ui/StatusChip.jsx';
import { REFUND_STATUS_CHIPS } from './statuses.js';

// Refunds run in the background, and usually finish within seconds.
export const REFUND_POLL_INTERVAL_MS = 3000;

const REASON_LABELS = {
  event_cancelled: 'Lemondott esemény',
  staff: 'Pénztári visszaváltás',
  late_payment: 'Későn érkezett fizetés',
  duplicate_payment: 'Kétszer fizetett rendelés',
  wrong_amount: 'Eltérő összegű fizetés',
};

const FAILURE_TEXTS = {
  insufficient_balance:
    'Nincs elég pénz a fizetési szolgáltatónál vezetett számlán. Töltse fel, majd próbálja újra.',
  refused: 'A fizetési szolgáltató elutasította.',
  unreachable: 'A fizetési szolgáltató nem volt elérhető.',
  reversed: 'A vásárló bankja visszaküldte az összeget. Lehet, hogy a kártya megszűnt.',
};

function RefundStatus({ refund: { id, status, failure } }) {
  const retry = useStaffAction(() => sendStaffRequest(`/refunds/${id}/retry`, { method: 'POST' }), {
    successMessage: 'A visszatérítést újraindítottuk.',
  });
  return (
    <Stack spacing={1} sx={{ alignItems: 'flex-start', maxWidth: 260 }}>
      <StatusChip {...REFUND_STATUS_CHIPS[status]} />
      {status === 'failed' && (
        <>
          <Typography variant="caption">{FAILURE_TEXTS[failure]}</Typography>
          <Button variant="outlined" loading={retry.isPending} onClick={() => retry.mutate()}>
            Újrapróbálás
          </Button>
        </>
      )}
    </Stack>
  );
}

export const BUYER_COLUMN = {
  label: 'Vásárló',
  render: ({ buyer }) => (
    <RecordSummary
      title={buyer ? buyer.displayName || 'Névtelen vásárló' : 'Törölt fiók'}
      caption={buyer?.email}
    />
  ),
};

export const AMOUNT_COLUMN = {
  label: 'Összeg',
  shownFrom: 'sm',
  align: 'right',
  render: ({ amountHuf }) => formatPriceHuf(amountHuf),
};

export const REFUND_COLUMNS = [
  {
    label: 'Ok',
    isSecondary: true,
    render: ({ reason, eventTitle, createdAt }) => (
      <RecordSummary
        title={REASON_LABELS[reason]}
        caption={`${eventTitle} · ${formatDateTime(createdAt)}`}
      />
    ),
  },
  AMOUNT_COLUMN,
  { label: 'Állapot', render: (refund) => <RefundStatus refund={refund} /> },
];
