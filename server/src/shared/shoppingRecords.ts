export const MAX_ITEM_TEXT_LENGTH = 100;
export const MAX_LOT_COUNT = 100;

/** Starts the id of a record that holds the ticks of a planned food. */
export const FOOD_RECORD_PREFIX = 'food:';
