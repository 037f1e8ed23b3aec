import { randomUUID } from 'node:crypto';
import { createTestEvent } from './events.js';
import { getSuccessBody } from './http-client.js';
import { buyTickets, createTestOrder, getPaymentUrl } from './orders.js';
import { createTestPhoto, fileReport, setReportStatus } from './reports.js';
import { createTestSurvey, postAnswers } from './surveys.js';

/** Takes a new resident through every feature, and returns the records that this leaves. */
export async function createResidentHistory(backend, subject = randomUUID()) {
  const resident = await backend.signInResident(subject);
  const admin = await backend.signInStaff('admin');
  const pushToken = `push-${randomUUID()}`;
  await getSuccessBody(resident.put('/me/push-token', { token: pushToken, platform: 'ios' }));
  await getSuccessBody(resident.patch('/me', { topics: ['road_closure'] }));

  const event = await createTestEvent(backend);
  const { order, tickets } = await buyTickets(resident, event, 2);
  const checkIn = { eventId: event.id, qrPayload: tickets[0].qrPayload };
  await getSuccessBody(admin.post('/staff/check-ins', checkIn));
  const { order: refundedOrder } = await buyTickets(resident, event);
  await getSuccessBody(admin.post(`/staff/orders/${refundedOrder.id}/refund`));
  const pendingOrder = await createTestOrder(resident, event);
  await getPaymentUrl(resident, pendingOrder);

  const description = `Mély kátyú, azonosítója: ${randomUUID()}`;
  const report = await fileReport(resident, { description, photos: [await createTestPhoto()] });
  await setReportStatus(admin, report, 'resolved', 'Kijavítottuk.');
  const followedReport = await fileReport(await backend.signInResident());
  await getSuccessBody(resident.put(`/reports/${followedReport.id}/follow`));

  const survey = await createTestSurvey(backend);
  const surveyAnswer = `Javaslat ${randomUUID()}`;
  await getSuccessBody(postAnswers(resident, survey, ['Kert', ['Pad'], 3, surveyAnswer]));
  await backend.waitForIdleQueue();
  return { resident, pushToken, event, order, pendingOrder, tickets, report, survey, surveyAnswer };
}
