ALTER TABLE custom_foods ADD COLUMN is_product boolean NOT NULL DEFAULT false;
