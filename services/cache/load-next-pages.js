import { buildPath } from '../../utils/build-path';

/**
 * Up to `pageCount` pages of the list `resource`, from `cursor`. A page older than `updatedAt` is
 * revalidated unless `isOffline`. The result ends at the first page that is not available.
 */
export async function loadNextPages(resources, resource, options) {
  const { pageCount = Infinity, updatedAt, headers } = options;
  let { cursor, isOffline } = options;
  const pages = [];
  while (cursor && pages.length < pageCount) {
    const page = { ...resource, path: buildPath(resource.path, { cursor }) };
    let entry = await resources.readEntry(page);
    if (!isOffline && !(entry?.updatedAt >= updatedAt)) {
      entry = await resources.revalidateEntry(page, { headers });
      isOffline = Boolean(entry?.error);
    }
    if (!entry?.data) break;
    pages.push(entry.data);
    cursor = entry.data.nextCursor;
  }
  return pages;
}
