/** Append-only. A database's `user_version` is the number of entries that it has applied. */
export const MIGRATIONS = [
  `CREATE TABLE cached_responses (
     owner_id TEXT NOT NULL,
     path TEXT NOT NULL,
     etag TEXT,
     updated_at INTEGER NOT NULL,
     is_invalidated INTEGER NOT NULL DEFAULT 0,
     is_pinned INTEGER NOT NULL,
     byte_count INTEGER NOT NULL,
     body TEXT NOT NULL,
     PRIMARY KEY (owner_id, path)
   );
   CREATE INDEX cached_responses_eviction ON cached_responses (is_pinned, updated_at, byte_count);

   CREATE TABLE queued_reports (
     id TEXT PRIMARY KEY,
     user_id TEXT NOT NULL,
     content TEXT NOT NULL,
     refusal_code TEXT,
     created_at INTEGER NOT NULL
   );
   CREATE TABLE report_drafts (user_id TEXT PRIMARY KEY, content TEXT NOT NULL);`,
];
