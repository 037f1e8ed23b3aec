import { randomUUID } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { listenToChannel } from '../database/listen.js';
import { sql } from '../database/sql.js';

/** Invalidating this tag empties the cache. */
export const ALL_TAGS = '*';

const CHANNEL = 'cache_invalidation';
const MAX_CACHE_BYTES = 32 * 1024 * 1024;
// Evicted entries wait for a full garbage collection, so a larger count multiplies the heap.
const MAX_ENTRY_COUNT = 500;
const MAX_TRACKED_TAGS = 10_000;
// Keeps a NOTIFY payload under PostgreSQL's 8,000 bytes.
const MAX_TAGS_PER_MESSAGE = 100;

/**
 * Serialised public responses by URL. Every invalidation takes the next sequence number, and an
 * entry is valid if none of its tags was invalidated after its load began.
 */
export async function createResponseCache({ settings, database, clock, logger }) {
  const processId = randomUUID();
  const entries = new LRUCache({
    max: MAX_ENTRY_COUNT,
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: ({ response }, url) => response.byteCount + url.length,
  });
  const pendingLoads = new Map();
  const sequenceByTag = new Map();
  let sequence = 0;
  let flushSequence = 0;
  let isListening = false;
  let nextBroadcast = null;
  let lastBroadcastPromise = Promise.resolve();

  function invalidateLocally(tags) {
    sequence += 1;
    for (const tag of tags) sequenceByTag.set(tag, sequence);
    if (sequenceByTag.has(ALL_TAGS) || sequenceByTag.size > MAX_TRACKED_TAGS) {
      flushSequence = sequence;
      sequenceByTag.clear();
      entries.clear();
    }
  }

  const isCurrent = (entry) =>
    entry.sequence >= flushSequence &&
    entry.tags.every((tag) => (sequenceByTag.get(tag) ?? 0) <= entry.sequence);

  async function broadcastTags(tagSet) {
    nextBroadcast = null;
    const tags = tagSet.size > MAX_TAGS_PER_MESSAGE ? [ALL_TAGS] : [...tagSet];
    // The write is committed, so it must not fail here. Other processes' entries expire instead.
    await database
      .execute(sql`SELECT pg_notify(${CHANNEL}, ${JSON.stringify({ processId, tags })})`)
      .catch((error) => logger.warn({ err: error }, 'Cache invalidation was not broadcast'));
  }

  const stopListening = await listenToChannel({
    databaseUrl: settings.databaseUrl,
    channel: CHANNEL,
    logger,
    onMessage(payload) {
      const message = JSON.parse(payload);
      if (message.processId !== processId) invalidateLocally(message.tags);
    },
    onConnectionChange(isConnected) {
      isListening = isConnected;
      invalidateLocally([ALL_TAGS]);
    },
  });

  return {
    get(url) {
      const entry = entries.get(url);
      const isFresh = entry && entry.response.expiresAtMs > clock.now().getTime();
      return isFresh && isCurrent(entry) ? entry.response : undefined;
    },

    /** Loads and stores a response. Concurrent requests for one URL share one load. */
    async load(url, tags, createResponse) {
      const sharedLoad = pendingLoads.get(url);
      if (sharedLoad && isCurrent(sharedLoad)) return sharedLoad.promise;
      const load = { sequence, tags, promise: createResponse() };
      pendingLoads.set(url, load);
      try {
        const response = await load.promise;
        if (isListening && isCurrent(load)) {
          entries.set(url, { sequence: load.sequence, tags, response });
        }
        return response;
      } finally {
        if (pendingLoads.get(url) === load) pendingLoads.delete(url);
      }
    },

    /**
     * Call after the commit. Takes effect in this process at once, and resolves when the others
     * have been notified; it never rejects. Calls made during a broadcast share the next one.
     */
    invalidate(tags) {
      invalidateLocally(tags);
      if (!nextBroadcast) {
        const tagSet = new Set();
        nextBroadcast = tagSet;
        lastBroadcastPromise = lastBroadcastPromise.then(() => broadcastTags(tagSet));
      }
      for (const tag of tags) nextBroadcast.add(tag);
      return lastBroadcastPromise;
    },

    close: () => lastBroadcastPromise.then(stopListening),
  };
}
