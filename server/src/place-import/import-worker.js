// These run in a worker thread. Records and places cross the thread boundary as JSON text, which
// the main thread passes on unparsed.
import { ApiError } from '../http/api-error.js';
import { planImport } from './plan-import.js';
import { readRecords } from './read-records.js';

/** A refused file gives `{refusal}`, because an error's own properties would be lost in transfer. */
export async function parseImportFile({ file, options }) {
  try {
    return { sourceJson: JSON.stringify(await readRecords(file, options)) };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { refusal: [error.status, error.code, error.message, error.extensions] };
  }
}

export function planFileImport({ sourceJson, options, district, storedJson, deletedOsmIds }) {
  const storedPlaces = JSON.parse(storedJson);
  const plan = planImport(JSON.parse(sourceJson), {
    district,
    options,
    storedPlaces,
    deletedOsmIds,
  });
  return {
    result: plan.result,
    createdJson: options.dryRun ? null : JSON.stringify(plan.rowsByAction.create),
    updatedJson: options.dryRun ? null : JSON.stringify(plan.rowsByAction.update),
  };
}
