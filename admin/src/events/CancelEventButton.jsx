import { formatNumber, formatPriceHuf } from '@kapualj/domain/format';
import CancelIcon from '@mui/icons-material/EventBusyRounded';
import { Alert, Button, Stack } from '@mui/material';
import { useState } from 'react';
import { useNotify, useRefresh } from 'react-admin';
import { sendStaffRequest } from '../api/request.js';
import { useStaffQuery } from '../api/useStaffQuery.js';
import { ConfirmDialog } from '../ui/ConfirmDialog.jsx';
import { DetailList } from '../ui/DetailList.jsx';
import { QueryState } from '../ui/QueryState.jsx';
import { EVENT_COLUMN } from './event-columns.jsx';

const renderPreview = ({ orderCount, ticketCount, pendingOrderCount, refundHuf }) => (
  <DetailList
    minColumnWidth={140}
    items={[
      { label: 'Kifizetett rendelés', value: formatNumber(orderCount) },
      { label: 'Visszatérítendő összeg', value: formatPriceHuf(refundHuf) },
      { label: 'Érvénytelenné váló jegy', value: formatNumber(ticketCount) },
      { label: 'Megszűnő foglalás', value: formatNumber(pendingOrderCount) },
    ]}
  />
);

function CancelEventDialog({ event, onClose }) {
  const preview = useStaffQuery(`/events/${event.id}/cancellation`, { gcTime: 0 });
  const notify = useNotify();
  const refresh = useRefresh();

  async function cancelEvent() {
    const { refundHuf } = await sendStaffRequest(`/events/${event.id}/cancel`, { method: 'POST' });
    const refundText =
      refundHuf > 0 ? ` ${formatPriceHuf(refundHuf)} visszatérítése elindult.` : '';
    notify(`Az eseményt lemondtuk.${refundText}`, { type: 'success' });
    refresh();
  }

  return (
    <ConfirmDialog
      title="Lemondja az eseményt?"
      confirmLabel="Igen, lemondom"
      isDestructive
      isDisabled={!preview.data}
      onConfirm={cancelEvent}
      onClose={onClose}
    >
      <Stack spacing={2}>
        {EVENT_COLUMN.render(event)}
        <QueryState query={preview}>{renderPreview}</QueryState>
        <Alert severity="warning">
          A vásárlók értesítést kapnak, és visszakapják a pénzüket. A lemondás nem vonható vissza.
        </Alert>
      </Stack>
    </ConfirmDialog>
  );
}

export function CancelEventButton({ event }) {
  const [isOpen, setIsOpen] = useState(false);
  if (event.isCancelled) return null;
  return (
    <>
      <Button
        variant="outlined"
        color="error"
        startIcon={<CancelIcon />}
        onClick={() => setIsOpen(true)}
      >
        Esemény lemondása
      </Button>
      {isOpen && <CancelEventDialog event={event} onClose={() => setIsOpen(false)} />}
    </>
  );
}
