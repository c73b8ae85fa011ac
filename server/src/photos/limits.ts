/** The app allows 3, and each phone that is offline can add as many. */
export const MAX_REACTION_FILE_COUNT = 12;
export const MAX_HOUSEHOLD_FILE_COUNT = 300;
