import type { ReactElement } from 'react';
import { EmergencyCallButton } from '@/components/emergency/EmergencyCallButton';
import { Announcement } from '@/components/ui/feedback/Announcement';
import { AppText } from '@/components/ui/display/AppText';

const MESSAGE = 'This may be an emergency. Call first.';

/** Belongs in the pinned footer of a form with ReactionEditor, where scrolling cannot hide it. */
export function SevereReactionCall(): ReactElement {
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
