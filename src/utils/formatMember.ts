import type { Member } from '@/lib/types';

export function formatMemberName(member: Pick<Member, 'displayName' | 'email'>): string {
  return member.displayName ?? member.email;
}
