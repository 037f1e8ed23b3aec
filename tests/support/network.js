import { createStore } from '@kapualj/domain/create-store';
import { convertFormDataAsync } from 'expo/src/winter/fetch/convertFormData';
import { addResetHandler } from './device';

const INITIAL_STATE = { connectionType: 'wifi', interceptRequest: null };

/**
 * The phone's network. `interceptRequest(request, sendRequest)`, if set, returns the promise of each
 * response, so a test can stall, fail or drop it.
 */
export const network = createStore(INITIAL_STATE);

/** `{method, path, headers}` of every request that the app has sent. */
export const requests = [];

const openRequests = new Set();

/** The responses that a closed app was waiting for never reach it. */
export const abandonRequests = () => openRequests.clear();

addResetHandler(() => {
  network.setState(INITIAL_STATE);
  requests.length = 0;
});

/** Multipart bodies go through the encoder of expo/fetch, which refuses parts that Node's accepts. */
async function encodeBody({ body, headers }) {
  if (!(body instanceof FormData)) return { body, headers };
  const { body: bytes, boundary } = await convertFormDataAsync(body);
  const contentType = `multipart/form-data; boundary=${boundary}`;
  return { body: bytes, headers: { ...headers, 'content-type': contentType } };
}

export async function fetchOverNetwork(url, init = {}) {
  const { connectionType, interceptRequest } = network.getState();
  const { pathname, search } = new URL(url);
  const request = { method: init.method ?? 'GET', path: pathname + search, headers: init.headers };
  requests.push(request);
  if (connectionType === 'none') throw new TypeError('Network request failed');
  const sendRequest = async () =>
    globalThis.testHost.fetch(String(url), { ...init, ...(await encodeBody(init)) });
  openRequests.add(request);
  const response = interceptRequest ? interceptRequest(request, sendRequest) : sendRequest();
  return Promise.resolve(response).finally(
    () => openRequests.delete(request) || new Promise(() => {}),
  );
}
