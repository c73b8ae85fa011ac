/** The last step of every allergen guide and introduction recipe. */
export const EMERGENCY_STEP =
  'Call emergency services at once for trouble breathing, a swollen face, lips or tongue, hives all over, repeated vomiting, a pale or floppy baby, or signs in two parts of the body, such as a few hives with vomiting.';
