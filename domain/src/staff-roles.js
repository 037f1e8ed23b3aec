export const STAFF_ROLES = ['admin', 'editor', 'report_handler', 'box_office', 'check_in'];

/** Whether an account with `accountRoles` may do what `allowedRoles` may. An admin always may. */
export const hasAnyRole = (accountRoles, allowedRoles) =>
  accountRoles.some((role) => role === 'admin' || allowedRoles.includes(role));
