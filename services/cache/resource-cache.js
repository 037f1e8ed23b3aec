const PUBLIC_OWNER_ID = 'public';

const applyDefaults = (resource) => ({
  ...resource,
  ownerId: resource.ownerId ?? PUBLIC_OWNER_ID,
  isPersisted: resource.isPersisted ?? true,
});

export const getResourceKey = ({ ownerId = PUBLIC_OWNER_ID, path }) => `${path} ${ownerId}`;

function isEntryFresh(entry, maxAgeMs) {
  if (!entry || entry.error || entry.isInvalidated) return false;
  const ageMs = Date.now() - entry.updatedAt;
  return ageMs >= 0 && ageMs < maxAgeMs;
}

/**
 * Keeps swr's cache, SQLite and the API in step. A resource is `{path, schema, ownerId, isPersisted,
 * isPinned, listPath}`; its entry is `{data, etag, updatedAt, error}`, where `error` is the last request's.
 */
export function createResourceCache({ api, responseStore, deviceStatus, crashReporter }) {
  const readsByKey = new Map();
  const requestsByKey = new Map();
  const observationsByKey = new Map();
  let swr = null;

  const getEntry = (key) => swr?.cache.get(key)?.data;
  const setEntry = (key, entry) => swr?.mutate(key, entry, { revalidate: false });
  // A full or damaged disk costs the offline copy, not the screen.
  const reportStorageError = (error) => void crashReporter.captureException(error);

  async function readEntry(resource) {
    const key = getResourceKey(resource);
    if (getEntry(key) || resource.isPersisted === false) return getEntry(key);
    if (!readsByKey.has(key)) {
      const read = responseStore.readEntry(applyDefaults(resource)).catch(reportStorageError);
      readsByKey.set(key, read);
    }
    const savedEntry = await readsByKey.get(key);
    readsByKey.delete(key);
    return getEntry(key) ?? savedEntry;
  }

  async function commitResult(resource, previous, { data, text, etag, error, isNotModified }) {
    const row = applyDefaults(resource);
    const updatedAt = Date.now();
    async function commitEntry(entry, persistEntry) {
      setEntry(getResourceKey(resource), entry);
      if (row.isPersisted) await persistEntry?.().catch(reportStorageError);
      return entry;
    }
    if (error?.status === 404) return commitEntry({ error }, () => responseStore.deleteEntry(row));
    if (error) return commitEntry({ ...previous, error });
    if (isNotModified) {
      const entry = { data: previous.data, etag: previous.etag, updatedAt };
      return commitEntry(entry, () => responseStore.renewEntry(row, updatedAt));
    }
    return commitEntry({ data, etag, updatedAt }, () =>
      responseStore.writeEntry(row, { text, etag, updatedAt }),
    );
  }

  function startRequest(resource, previous, headers) {
    const key = getResourceKey(resource);
    const { path, schema, ownerId } = resource;
    const request = api
      .fetchResponse(path, { schema, headers, userId: ownerId, etag: previous?.etag })
      .catch((error) => ({ error }))
      .then((result) => {
        // A write or a sign-out since the request started has made its result obsolete.
        if (requestsByKey.get(key) !== request) return requestsByKey.get(key) ?? getEntry(key);
        requestsByKey.delete(key);
        return commitResult(resource, previous, result);
      });
    requestsByKey.set(key, request);
    return request;
  }

  /**
   * Resolves to the entry, after a request unless it is younger than `maxAgeMs` or the app is in the
   * background. Never rejects.
   */
  async function revalidateEntry(resource, { maxAgeMs = 0, headers } = {}) {
    const previous = await readEntry(resource);
    if (isEntryFresh(previous, maxAgeMs) || !deviceStatus.getState().isAppActive) return previous;
    return requestsByKey.get(getResourceKey(resource)) ?? startRequest(resource, previous, headers);
  }

  function replaceEntries(matchesKey, getReplacement) {
    for (const key of [...requestsByKey.keys()].filter(matchesKey)) requestsByKey.delete(key);
    for (const key of [...(swr?.cache.keys() ?? [])].filter(matchesKey)) {
      setEntry(key, getEntry(key) && getReplacement(getEntry(key)));
    }
  }

  return {
    hasPendingRequests: () => requestsByKey.size > 0,
    readEntry,
    revalidateEntry,

    /** Returns the function that detaches it: swr throws on a write after its provider unmounts. */
    attachSwr(swrConfig) {
      swr = swrConfig;
      return () => {
        swr = null;
      };
    },

    /** Revalidates when the first observer arrives. Returns the function that ends the observation. */
    observeResource(resource, options) {
      const key = getResourceKey(resource);
      const observation = observationsByKey.get(key) ?? { resource, observerCount: 0 };
      observationsByKey.set(key, observation);
      observation.observerCount += 1;
      if (observation.observerCount === 1) revalidateEntry(resource, options);
      return () => {
        observation.observerCount -= 1;
        if (observation.observerCount === 0) observationsByKey.delete(key);
      };
    },

    setData(resource, data) {
      requestsByKey.delete(getResourceKey(resource));
      return commitResult(resource, undefined, { data, text: JSON.stringify(data) });
    },

    /** Refetches the observed resources under `pathPrefix` now, and the others when next observed. */
    async invalidate(pathPrefix) {
      const matchesKey = (key) => key.startsWith(pathPrefix);
      replaceEntries(matchesKey, (entry) => ({ ...entry, isInvalidated: true }));
      await responseStore.invalidateEntries(pathPrefix).catch(reportStorageError);
      const observations = [...observationsByKey].filter(([key]) => matchesKey(key));
      await Promise.all(observations.map(([, { resource }]) => revalidateEntry(resource)));
    },

    async deleteOwnerEntries(ownerId) {
      replaceEntries(
        (key) => key.endsWith(ownerId),
        () => undefined,
      );
      await responseStore.deleteOwnerEntries(ownerId);
    },
  };
}
