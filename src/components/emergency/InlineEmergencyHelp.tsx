import { useState, type ReactElement } from 'react';
import { IconButton } from '@/components/ui/buttons/IconButton';
import { createOptions } from '@/components/ui/forms/option';
import { SegmentedControl } from '@/components/ui/forms/SegmentedControl';
import { ActionFooter } from '@/components/ui/layout/ActionFooter';
import { HeaderBar } from '@/components/ui/layout/HeaderBar';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenContent } from '@/components/ui/layout/ScreenContent';
import { ANAPHYLAXIS_STEPS } from '@/domain/emergency/anaphylaxisSteps';
import type { FirstAidAgeGroup } from '@/domain/emergency/firstAidSteps';
import { ChokingSteps } from './ChokingSteps';
import { EmergencyCallButton } from './EmergencyCallButton';
import { EmergencySigns } from './EmergencySigns';
import { FirstAidStepList } from './FirstAidStepList';
import { GaggingComparison } from './GaggingComparison';

type Topic = 'reaction' | 'choking';

const TOPIC_OPTIONS = createOptions<Topic>({ reaction: 'Reaction', choking: 'Choking and CPR' });

interface InlineEmergencyHelpProps {
  onClose: () => void;
}

/** All emergency help on one screen, for an error boundary that has replaced the navigator. */
export function InlineEmergencyHelp({ onClose }: InlineEmergencyHelpProps): ReactElement {
  const [topic, setTopic] = useState<Topic>('reaction');
  const [ageGroup, setAgeGroup] = useState<FirstAidAgeGroup>('infant');

  return (
    <Screen>
      <HeaderBar>
        <IconButton icon="close" label="Close" onPress={onClose} />
      </HeaderBar>
      <ScreenContent>
        <SegmentedControl
          label="Emergency"
          options={TOPIC_OPTIONS}
          value={topic}
          onChange={setTopic}
        />
        {topic === 'reaction' ? (
          <>
            <EmergencySigns />
            <FirstAidStepList steps={ANAPHYLAXIS_STEPS} />
          </>
        ) : (
          <>
            <GaggingComparison />
            <ChokingSteps ageGroup={ageGroup} onAgeGroupChange={setAgeGroup} />
          </>
        )}
      </ScreenContent>
      <ActionFooter>
        <EmergencyCallButton />
      </ActionFooter>
    </Screen>
  );
}
