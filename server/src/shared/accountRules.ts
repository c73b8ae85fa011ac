export const CODE_LENGTH = 6;
export const INVITATION_LIFETIME_DAYS = 7;
