import { useSignedInUser } from '@/contexts/SessionContext';
import { useMembers } from './useMembers';
import { formatMemberName } from '@/utils/formatMember';

/**
 * Returns a function that names a log's author, for use after "by". It returns null in a household
 * with one member, and for a null `userId`.
 */
export function useAuthorName(): (userId: string | null) => string | null {
  const user = useSignedInUser();
  const { data: members = [] } = useMembers();

  return (userId) => {
    if (members.length < 2 || userId === null) return null;
    if (userId === user.id) return 'you';
    const author = members.find((member) => member.userId === userId);
    return author ? formatMemberName(author) : 'a former caregiver';
  };
}
