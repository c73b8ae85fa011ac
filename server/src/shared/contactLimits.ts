// The app bundles this file too, so it must import nothing.

export const MAX_CONTACT_NAME_LENGTH = 30;
export const MAX_PHONE_NUMBER_LENGTH = 30;
