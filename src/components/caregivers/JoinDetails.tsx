import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Query } from '@/hooks/session/useSessionQuery';
import type { DraftForm } from '@/hooks/ui/useDraftForm';
import type { JoinPreview } from '@/lib/types';
import { DisplayNameField } from './DisplayNameField';
import { getInvitationErrorMessage } from './invitationErrors';
import { JoinAudienceNotice } from './JoinAudienceNotice';
import { JoinRequirementNotice } from './JoinRequirementNotice';
import { JoinTerms } from './JoinTerms';
import { LoadFailureNotice } from './LoadFailureNotice';

interface JoinDetailsProps {
  previewQuery: Query<JoinPreview>;
  inviterName: string;
  nameForm: DraftForm<{ displayName: string }>;
}

/** Says what joining would do and then asks for a name, or says what prevents joining. */
export function JoinDetails({
  previewQuery: { data: preview, error, reload },
  inviterName,
  nameForm,
}: JoinDetailsProps): ReactElement {
  if (error) {
    return (
      <LoadFailureNotice
        title="The details didn’t load"
        message={getInvitationErrorMessage(error)}
        onRetry={reload}
      />
    );
  }
  if (!preview) {
    return (
      <View
        accessible
        role="progressbar"
        aria-label="Loading the details"
        className="h-24 rounded-card bg-gray-tint"
      />
    );
  }
  if (preview.obstacle) {
    return <JoinRequirementNotice obstacle={preview.obstacle} inviterName={inviterName} />;
  }
  return (
    <>
      <JoinAudienceNotice preview={preview} inviterName={inviterName} />
      <JoinTerms inviterName={inviterName} />
      <DisplayNameField form={nameForm} />
    </>
  );
}
