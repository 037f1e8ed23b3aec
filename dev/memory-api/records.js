import { assertFound } from '@kapualj/server/http/api-error';

export const RESIDENT_ACCESS = { config: { access: 'resident' } };

export const createList = (items) => ({ items, nextCursor: null });

export const getRecord = (records, id) => assertFound(records.find((record) => record.id === id));
