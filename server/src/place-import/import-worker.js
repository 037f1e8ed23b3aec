import { ApiError } from '../http/api-error.js';
import { planImport } from './plan-import.js';
import { readRecords } from './read-records.js';

/**
 * Runs in a worker thread. Places cross the thread boundary as JSON text, which the main thread
 * passes to and from PostgreSQL unparsed. A refused file gives `{refusal}`, because an error's own
 * properties would be lost on the way.
 */
export async function planFileImport({ file, options, district, storedJson, deletedOsmIds }) {
  try {
    const source = await readRecords(file, options);
    const storedPlaces = JSON.parse(storedJson);
    const plan = planImport(source, { district, options, storedPlaces, deletedOsmIds });
    return {
      result: plan.result,
      createdJson: options.dryRun ? null : JSON.stringify(plan.rowsByAction.create),
      updatedJson: options.dryRun ? null : JSON.stringify(plan.rowsByAction.update),
    };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { refusal: [error.status, error.code, error.message, error.extensions] };
  }
}
