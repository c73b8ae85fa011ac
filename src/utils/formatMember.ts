import type { Member, ReceivedInvitation } from '@/lib/types';

export function formatMemberName(member: Pick<Member, 'displayName' | 'email'>): string {
  return member.displayName ?? member.email;
}

export function formatInviterName(invitation: ReceivedInvitation): string {
  return invitation.inviterName ?? invitation.inviterEmail;
}
