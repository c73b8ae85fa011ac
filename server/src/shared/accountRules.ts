// The app bundles this file too, so it must import nothing.

export const CODE_LENGTH = 6;
export const INVITATION_LIFETIME_DAYS = 7;
