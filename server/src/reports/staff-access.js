/** No cached response holds a report, so these routes invalidate nothing. */
export const STAFF_ROUTE_CONFIG = { roles: ['report_handler'], invalidates: [] };
