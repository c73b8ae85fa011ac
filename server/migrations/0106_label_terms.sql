-- Up Migration

ALTER TABLE content_items
  DROP CONSTRAINT content_items_type_check,
  ADD CONSTRAINT content_items_type_check
    CHECK (type IN ('tips', 'articles', 'recipes', 'foods', 'allergens', 'health', 'terms'));
