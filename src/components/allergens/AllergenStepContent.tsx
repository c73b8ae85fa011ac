import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LogHistory } from '@/components/logging/LogHistory';
import { useOpenLogSheet } from '@/components/logging/useOpenLogSheet';
import { DoctorDisclaimer } from '@/components/reactions/DoctorDisclaimer';
import { ReportedEntryCard } from '@/components/triedFoods/ReportedEntryCard';
import { AppText } from '@/components/ui/display/AppText';
import { Button } from '@/components/ui/buttons/Button';
import { Section } from '@/components/ui/layout/Section';
import { useActiveBaby } from '@/contexts/BabiesContext';
import { useOpenOverlay } from '@/contexts/OverlayContext';
import { isAllergenExcluded } from '@/domain/allergens/allergenState';
import type { AllergenStep } from '@/services/allergenService';
import { AllergenFoods } from './AllergenFoods';
import { AllergenFoodSheet } from './AllergenFoodSheet';
import { AllergenGuide } from './AllergenGuide';
import { AllergenNotice } from './AllergenNotice';
import { AllergenProgressCard } from './AllergenProgressCard';
import { AllergenReactions } from './AllergenReactions';
import { AllergenStateBadge } from './AllergenStateBadge';
import { ExcludedFoodsNotice } from './ExcludedFoodsNotice';
import { ReactionHelp } from './ReactionHelp';

interface AllergenStepContentProps {
  step: AllergenStep;
}

/** An avoided or paused allergen has no serving advice. */
export function AllergenStepContent({ step }: AllergenStepContentProps): ReactElement {
  const { allergen, state } = step;
  const baby = useActiveBaby();
  const openOverlay = useOpenOverlay();
  const openLogSheet = useOpenLogSheet();
  const canOffer = !isAllergenExcluded(step);

  function openFoodSheet(): void {
    const foods = step.foods
      .filter((status) => status.isTried || status.isNotYet)
      .map((status) => status.food);
    openOverlay(
      <AllergenFoodSheet
        foods={foods}
        onSelect={(foodIds) => openLogSheet({ babyId: baby.id, foodIds })}
      />,
    );
  }

  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <AppText role="heading" variant="title" color="heading">
          {allergen.name}
        </AppText>
        <AllergenStateBadge state={state} />
      </View>
      <AllergenNotice entry={step} />
      {canOffer && <ExcludedFoodsNotice foods={step.foods} />}
      {canOffer && state !== 'not_started' && (
        <AllergenProgressCard entry={step} onLog={openFoodSheet} />
      )}
      {step.isReported && <ReportedEntryCard entry={{ type: 'allergen', id: allergen.id }} />}
      <AllergenReactions reactions={step.reactions} />
      {canOffer && <AllergenGuide allergen={allergen} isIntroduced={state === 'introduced'} />}
      <ReactionHelp allergen={allergen} />
      <DoctorDisclaimer />
      <AllergenFoods foods={step.foods} species={step.species} />
      <Section
        title="Logs"
        action={<Button variant="link" icon="add" label="Add a log" onPress={openFoodSheet} />}
      >
        {step.entries.length === 0 && (
          <AppText color="muted">
            Meals with {allergen.name.toLowerCase()} will show up here.
          </AppText>
        )}
        <LogHistory
          entries={step.entries}
          showsFood
          onSeeAll={() => router.navigate(`/allergens/${allergen.id}/logs`)}
        />
      </Section>
    </>
  );
}
