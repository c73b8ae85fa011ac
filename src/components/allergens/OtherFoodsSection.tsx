import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { ExclusionList } from '@/components/feedingSummary/ExclusionList';
import { Button } from '@/components/ui/buttons/Button';
import { AppText } from '@/components/ui/display/AppText';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { Section } from '@/components/ui/layout/Section';
import { useActiveBaby } from '@/contexts/BabiesContext';
import { useFoodExclusions } from '@/hooks/feedingSummary/useFeedingSummary';

export const OtherFoodsSection = memo(function OtherFoodsSection(): ReactElement {
  const baby = useActiveBaby();
  const exclusionsQuery = useFoodExclusions(baby.id);

  return (
    <Section
      title="Other foods to leave out"
      action={
        <Button
          variant="link"
          label="Edit"
          accessibilityLabel="Edit foods to avoid"
          onPress={() => router.navigate(`/babies/${baby.id}`)}
        />
      }
    >
      <QueryView query={exclusionsQuery}>
        {(exclusions) =>
          exclusions.length > 0 ? (
            <ExclusionList exclusions={exclusions} />
          ) : (
            <AppText color="muted">None so far. Any food can be added as an allergy.</AppText>
          )
        }
      </QueryView>
    </Section>
  );
});
