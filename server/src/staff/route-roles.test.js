import { randomUUID } from 'node:crypto';
import { setUpBackend } from '@kapualj/dev/testing/vitest-backend';
import { STAFF_ROLES } from '@kapualj/domain/staff-roles';
import { expect, test } from 'vitest';

const backend = setUpBackend();

// Who may call a route besides an admin. The first matching pattern decides.
const EXPECTED_ROLES = [
  [/ \/staff\/session$/, ['editor', 'report_handler', 'box_office', 'check_in']],
  [/ \/staff\/(accounts|audit-entries|settings|system-status)(\/|$)/, []],
  [/ \/staff\/events\/:id\/(cancel|cancellation)$/, ['box_office']],
  [/^(GET|HEAD) \/staff\/(events|events\/:id|event-categories)$/, ['editor', 'box_office']],
  [/ \/staff\/(news|topics|events|places|surveys|images)(\/|$)/, ['editor']],
  [/ \/staff\/(reports|report-replies|report-assignees)(\/|$)/, ['report_handler']],
  [/ \/staff\/(orders|refunds|sales)(\/|$)/, ['box_office']],
  [/ \/staff\/(door|check-ins)(\/|$)/, ['box_office', 'check_in']],
];

const listStaffRoutes = () =>
  backend.app.routeTable
    .filter(({ url }) => url.startsWith('/staff'))
    .map(({ method, url }) => ({ method, url, name: `${method} ${url}` }));

/** The names of the staff routes that answer `client` with `status`. */
async function findRoutesWithStatus(client, status) {
  const names = [];
  for (const { method, url, name } of listStaffRoutes()) {
    // Signing out would end the session that the remaining routes need.
    const isSignOut = client.account && name === 'DELETE /staff/session';
    const caller = isSignOut ? await backend.signInStaff(...client.account.roles) : client;
    const response = await caller.sendRequest(method, url.replaceAll(/:\w+/g, randomUUID()));
    if (client.account) expect(response.status, name).not.toBe(401);
    if (response.status === status) names.push(name);
  }
  return names;
}

test('every staff route has expected roles', () => {
  const names = listStaffRoutes().map(({ name }) => name);
  expect(names).toContain('POST /staff/check-ins');
  expect(names.filter((name) => !EXPECTED_ROLES.some(([pattern]) => pattern.test(name)))).toEqual(
    [],
  );
});

test('every staff route returns 401 to a guest and to a resident', async () => {
  const names = listStaffRoutes().map(({ name }) => name);
  expect(await findRoutesWithStatus(backend.guest, 401)).toEqual(names);
  expect(await findRoutesWithStatus(await backend.signInResident(), 401)).toEqual(names);
});

test.each(STAFF_ROLES)('returns 403 to %s on exactly the routes of other roles', async (role) => {
  const isAllowed = (name) =>
    role === 'admin' || EXPECTED_ROLES.find(([pattern]) => pattern.test(name))[1].includes(role);
  const expectedNames = listStaffRoutes()
    .map(({ name }) => name)
    .filter((name) => !isAllowed(name));
  expect(await findRoutesWithStatus(await backend.signInStaff(role), 403)).toEqual(expectedNames);
});
