import { createStaffHeaders } from '@kapualj/dev/staff-headers';
import { createTicketType, postTestEvent } from '@kapualj/dev/testing/events';
import { getSuccessBody } from '@kapualj/dev/testing/http-client';
import { createTestPhoto, fileReport } from '@kapualj/dev/testing/reports';
import { getUserHeaders, insertUsers } from '../../bench/data/users.js';
import { runBuyer } from './buyers.js';
import { PROCESS_ROLES, startCluster } from './cluster.js';
import { countOutcomes, findViolations } from './invariants.js';
import { addPaymentFaults, configurePaymentMock } from './payment-faults.js';
import { createRandom } from './random.js';
import { waitForRecovery } from './recovery.js';
import { createClientFactory } from './retrying-client.js';

const BUYERS_PER_REPORT = 20;
// One buyer in this many also buys for a second event, which is cancelled during the run.
const BUYERS_PER_SECOND_PURCHASE = 5;

async function prepareRun(cluster, { seed, buyerCount, seatCount }) {
  const clients = createClientFactory(await cluster.waitForProcesses());
  await insertUsers(cluster.database, buyerCount);
  const clerk = clients.createClient((await createStaffHeaders(cluster, ['admin'])).headers);
  // The types offer more seats than the event has, so both kinds of capacity take effect.
  const ticketTypes = [
    createTicketType({ capacity: Math.round(seatCount * 0.8) }),
    createTicketType({ name: 'Diák', priceHuf: 1990, capacity: Math.round(seatCount * 0.3) }),
  ];
  const createEvent = () => postTestEvent(clerk, { capacity: seatCount, ticketTypes });
  configurePaymentMock(cluster.paymentMock, createRandom(seed, 'callbacks'));
  return {
    seed,
    clients,
    clerk,
    database: cluster.database,
    event: await createEvent(),
    cancelledEvent: await createEvent(),
    photo: await createTestPhoto(),
    acknowledgedOrderIds: [],
    acknowledgedReportIds: [],
  };
}

function runResident(run, number) {
  const client = run.clients.createClient(getUserHeaders(number));
  const buyTickets = (event, streamName) =>
    runBuyer({ ...run, client, event, random: createRandom(run.seed, `${streamName} ${number}`) });
  return Promise.all([
    buyTickets(run.event, 'buyer'),
    number % BUYERS_PER_SECOND_PURCHASE === 0 && buyTickets(run.cancelledEvent, 'second purchase'),
    number % BUYERS_PER_REPORT === 0 &&
      fileReport(client, { photos: [run.photo] }).then(({ id }) =>
        run.acknowledgedReportIds.push(id),
      ),
  ]);
}

/**
 * Half of the residents arrive in equal waves and the rest in the last one. Each wave has one killed
 * process and one cut of all database connections, each after a seeded number of responses.
 */
async function runWaves(cluster, run, { buyerCount, waveCount }) {
  const random = createRandom(run.seed, 'faults');
  const waveSize = Math.floor(buyerCount / 2 / (waveCount - 1));
  const waves = [];
  for (let waveIndex = 0; waveIndex < waveCount; waveIndex += 1) {
    addPaymentFaults(cluster.paymentMock, random);
    const startedCount = waveIndex * waveSize;
    const length = waveIndex === waveCount - 1 ? buyerCount - startedCount : waveSize;
    const wave = Promise.allSettled(
      Array.from({ length }, (item, index) => runResident(run, startedCount + index + 1)),
    );
    waves.push(wave);
    const runDuringWave = (action) =>
      Promise.race([run.clients.waitForResponses(random.drawInteger(1, waveSize * 2)), wave]).then(
        action,
      );
    await Promise.all([
      runDuringWave(() => cluster.killProcess((run.seed + waveIndex) % PROCESS_ROLES.length)),
      runDuringWave(cluster.cutConnections),
      waveIndex === Math.floor(waveCount / 2) &&
        runDuringWave(() =>
          getSuccessBody(run.clerk.post(`/staff/events/${run.cancelledEvent.id}/cancel`)),
        ),
    ]);
  }
  const outcomes = (await Promise.all(waves)).flat();
  return outcomes.filter(({ reason }) => reason).map(({ reason }) => reason.stack);
}

/**
 * Runs `{seed, buyerCount, seatCount, waveCount}` and resolves to `{violations, counts}`. The seed
 * fixes each buyer's behaviour and the fault schedule; the interleaving is the machine's.
 */
export async function runFaultScenario(options) {
  const cluster = await startCluster();
  try {
    const run = await prepareRun(cluster, options);
    const residentErrors = await runWaves(cluster, run, options);
    await waitForRecovery(cluster, run.clerk);
    const ledgerEntries = cluster.paymentMock.listPayments();
    return {
      violations: [
        ...cluster.crashes,
        ...residentErrors,
        ...run.clients.serverErrors.map((request) => `internal server error: ${request}`),
        ...(await findViolations(cluster.database, { ...run, ledgerEntries })),
      ],
      counts: { ...run.clients.counts, ...(await countOutcomes(cluster.database)) },
    };
  } catch (error) {
    return { violations: [...cluster.crashes, error.stack], counts: {} };
  } finally {
    await cluster.stop();
  }
}
