-- Up Migration

-- One row. Every writer of content increments the revision, and so holds the row's lock.
CREATE TABLE content_counter (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  revision bigint NOT NULL DEFAULT 0,
  -- A cursor from another epoch is expired.
  cursor_epoch bigint NOT NULL DEFAULT 0
);
INSERT INTO content_counter DEFAULT VALUES;

-- Splits text into words without case, accents or punctuation.
CREATE FUNCTION to_search_vector(source text) RETURNS tsvector
LANGUAGE sql IMMUTABLE
RETURN to_tsvector(
  'simple',
  regexp_replace(
    regexp_replace(normalize(replace(lower(source), 'œ', 'oe'), NFD), '[\u0300-\u036f]', '', 'g'),
    '[[:punct:]]', ' ', 'g'
  )
);

-- Matches the vectors that have every word of the source as a prefix.
CREATE FUNCTION to_search_query(source text) RETURNS tsquery
LANGUAGE sql IMMUTABLE
RETURN (
  SELECT string_agg(quote_literal(lexeme) || ':*', ' & ')::tsquery
  FROM unnest(to_search_vector(source))
);

CREATE TABLE content_items (
  type text NOT NULL CHECK (type IN ('tips', 'articles', 'recipes', 'foods', 'allergens', 'health')),
  id text NOT NULL,
  status text NOT NULL CHECK (status IN ('draft', 'published', 'archived')),
  version integer NOT NULL DEFAULT 1,
  -- Null until the first publication, so that no pull reveals even the id of a draft.
  revision bigint,
  reviewed_at timestamptz,
  reviewed_by text,
  updated_at timestamptz NOT NULL,
  updated_by text,
  stage smallint GENERATED ALWAYS AS ((data ->> 'stage')::smallint) STORED,
  premium boolean GENERATED ALWAYS AS (data @> '{"premium": true}') STORED,
  category text GENERATED ALWAYS AS (coalesce(data ->> 'group', data ->> 'topic')) STORED,
  title text GENERATED ALWAYS AS (
    coalesce(data ->> 'title', data ->> 'name', data ->> 'body')
  ) STORED,
  sort_key text COLLATE "C" GENERATED ALWAYS AS (
    CASE type
      WHEN 'tips' THEN (data ->> 'stage') || lpad(data ->> 'dayIndex', 6, '0')
      WHEN 'allergens' THEN data ->> 'order'
      ELSE lower(normalize(coalesce(data ->> 'title', data ->> 'name'), NFD))
    END
  ) STORED,
  search_vector tsvector GENERATED ALWAYS AS (
    to_search_vector(
      coalesce(data ->> 'title', data ->> 'name', data ->> 'body') || ' ' ||
      coalesce(data ->> 'aliases', data ->> 'summary', '') ||
      jsonb_path_query_array(data, '$.ingredients[*].name')::text
    )
  ) STORED,
  -- The authored fields, validated by the type's input schema.
  data jsonb NOT NULL,
  computed_fields jsonb,
  PRIMARY KEY (type, id),
  CONSTRAINT allergen_is_published CHECK (type <> 'allergens' OR status = 'published'),
  CONSTRAINT recipe_has_computed_fields CHECK ((type = 'recipes') = (computed_fields IS NOT NULL)),
  CONSTRAINT review_is_complete CHECK (num_nulls(reviewed_at, reviewed_by) IN (0, 2))
);
CREATE INDEX ON content_items (type, revision);
CREATE INDEX ON content_items (type, sort_key, id)
  INCLUDE (status, stage, premium, category, reviewed_at);
CREATE INDEX ON content_items (type, status, sort_key, id);
CREATE INDEX ON content_items USING gin (search_vector);
