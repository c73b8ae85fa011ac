import type { Baby, User } from '@/lib/types';

export function canDeleteBaby(user: User, baby: Baby): boolean {
  return user.role === 'owner' || baby.createdByUserId === user.id;
}
