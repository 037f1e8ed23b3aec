import { hasAnyRole } from '@kapualj/domain/staff-roles';
import { findSession } from '../sessions/session-store.js';
import { assertSameSiteRequest, findStaffAccount } from '../staff/staff-sessions.js';
import { ApiError } from './api-error.js';

const ACCESS_LEVELS = ['public', 'optional', 'resident'];

/** Stops the start-up for a route that does not say who may call it. */
export function assertAccessDeclared({ method, url, config }) {
  if (method === 'OPTIONS' || config?.roles || ACCESS_LEVELS.includes(config?.access)) return;
  throw new Error(`${method} ${url} must declare config.access or config.roles`);
}

/** Sets `request.session` (`{id, userId}`) or `request.staff` (`{id, email, displayName, roles}`). */
export async function identifyCaller(context, request) {
  const { access, roles } = request.routeOptions.config;
  if (roles) {
    request.staff = await findStaffAccount(context, request);
  } else if (access === 'resident' || access === 'optional') {
    const accessToken = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    if (accessToken) request.session = await findSession(context, accessToken);
  }
}

export async function authorizeCaller(request) {
  const { access, roles } = request.routeOptions.config;
  if (roles) {
    if (!request.staff) throw new ApiError(401, 'unauthorized', 'A staff session is required');
    assertSameSiteRequest(request);
    if (!hasAnyRole(request.staff.roles, roles)) {
      throw new ApiError(403, 'forbidden', `One of these roles is required: ${roles.join(', ')}`);
    }
  }
  // An expired token on an optional route is refused too, so that the app refreshes it.
  const needsSession =
    access === 'resident' || (access === 'optional' && request.headers.authorization);
  if (needsSession && !request.session) {
    throw new ApiError(401, 'unauthorized', 'A valid bearer access token is required');
  }
}
