/** The health summaries that the app opens from a reaction, besides those of the allergens. */
export const OTHER_FOOD_CONDITION_CODE = 'Z91.018';
export const FPIES_CONDITION_CODE = 'K52.21';
