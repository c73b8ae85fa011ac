export const ROLES = ['owner', 'member'] as const;

export type Role = (typeof ROLES)[number];

/** A parent or caregiver, who is in exactly one household. */
export interface User {
  id: string;
  email: string;
  displayName: string | null;
  householdId: string;
  role: Role;
  tipNotifications: boolean;
  createdAt: string;
}
