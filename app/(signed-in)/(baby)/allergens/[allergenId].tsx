import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AllergenActions } from '@/components/allergens/AllergenActions';
import { AllergenStepContent } from '@/components/allergens/AllergenStepContent';
import { ALLERGEN_STATE_STYLES } from '@/components/allergens/allergenStyles';
import { DetailScreen } from '@/components/content/DetailScreen';
import { DownloadRetry } from '@/components/content/DownloadRetry';
import { AllergenIllustration } from '@/components/illustrations/AllergenIllustration';
import { HeroContent } from '@/components/ui/layout/HeroContent';
import { useActiveBaby } from '@/contexts/BabiesContext';
import { useAllergenStep } from '@/hooks/allergens/useAllergens';

export default function AllergenStepScreen(): ReactElement {
  const { allergenId } = useLocalSearchParams<{ allergenId: string }>();
  const stepQuery = useAllergenStep(useActiveBaby().id, allergenId);

  return (
    <DetailScreen
      query={stepQuery}
      missingState={<DownloadRetry title="This guide isn’t on this phone yet" />}
    >
      {(step) => (
        <>
          <HeroContent
            title={step.allergen.name}
            gradient={ALLERGEN_STATE_STYLES[step.state].tone}
            picture={<AllergenIllustration allergenId={step.allergenId} size={148} />}
          >
            <AllergenStepContent step={step} />
          </HeroContent>
          <AllergenActions step={step} />
        </>
      )}
    </DetailScreen>
  );
}
