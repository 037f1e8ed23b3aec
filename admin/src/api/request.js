import { getErrorMessage } from '../i18n/error-messages.js';
import { waitForSignIn } from '../session/session-store.js';

const REQUEST_TIMEOUT_MS = 30_000;
// Enough for a 20 MB file on a slow office connection.
const UPLOAD_TIMEOUT_MS = 300_000;

/** `message` is for the user. `status` is 0 when the API did not answer. */
export class RequestError extends Error {
  constructor(problem, options) {
    super(getErrorMessage(problem.code), options);
    this.code = problem.code;
    this.status = problem.status;
    this.problem = problem;
  }
}

export function buildUrl(path, query = {}) {
  const entries = Object.entries(query).filter(([, value]) => (value ?? '') !== '');
  return entries.length > 0 ? `${path}?${new URLSearchParams(entries)}` : path;
}

/** Sends `body` as JSON unless it is FormData, and resolves to the parsed response. */
export async function sendRequest(path, { method = 'GET', body, query, headers, timeoutMs } = {}) {
  const isUpload = body instanceof FormData;
  const isJson = body !== undefined && !isUpload;
  let response;
  let content;
  try {
    response = await fetch(buildUrl(path, query), {
      method,
      headers: {
        ...headers,
        'x-requested-with': 'kapualj',
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
      signal: AbortSignal.timeout(timeoutMs ?? (isUpload ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS)),
    });
    content = response.status === 204 ? null : await response.json();
  } catch (cause) {
    throw new RequestError({ code: 'network_error', status: 0 }, { cause });
  }
  if (!response.ok) throw new RequestError({ ...content, status: response.status });
  return content;
}

/** `sendRequest` under `/staff`. After a 401 it waits for a new sign-in and repeats the request. */
export async function sendStaffRequest(path, options) {
  try {
    return await sendRequest(`/staff${path}`, options);
  } catch (error) {
    if (error.status !== 401) throw error;
    await waitForSignIn();
    return sendStaffRequest(path, options);
  }
}
