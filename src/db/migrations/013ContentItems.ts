/** Adds fields to the cached items of `type`. `defaults` are json_insert arguments. */
function buildItemDefaultsSql(type: string, defaults: string): string {
  return `UPDATE content_items
  SET data = json_insert(data, ${defaults})
  WHERE type = '${type}';`;
}

/** Adds fields to each element of the array at `path`. */
function buildElementDefaultsSql(type: string, path: string, defaults: string): string {
  return `UPDATE content_items
  SET data = json_set(data, '${path}', json((
    SELECT json_group_array(json_insert(value, ${defaults}))
    FROM json_each(data, '${path}')
  )))
  WHERE type = '${type}' AND json_type(data, '${path}') = 'array';`;
}

const FOOD_DEFAULTS = `
  '$.isLowInAllergenProtein', json('false'), '$.isSpecies', json('false'),
  '$.sourceFoodIds', json('[]'), '$.isSeasoning', json('false'), '$.isStapleDrink', json('false'),
  '$.isCommon', json('false'), '$.mealTypes', json('[]'), '$.flavor', 'savory',
  '$.isTopping', json('false'), '$.needsCooking', json('true'), '$.aisle', 'other',
  '$.isPackaged', json('false'), '$.portion', NULL, '$.shoppingName', NULL`;

const SERVING_DEFAULTS = `'$.foodIds', json('[]')`;

const RECIPE_DEFAULTS = `
  '$.mealTypes', json('[]'), '$.needsCooking', json('true'), '$.substitutions', json('[]'),
  '$.refrigeratorDays', 0`;

export const contentItemsMigration = `
  CREATE TABLE content_cursors (key TEXT PRIMARY KEY NOT NULL, data TEXT NOT NULL);
  CREATE TABLE content_items (
    type TEXT NOT NULL,
    id TEXT NOT NULL,
    data TEXT NOT NULL,
    PRIMARY KEY (type, id)
  );

  INSERT INTO content_cursors (key, data)
  SELECT key, data -> 'cursor'
  FROM content_lists;

  INSERT OR REPLACE INTO content_items (type, id, data)
  SELECT list.key, item.value ->> 'id', item.value
  FROM content_lists AS list, json_each(list.data, '$.items') AS item;

  DROP TABLE content_lists;

  ${buildItemDefaultsSql('foods', FOOD_DEFAULTS)}
  ${buildElementDefaultsSql('foods', '$.servingByStage.1', SERVING_DEFAULTS)}
  ${buildElementDefaultsSql('foods', '$.servingByStage.2', SERVING_DEFAULTS)}
  ${buildElementDefaultsSql('foods', '$.servingByStage.3', SERVING_DEFAULTS)}
  ${buildElementDefaultsSql('foods', '$.servingByStage.4', SERVING_DEFAULTS)}
  ${buildItemDefaultsSql('recipes', RECIPE_DEFAULTS)}
  ${buildElementDefaultsSql('recipes', '$.ingredients', `'$.gramsPerCup', NULL`)}
  ${buildItemDefaultsSql('allergens', `'$.stepFoodIds', json('[]'), '$.stepAmounts', '¼ tsp'`)}
  ${buildItemDefaultsSql('articles', `'$.foodIds', json('[]'), '$.recipeIds', json('[]')`)}
`;
