-- Up Migration
CREATE TABLE topics (
  id text PRIMARY KEY,
  name text NOT NULL,
  version integer NOT NULL DEFAULT 1
);

INSERT INTO topics (id, name) VALUES
  ('news', 'Hír'),
  ('announcement', 'Közlemény'),
  ('road_closure', 'Útlezárás'),
  ('development', 'Fejlesztés');

CREATE TABLE news (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  title text NOT NULL,
  body text NOT NULL,
  type text NOT NULL CHECK (type IN ('news', 'announcement', 'road_closure', 'development')),
  topics text[] NOT NULL DEFAULT '{}',
  image_id uuid REFERENCES images,
  image_alt text NOT NULL DEFAULT '',
  is_draft boolean NOT NULL DEFAULT false,
  published_at timestamptz(3) CHECK (is_draft OR published_at IS NOT NULL),
  is_pinned boolean NOT NULL DEFAULT false,
  is_push_requested boolean NOT NULL DEFAULT false,
  push_sent_at timestamptz(3),
  closure_line jsonb,
  closure_starts_at timestamptz(3),
  closure_ends_at timestamptz(3),
  -- The distinct words of the title and the body, normalised.
  search_text text NOT NULL,
  version integer NOT NULL DEFAULT 1,
  created_at timestamptz(3) NOT NULL,
  CHECK (num_nulls(closure_line, closure_starts_at, closure_ends_at) IN (0, 3))
);
-- A search reads this column for many rows, so the body leaves the heap page first.
ALTER TABLE news ALTER search_text SET STORAGE MAIN;

CREATE INDEX ON news (published_at, id) WHERE NOT is_draft;
CREATE INDEX ON news (type, published_at, id) WHERE NOT is_draft;
CREATE INDEX ON news (published_at, id) WHERE is_pinned;
CREATE INDEX ON news (published_at) WHERE is_push_requested AND push_sent_at IS NULL;
CREATE INDEX ON news (closure_ends_at) WHERE closure_ends_at IS NOT NULL;
CREATE INDEX ON news (coalesce(published_at, created_at), id);
CREATE INDEX ON news (coalesce(published_at, created_at), id) WHERE is_draft;
CREATE INDEX news_search_index ON news USING gin (search_text gin_trgm_ops);

-- The feed's index by topic: one row for the type and for each topic of an item that is not a draft.
CREATE TABLE news_topics (
  topic_id text NOT NULL,
  type text NOT NULL,
  published_at timestamptz(3) NOT NULL,
  news_id uuid NOT NULL REFERENCES news ON DELETE CASCADE,
  PRIMARY KEY (topic_id, type, published_at, news_id)
);
CREATE INDEX ON news_topics (news_id);

CREATE FUNCTION index_news_topics() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM news_topics WHERE news_id IN (SELECT id FROM saved_news);
  INSERT INTO news_topics (topic_id, type, published_at, news_id)
  SELECT DISTINCT unnest(topics || type), type, published_at, id FROM saved_news WHERE NOT is_draft;
  RETURN NULL;
END $$;

CREATE TRIGGER index_inserted_news AFTER INSERT ON news
REFERENCING NEW TABLE AS saved_news EXECUTE FUNCTION index_news_topics();
CREATE TRIGGER index_updated_news AFTER UPDATE ON news
REFERENCING NEW TABLE AS saved_news EXECUTE FUNCTION index_news_topics();
