/** Each status as the props of a `StatusChip`. */
export const ORDER_STATUS_CHIPS = {
  paid: { tone: 'success', label: 'Kifizetve' },
  pending: { tone: 'warning', label: 'Fizetésre vár' },
  refunded: { tone: 'accent', label: 'Visszatérítve' },
  expired: { label: 'Lejárt' },
  failed: { label: 'Meghiúsult' },
};

export const REFUND_STATUS_CHIPS = {
  failed: { tone: 'danger', label: 'Sikertelen visszatérítés' },
  pending: { tone: 'warning', label: 'Visszatérítés alatt' },
  succeeded: ORDER_STATUS_CHIPS.refunded,
};

export const TICKET_STATUS_CHIPS = {
  valid: { tone: 'success', label: 'Érvényes' },
  used: { tone: 'accent', label: 'Felhasználva' },
  void: { tone: 'danger', label: 'Érvénytelen' },
};

export const PAYMENT_STATUS_CHIPS = {
  pending: { tone: 'warning', label: 'Folyamatban' },
  declined: { tone: 'danger', label: 'Elutasítva' },
  succeeded: { tone: 'success', label: 'Sikeres' },
  cancelled: { label: 'Megszakítva' },
  expired: { label: 'Lejárt' },
};

/** An unfinished refund says more about an order than its own status does. */
export const getOrderChip = ({ status, refundStatus }) =>
  ['pending', 'failed'].includes(refundStatus)
    ? REFUND_STATUS_CHIPS[refundStatus]
    : ORDER_STATUS_CHIPS[status];

export const createStatusTabs = (chips) => ({
  source: 'status',
  choices: [
    { name: 'Mind' },
    ...Object.entries(chips).map(([id, { label }]) => ({ id, name: label })),
  ],
});
