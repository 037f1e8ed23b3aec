import { buildUrl, sendStaffRequest } from './request.js';

/** Lets the browser stream the file at `path` under `/staff` to disk. */
export async function downloadFile(path, query) {
  // A download cannot ask for a new sign-in, so the session is checked first.
  await sendStaffRequest('/session');
  const href = buildUrl(`/staff${path}`, query);
  Object.assign(document.createElement('a'), { href, download: '' }).click();
}
