import type { ReactNode } from 'react';
import { EmergencyCallButton } from '@/components/emergency/EmergencyCallButton';
import { Announcement } from '@/components/ui/Announcement';
import { AppText } from '@/components/ui/AppText';
import type { Reaction } from '@/lib/types';

const MESSAGE = 'This may be an emergency. Call first.';

interface SevereReactionCallProps {
  reaction: Reaction;
}

/** Belongs in the pinned footer of a form with ReactionFields, where scrolling cannot hide it. */
export function SevereReactionCall({ reaction }: SevereReactionCallProps): ReactNode {
  if (reaction !== 'severe') return null;
  return (
    <>
      <Announcement message={MESSAGE}>
        <AppText variant="control" color="red" className="text-center">
          {MESSAGE}
        </AppText>
      </Announcement>
      <EmergencyCallButton />
    </>
  );
}
