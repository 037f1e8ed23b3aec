import {
  TIME_ZONE,
  addCalendarDays,
  getDayEnd,
  getDayStart,
  toCalendarDate,
} from '@kapualj/domain/budapest-time';
import { sql } from '../database/sql.js';
import {
  EVENT_SUMMARY_COLUMNS,
  buildStaffSelection,
  queryEventPage,
} from '../events/event-store.js';
import { assertFound } from '../http/api-error.js';
import { TICKET_COUNT_COLUMNS } from '../tickets/ticket-store.js';

/** Selects the payments or refunds that were completed on the Budapest days `from` to `to`. */
export const buildCompletionCondition = ({ from, to }) =>
  sql`completed_at >= ${getDayStart(from)} AND completed_at < ${getDayEnd(to)}`;

const EVENT_SALES_COLUMNS = sql`${EVENT_SUMMARY_COLUMNS}, ${TICKET_COUNT_COLUMNS},
  (SELECT coalesce(sum(amount_huf), 0) FROM payments
    WHERE event_id = events.id AND status = 'succeeded') AS charged_huf,
  (SELECT coalesce(sum(amount_huf), 0) FROM refunds
    WHERE event_id = events.id AND status = 'succeeded') AS refunded_huf,
  (SELECT coalesce(json_agg(json_build_object('id', id, 'name', name, 'capacity', capacity,
      'ticketCount', coalesce(ticket_count, 0), 'revenueHuf', coalesce(revenue_huf, 0))
      ORDER BY sort_index), '[]')
    FROM ticket_types LEFT JOIN (
      SELECT ticket_type_id AS id, count(*) AS ticket_count, sum(price_huf) AS revenue_huf
      FROM tickets WHERE event_id = events.id AND status <> 'void' GROUP BY ticket_type_id
    ) AS totals USING (id)
    WHERE event_id = events.id) AS ticket_types`;

const addNetAmount = (row) => ({ ...row, netHuf: row.chargedHuf - row.refundedHuf });

/** Leaves out drafts and free-entry events. */
export async function listEventSales(context, query) {
  const selection = buildStaffSelection(context, query);
  selection.conditions.push(
    sql`NOT is_draft AND EXISTS (SELECT FROM ticket_types WHERE event_id = events.id)`,
  );
  const page = await queryEventPage(context, EVENT_SALES_COLUMNS, selection);
  return { ...page, items: page.items.map(addNetAmount) };
}

export async function getEventSales({ database }, id) {
  const row = await database.queryRow(
    sql`SELECT ${EVENT_SALES_COLUMNS} FROM events WHERE id = ${id}`,
  );
  return addNetAmount(assertFound(row, 'event'));
}

/** One item per Budapest day, earliest first, including the days without sales. */
export async function listDailySales({ database, clock }, { dayCount }) {
  const to = toCalendarDate(clock.now());
  const from = addCalendarDays(to, 1 - dayCount);
  const selectDailyTotals = (table) => sql`(
    SELECT (completed_at AT TIME ZONE ${TIME_ZONE})::date AS date, count(*), sum(amount_huf)
    FROM ${table} WHERE ${buildCompletionCondition({ from, to })} GROUP BY 1)`;
  const rows = await database.queryRows(sql`
    SELECT date, coalesce(charged.count, 0) AS payment_count,
      coalesce(charged.sum, 0) AS charged_huf, coalesce(refunded.sum, 0) AS refunded_huf
    FROM (SELECT ${from}::date + generate_series(0, ${dayCount - 1}::integer) AS date) AS days
    LEFT JOIN ${selectDailyTotals(sql`payments`)} AS charged USING (date)
    LEFT JOIN ${selectDailyTotals(sql`refunds`)} AS refunded USING (date)
    ORDER BY date`);
  return { items: rows.map(addNetAmount), nextCursor: null };
}
