import { randomUUID } from 'node:crypto';
import { setUpBackend } from '@kapualj/dev/testing/vitest-backend';
import {
  addCalendarDays,
  resolveLocalDateTime,
  toCalendarDate,
} from '@kapualj/domain/budapest-time';
import { describe, expect, it } from 'vitest';
import { sql } from '../database/sql.js';
import { createNotifications } from './create-notifications.js';

const backend = setUpBackend();

async function signInWithDevice({
  subject = randomUUID(),
  token = randomUUID(),
  platform = 'ios',
} = {}) {
  const resident = await backend.signInResident(subject);
  expect((await resident.put('/me/push-token', { token, platform })).status).toBe(204);
  return { ...resident, subject, token };
}

async function sendMessage(residents, fields) {
  await createNotifications(backend.database, backend.context, {
    recipients: residents.map(({ user }) => user.id),
    kind: 'news',
    title: 'Útlezárás',
    body: 'Lezárják a Hársfa utcát.',
    url: '/news/1',
    ...fields,
  });
  await backend.waitForIdleQueue();
}

const getPushMessages = ({ token }) =>
  backend.mocks.push.messages.filter((message) => message.token === token);
const getPushTitles = (device) => getPushMessages(device).map(({ title }) => title);
const getInbox = async ({ subject }) =>
  (await (await backend.signInResident(subject)).get('/me/notifications')).body;

describe('push delivery', () => {
  it('reaches each device of the recipient once, and the inbox', async () => {
    const phone = await signInWithDevice();
    const tablet = await signInWithDevice({ subject: phone.subject, platform: 'android' });
    const otherResident = await signInWithDevice();
    await sendMessage([phone], { deduplicationKey: 'news:1' });
    await sendMessage([phone], { deduplicationKey: 'news:1' });

    const { items } = await getInbox(phone);
    expect(items).toHaveLength(1);
    const expected = { title: 'Útlezárás', data: { url: '/news/1', notificationId: items[0].id } };
    expect(getPushMessages(phone)).toMatchObject([expected]);
    expect(getPushMessages(tablet)).toMatchObject([expected]);
    expect(getPushMessages(otherResident)).toEqual([]);
  });

  it('splits a fan-out into requests that the relay accepts', async () => {
    const devices = await Promise.all(Array.from({ length: 120 }, () => signInWithDevice()));
    await sendMessage(devices, { body: '🎉'.repeat(3000) });
    expect(devices.map((device) => getPushMessages(device).length)).toEqual(Array(120).fill(1));
  });

  it('moves a token to the session that last sent it, and ends it with that session', async () => {
    const previousOwner = await signInWithDevice();
    const owner = await signInWithDevice({ token: previousOwner.token });
    await sendMessage([previousOwner], { title: 'Előző' });
    await sendMessage([owner], { title: 'Jelenlegi' });
    await backend.guest.post('/auth/logout', { refreshToken: owner.refreshToken });
    await sendMessage([owner], { title: 'Kijelentkezés után' });
    expect(getPushTitles(owner)).toEqual(['Jelenlegi']);
  });

  it('keeps a kind that is switched off in the inbox only', async () => {
    const device = await signInWithDevice();
    await device.patch('/me', { notificationPreferences: { news: false } });
    await sendMessage([device]);
    await sendMessage([device], { kind: 'report', title: 'Megoldva' });
    expect(getPushTitles(device)).toEqual(['Megoldva']);
    expect((await getInbox(device)).unreadCount).toBe(2);
  });

  it('holds news until 07:00 during quiet hours, but never a cancellation', async () => {
    const tomorrow = addCalendarDays(toCalendarDate(backend.clock.now()), 1);
    backend.clock.setTime(resolveLocalDateTime(`${tomorrow}T04:00`)[0]);
    const device = await signInWithDevice();
    await device.patch('/me', { notificationPreferences: { quietHours: true } });
    await sendMessage([device]);
    await sendMessage([device], { kind: 'event', title: 'Elmarad' });
    await backend.advanceClock(170);
    expect(getPushTitles(device)).toEqual(['Elmarad']);
    await backend.advanceClock(10);
    expect(getPushTitles(device)).toEqual(['Elmarad', 'Útlezárás']);
  });

  it('delays a message while the relay is down', async () => {
    const device = await signInWithDevice();
    backend.mocks.push.addFault({ mode: 'fail' });
    await sendMessage([device]);
    await backend.advanceClock(60);
    expect(getPushTitles(device)).toEqual([]);
    backend.mocks.push.clearFaults();
    await backend.advanceClock(10);
    expect(getPushTitles(device)).toEqual(['Útlezárás']);
  });

  it('leaves a message in the inbox only when the relay returns after three days', async () => {
    const device = await signInWithDevice();
    backend.mocks.push.addFault({ mode: 'fail', count: 1 });
    await sendMessage([device]);
    await backend.advanceClock(3 * 24 * 60);
    expect(getPushTitles(device)).toEqual([]);
    expect((await getInbox(device)).items).toHaveLength(1);
    expect(await backend.database.execute(sql`SELECT FROM push_deliveries`)).toBe(0);
  });

  it('drops a dead token, and retries only the devices that failed temporarily', async () => {
    const { errorsByToken, disabledPlatforms } = backend.mocks.push;
    const healthy = await signInWithDevice();
    const { subject } = healthy;
    const dead = await signInWithDevice({ subject });
    const failing = await signInWithDevice({ subject });
    const skipped = await signInWithDevice({ subject, platform: 'android' });
    errorsByToken.set(dead.token, 'Unregistered').set(failing.token, 'BadDeviceToken');
    disabledPlatforms.add('android');
    await sendMessage([healthy]);
    errorsByToken.clear();
    disabledPlatforms.clear();
    await backend.advanceClock(2);

    const counts = [healthy, dead, failing, skipped].map(
      (device) => getPushMessages(device).length,
    );
    expect(counts).toEqual([1, 0, 1, 1]);
    const { devices } = (await healthy.get('/me/export')).body;
    expect(devices.map(({ token }) => token).sort()).toEqual(
      [healthy.token, failing.token, skipped.token].sort(),
    );
  });
});

describe('inbox', () => {
  it('pages newest first and marks only its own messages as read', async () => {
    const [resident, otherResident] = [await signInWithDevice(), await signInWithDevice()];
    for (const title of ['Első', 'Második', 'Harmadik']) {
      backend.clock.advanceBy(1000);
      await sendMessage([resident], { title });
    }
    const firstPage = (await resident.get('/me/notifications?limit=2')).body;
    const secondPage = (await resident.get(`/me/notifications?cursor=${firstPage.nextCursor}`))
      .body;
    const titles = [...firstPage.items, ...secondPage.items].map(({ title }) => title);
    expect(titles).toEqual(['Harmadik', 'Második', 'Első']);

    const [first, second] = firstPage.items;
    await otherResident.post('/me/notifications/read', { ids: [first.id] });
    await resident.post('/me/notifications/read', { ids: [second.id] });
    expect((await getInbox(resident)).items.map(({ isRead }) => isRead)).toEqual([
      false,
      true,
      false,
    ]);
    await resident.post('/me/notifications/read', {});
    expect((await getInbox(resident)).unreadCount).toBe(0);
  });

  it('deletes messages after 180 days', async () => {
    const resident = await signInWithDevice();
    await sendMessage([resident]);
    await backend.advanceClock(179 * 24 * 60);
    expect((await getInbox(resident)).items).toHaveLength(1);
    await backend.advanceClock(2 * 24 * 60);
    expect((await getInbox(resident)).items).toEqual([]);
  });
});
