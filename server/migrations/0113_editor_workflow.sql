-- Up Migration

-- Joins the strings of a JSON array. The limit keeps a search vector below its maximum size.
CREATE FUNCTION join_json_strings(strings jsonb) RETURNS text
LANGUAGE sql IMMUTABLE
RETURN (
  SELECT left(coalesce(string_agg(value, ' '), ''), 30000)
  FROM jsonb_array_elements_text(strings)
);

-- Holds each word and its suffixes, so that the prefix query "berry" matches "strawberry".
CREATE FUNCTION to_suffix_vector(source text) RETURNS tsvector
LANGUAGE sql IMMUTABLE
RETURN (
  SELECT to_tsvector('simple', coalesce(string_agg(substr(lexeme, start), ' '), ''))
  FROM unnest(to_search_vector(source)),
    generate_series(1, greatest(least(length(lexeme) - 2, 20), 1)) AS start
);

-- Names have the weight A and match anywhere in a word. Any other string matches at the start of
-- a word, unless it is an identifier or a color.
CREATE FUNCTION to_item_search_vector(data jsonb) RETURNS tsvector
LANGUAGE sql IMMUTABLE
RETURN setweight(
  to_suffix_vector(join_json_strings(
    coalesce(data -> 'aliases', '[]') ||
    coalesce(data -> 'title', data -> 'name', data -> 'body') ||
    jsonb_path_query_array(data, '$.ingredients[*].name')
  )),
  'A'
) || to_search_vector(join_json_strings(jsonb_path_query_array(
  data, 'strict $.** ? (@.type() == "string" && !(@ like_regex "^(#.{6}|[a-z0-9_-]+)$"))'
)));

ALTER TABLE content_items
  DROP COLUMN sort_key,
  DROP COLUMN search_vector,
  DROP CONSTRAINT recipe_has_computed_fields,
  -- False while data holds a half-filled form, which the type's input schema would refuse.
  ADD COLUMN is_complete boolean NOT NULL DEFAULT true,
  -- A reviewer's open request: {comment, requestedAt, requestedBy}.
  ADD COLUMN change_request jsonb,
  -- Explains a version where its fields do not.
  ADD COLUMN update_note text;

ALTER TABLE content_items
  ADD CONSTRAINT recipe_has_computed_fields
    CHECK ((type = 'recipes' AND is_complete) = (computed_fields IS NOT NULL)),
  ADD CONSTRAINT published_item_is_complete CHECK (is_complete OR status <> 'published'),
  -- The title of an incomplete item can exceed the maximum size of an index entry.
  ADD COLUMN sort_key text COLLATE "C" GENERATED ALWAYS AS (
    CASE type
      WHEN 'tips' THEN (data ->> 'stage') || lpad(data ->> 'dayIndex', 6, '0')
      WHEN 'allergens' THEN data ->> 'order'
      ELSE left(lower(normalize(coalesce(data ->> 'title', data ->> 'name'), NFD)), 300)
    END
  ) STORED,
  ADD COLUMN search_vector tsvector GENERATED ALWAYS AS (to_item_search_vector(data)) STORED,
  ADD COLUMN reviewer_role text GENERATED ALWAYS AS (data ->> 'reviewerRole') STORED,
  ADD COLUMN review_state text GENERATED ALWAYS AS (
    CASE
      WHEN reviewed_at IS NOT NULL THEN 'reviewed'
      WHEN status = 'archived' THEN NULL
      WHEN change_request IS NOT NULL THEN 'requested'
      WHEN is_complete THEN 'pending'
    END
  ) STORED,
  -- 1 is reviewed first. RISK_LABELS names the ranks.
  ADD COLUMN risk_rank smallint GENERATED ALWAYS AS (
    CASE
      WHEN type = 'allergens' THEN 1
      WHEN type = 'health'
        OR data ->> 'topic' IN ('gagging_choking', 'allergens')
        OR data ->> 'body' ~* 'anaphyla|epinephrine|emergency (number|services|care|help)|first aid|\mCPR\M'
        THEN 2
      WHEN data ->> 'chokingNote' ~* '\mchok|hazard|airway|windpipe|inhale|\mage [45]'
        OR (type = 'tips' AND data ->> 'body' ~* '\m(chok|gag|airway|windpipe|throat)')
        THEN 3
      WHEN type = 'foods' AND data -> 'allergenIds' <> '[]' THEN 4
      WHEN data @? '$.minAgeMonths ? (@ >= 12)' THEN 5
      WHEN coalesce(computed_fields, data) -> 'allergenIds' <> '[]'
        OR data -> 'possibleAllergenIds' <> '[]'
        OR data ->> 'body' ~* 'allerg'
        THEN 6
      ELSE 7
    END
  ) STORED;

CREATE INDEX ON content_items (type, sort_key, id)
  INCLUDE (status, stage, premium, category, review_state);
CREATE INDEX ON content_items (type, status, sort_key, id);
CREATE INDEX ON content_items USING gin (search_vector);
CREATE INDEX ON content_items (review_state, reviewer_role, risk_rank, type, sort_key, id)
  INCLUDE (status);
-- The foods of a recipe's ingredients and substitutions.
CREATE INDEX ON content_items USING gin (jsonb_path_query_array(data, '$.*.foodId'))
  WHERE type = 'recipes';

-- Every version of every item.
CREATE TABLE content_history (
  type text NOT NULL,
  id text NOT NULL,
  version integer NOT NULL,
  status text NOT NULL,
  reviewed_at timestamptz,
  reviewed_by text,
  change_request jsonb,
  updated_at timestamptz NOT NULL,
  updated_by text,
  update_note text,
  data jsonb NOT NULL,
  PRIMARY KEY (type, id, version),
  FOREIGN KEY (type, id) REFERENCES content_items ON UPDATE CASCADE ON DELETE CASCADE
);

INSERT INTO content_history
SELECT type, id, version, status, reviewed_at, reviewed_by, NULL, updated_at, updated_by, NULL, data
FROM content_items;

-- A trigger also records the saves of a server that predates the table.
CREATE FUNCTION record_content_version() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  IF NEW.version IS DISTINCT FROM OLD.version THEN
    INSERT INTO content_history
    VALUES (
      NEW.type, NEW.id, NEW.version, NEW.status, NEW.reviewed_at, NEW.reviewed_by,
      NEW.change_request, NEW.updated_at, NEW.updated_by, NEW.update_note, NEW.data
    );
  END IF;
  RETURN NULL;
END
$$;

CREATE TRIGGER record_content_version
AFTER INSERT OR UPDATE OF version ON content_items
FOR EACH ROW EXECUTE FUNCTION record_content_version();
