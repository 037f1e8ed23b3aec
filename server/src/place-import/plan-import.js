import { BLANK_PLACE, PROPERTIES_BY_FIELD, getChangedFields } from '../places/imported-fields.js';
import { truncateText } from './cell-text.js';
import { createRecordConverter } from './convert-record.js';
import { createPlaceMatcher, getImportKey } from './place-matcher.js';

const MAX_PREVIEW_ROW_COUNT = 1000;

const createMessage = ({ rowNumber = null, name = '' }, { code, value = '' }) => ({
  rowNumber,
  name: truncateText(name),
  code,
  value: truncateText(value),
});

function indexStoredPlaces(storedPlaces, district) {
  const matcher = createPlaceMatcher();
  for (const place of storedPlaces) {
    const currentKey = getImportKey(place, district.name);
    matcher.addPlace(place, currentKey);
    if (place.importKey && place.importKey !== currentKey) matcher.addPlace(place, place.importKey);
  }
  return matcher;
}

function planCreation(place) {
  for (const key in BLANK_PLACE) place[key] ??= BLANK_PLACE[key];
  return { action: 'create', row: place, keptFields: [] };
}

function planUpdate(stored, place) {
  const isLessPrecise = place.isPositionApproximate && !stored.isPositionApproximate;
  const changedFields = getChangedFields(stored, place).filter(
    (field) => !(field === 'position' && isLessPrecise),
  );
  const keptFields = changedFields.filter((field) => stored.editedFields.includes(field));
  const appliedFields = changedFields.filter((field) => !keptFields.includes(field));
  const row = {
    ...stored,
    osmId: place.osmId ?? stored.osmId,
    importKey: stored.importKey ?? place.importKey,
  };
  for (const key of appliedFields.flatMap((field) => PROPERTIES_BY_FIELD[field])) {
    row[key] = place[key];
  }
  if (appliedFields.includes('position')) row.isPositionApproximate = place.isPositionApproximate;
  const isChanged =
    appliedFields.length > 0 || row.osmId !== stored.osmId || stored.importKey === null;
  return { action: isChanged ? 'update' : 'none', row, keptFields };
}

/**
 * Decides what each record does to `storedPlaces`. Returns `{result, rowsByAction}`: the import's
 * report, and the rows to `create` and to `update`.
 */
export function planImport(source, { district, options, storedPlaces, deletedOsmIds }) {
  const convertRecord = createRecordConverter(district, options);
  const storedMatcher = indexStoredPlaces(storedPlaces, district);
  const fileMatcher = createPlaceMatcher();
  const placeByStoredPlace = new Map();
  const deletedIds = new Set(deletedOsmIds);
  const rowsByAction = { create: [], update: [], none: [] };
  const warnings = source.warnings.map((warning) => createMessage({}, warning));
  const rejectedRows = [];
  const previewRows = [];

  function planRecord(record) {
    if (deletedIds.has(record.osmId)) return { rejection: { code: 'deleted_by_staff' } };
    const conversion = convertRecord(record);
    const { place } = conversion;
    if (!place) return conversion;
    place.rowNumber = record.rowNumber;
    place.importKey = getImportKey(place, district.name);
    const stored = storedMatcher.findPlace(place);
    const earlier = fileMatcher.findPlace(place) ?? placeByStoredPlace.get(stored);
    const isOtherElement = earlier?.osmId !== place.osmId;
    if (earlier && !isOtherElement) {
      return { rejection: { code: 'duplicate_row', value: String(earlier.rowNumber) } };
    }
    fileMatcher.addPlace(place, place.importKey);
    if (!stored || earlier) return { warnings: conversion.warnings, change: planCreation(place) };
    placeByStoredPlace.set(stored, place);
    return { warnings: conversion.warnings, change: planUpdate(stored, place) };
  }

  for (const record of source.records) {
    const plan = planRecord(record);
    if (plan.rejection) {
      rejectedRows.push(createMessage(record, plan.rejection));
      continue;
    }
    const { action, row, keptFields } = plan.change;
    if (keptFields.length > 0) plan.warnings.push({ code: 'edits_kept', value: keptFields.join() });
    warnings.push(...plan.warnings.map((warning) => createMessage(record, warning)));
    rowsByAction[action].push(row);
    if (previewRows.length < MAX_PREVIEW_ROW_COUNT) {
      previewRows.push({
        ...row,
        rowNumber: record.rowNumber,
        action,
        hours: JSON.parse(row.hours),
      });
    }
  }

  const result = {
    createdCount: rowsByAction.create.length,
    updatedCount: rowsByAction.update.length + rowsByAction.none.length,
    unchangedCount: rowsByAction.none.length,
    rejectedRows,
    warnings,
    previewRows,
    table: source.table,
  };
  return { result, rowsByAction };
}
