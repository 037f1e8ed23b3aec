import { MAX_PAGE_SIZE } from '@kapualj/domain/limits';
import { sendStaffRequest } from './request.js';

// react-admin asks for page numbers, always in order, so each page records the next one's cursor.
const cursorsByPage = new Map();

async function getList(resource, { pagination: { page, perPage }, filter }) {
  const getPageKey = (pageNumber) => JSON.stringify([resource, filter, perPage, pageNumber]);
  const { items, nextCursor, ...meta } = await sendStaffRequest(`/${resource}`, {
    query: {
      ...filter,
      limit: Math.min(perPage, MAX_PAGE_SIZE),
      cursor: cursorsByPage.get(getPageKey(page)),
    },
  });
  cursorsByPage.set(getPageKey(page + 1), nextCursor);
  const pageInfo = { hasNextPage: Boolean(nextCursor), hasPreviousPage: page > 1 };
  return { data: items, pageInfo, meta };
}

const sendRecordRequest = (resource, id, options) =>
  sendStaffRequest(`/${resource}/${encodeURIComponent(id)}`, options);

export const dataProvider = {
  getList,
  getOne: async (resource, { id }) => ({ data: await sendRecordRequest(resource, id) }),
  getMany: async (resource, { ids }) => ({
    data: await Promise.all(ids.map((id) => sendRecordRequest(resource, id))),
  }),
  create: async (resource, { data, meta }) => ({
    data: await sendStaffRequest(`/${resource}`, {
      method: 'POST',
      body: data,
      headers: meta?.headers,
    }),
  }),
  update: async (resource, { id, data }) => ({
    data: await sendRecordRequest(resource, id, { method: 'PUT', body: data }),
  }),
  async delete(resource, { id }) {
    await sendRecordRequest(resource, id, { method: 'DELETE' });
    return { data: { id } };
  },
};
