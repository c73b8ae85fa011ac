/** A change that another phone made to the household, and that the user must be told about. */
export type HouseholdNotice =
  | { type: 'ownership'; id: 'ownership' }
  | { type: 'babyDeleted'; id: string; babyName: string }
  /** `babyName` is null for a baby that this phone never had, as when a partner brought it. */
  | { type: 'babyMerged'; id: string; babyName: string | null; survivorId: string };
