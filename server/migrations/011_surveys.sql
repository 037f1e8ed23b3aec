-- Up Migration
CREATE TABLE surveys (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  title text NOT NULL,
  description text NOT NULL DEFAULT '',
  opens_at timestamptz(3) NOT NULL,
  closes_at timestamptz(3) NOT NULL CHECK (closes_at > opens_at),
  questions jsonb NOT NULL,
  is_draft boolean NOT NULL DEFAULT false,
  results_published boolean NOT NULL DEFAULT false,
  -- The municipality's statement of what it decided, published with the results.
  decision text NOT NULL DEFAULT '',
  is_push_requested boolean NOT NULL DEFAULT false,
  push_sent_at timestamptz(3),
  response_count integer NOT NULL DEFAULT 0,
  version integer NOT NULL DEFAULT 1
);
CREATE INDEX ON surveys (closes_at, id);

CREATE TABLE survey_responses (
  -- Random, so that listing by id reveals nothing about the order of submission.
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  survey_id uuid NOT NULL REFERENCES surveys,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  -- The values by question id. An unanswered question has no key.
  answers jsonb NOT NULL,
  submitted_at timestamptz(3) NOT NULL,
  PRIMARY KEY (survey_id, id),
  UNIQUE (user_id, survey_id)
);

-- Running totals, so that reading results takes the same time for any number of responses. The row
-- with an empty choice counts everyone who answered the question.
CREATE TABLE survey_totals (
  survey_id uuid NOT NULL REFERENCES surveys ON DELETE CASCADE,
  question_id text NOT NULL,
  choice text NOT NULL,
  answer_count integer NOT NULL,
  PRIMARY KEY (survey_id, question_id, choice)
);

CREATE FUNCTION update_survey_totals() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  direction integer := CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END;
BEGIN
  -- The survey's row lock comes first, so that two writers cannot deadlock on its totals.
  UPDATE surveys SET response_count = response_count + direction * changed_count
  FROM (SELECT survey_id, count(*) AS changed_count FROM changed_responses GROUP BY 1) changes
  WHERE id = survey_id;

  INSERT INTO survey_totals
  SELECT survey_id, question.id, choice, direction * count(*)
  FROM surveys
  CROSS JOIN jsonb_to_recordset(questions) question(id text, kind text)
  JOIN changed_responses ON survey_id = surveys.id AND answers ? question.id
  CROSS JOIN LATERAL (
    SELECT ''
    UNION ALL
    SELECT jsonb_array_elements_text('[]' || (answers -> question.id)) WHERE kind <> 'text'
  ) choices(choice)
  GROUP BY 1, 2, 3
  ON CONFLICT (survey_id, question_id, choice)
    DO UPDATE SET answer_count = survey_totals.answer_count + excluded.answer_count;
  RETURN NULL;
END $$;

CREATE TRIGGER add_to_totals AFTER INSERT ON survey_responses
REFERENCING NEW TABLE AS changed_responses EXECUTE FUNCTION update_survey_totals();
CREATE TRIGGER subtract_from_totals AFTER DELETE ON survey_responses
REFERENCING OLD TABLE AS changed_responses EXECUTE FUNCTION update_survey_totals();
