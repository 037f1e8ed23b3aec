/** `tickets` with each of `updates` merged in by id, or appended if it is newer than the list. */
export function mergeTickets(tickets, updates) {
  const ticketsById = new Map(tickets.map((ticket) => [ticket.id, ticket]));
  for (const update of updates)
    ticketsById.set(update.id, { ...ticketsById.get(update.id), ...update });
  return [...ticketsById.values()];
}

/** The ticket updates that queued admissions and undos stand for. A void ticket stays void. */
export function getQueuedUpdates({ event, tickets }, queue) {
  const voidIds = new Set(tickets.filter(({ status }) => status === 'void').map(({ id }) => id));
  return queue
    .filter(({ eventId, ticketId }) => eventId === event.id && !voidIds.has(ticketId))
    .map(({ ticketId: id, isUndo, scannedAt }) =>
      isUndo ? { id, status: 'valid', usedAt: null } : { id, status: 'used', usedAt: scannedAt },
    );
}

/** `manifest` as this door knows it, with the operations that it has not uploaded yet. */
export const applyQueue = (manifest, queue) => ({
  ...manifest,
  tickets: mergeTickets(manifest.tickets, getQueuedUpdates(manifest, queue)),
});

export const countAdmissions = ({ tickets }) => ({
  admittedCount: tickets.filter(({ status }) => status === 'used').length,
  ticketCount: tickets.filter(({ status }) => status !== 'void').length,
});
