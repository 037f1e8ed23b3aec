import { limitFunction } from 'p-limit';
import { Piscina } from 'piscina';
import { getDistrictSettings } from '../config/district-settings.js';
import { ApiError } from '../http/api-error.js';
import { createLimitError } from './import-errors.js';
import { lockPlaces, readStoredPlaces, writePlannedPlaces } from './import-store.js';

// Long enough for staff to go from a preview to the import on a warm thread.
const IDLE_TIMEOUT_MS = 60_000;
// Many times what a file at the row limit takes. It frees the thread from a pathological one.
const PLAN_TIMEOUT_SECONDS = 120;
const MAX_HEAP_MEGABYTES = 768;

// Parsing a large file takes seconds, which would stall every other request on the main thread.
const threadPool = new Piscina({
  filename: new URL('./import-worker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: IDLE_TIMEOUT_MS,
  resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MEGABYTES },
});

async function runInThread(name, task) {
  const signal = AbortSignal.timeout(PLAN_TIMEOUT_SECONDS * 1000);
  const output = await threadPool.run(task, { name, signal }).catch((error) => {
    if (!signal.aborted && error.code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
    const limit = `${PLAN_TIMEOUT_SECONDS} s and ${MAX_HEAP_MEGABYTES} MB for processing`;
    throw createLimitError('file_too_complex', limit);
  });
  if (output.refusal) throw new ApiError(...output.refusal);
  return output;
}

async function runImport(context, file, options) {
  const { sourceJson } = await runInThread('parseImportFile', { file, options });
  const { database, districtMap } = context;
  const { name, number } = await getDistrictSettings(context);
  const district = { name, number, boundary: districtMap.boundary, streets: districtMap.streets };
  const createPlan = async (client) =>
    runInThread('planFileImport', {
      sourceJson,
      options,
      district,
      ...(await readStoredPlaces(client)),
    });

  async function applyImport(transaction) {
    await lockPlaces(transaction);
    const plan = await createPlan(transaction);
    await writePlannedPlaces(transaction, plan);
    return plan;
  }

  const plan = await (options.dryRun
    ? createPlan(database)
    : database.runInTransaction(applyImport));
  return plan.result;
}

/**
 * Imports `file` (`{fileName, content}`) with parsed `importOptionsSchema` options, all or nothing.
 * Imports run one at a time, so that the waiting ones hold no database connection.
 */
export const importPlaces = limitFunction(runImport, { concurrency: 1 });
