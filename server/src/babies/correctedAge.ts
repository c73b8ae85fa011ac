/** Age is corrected for a baby born more than this many days before the due date. */
export const PRETERM_THRESHOLD_DAYS = 21;

/** The actual age at which the correction ends. */
export const CORRECTION_END_MONTHS = 24;
