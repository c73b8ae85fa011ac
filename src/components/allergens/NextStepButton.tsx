import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { AllergenIllustration } from '@/components/illustrations/AllergenIllustration';
import { AppText } from '@/components/ui/display/AppText';
import { Icon } from '@/components/ui/display/Icon';
import type { TimelineEntry } from '@/domain/allergens/allergenTimeline';
import { openAllergenStep } from '@/lib/navigation';

interface NextStepButtonProps {
  entry: TimelineEntry;
}

export function NextStepButton({ entry: { allergen, state } }: NextStepButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={() => openAllergenStep(allergen.id)}
      className="min-h-11 flex-row items-center gap-2 rounded-control bg-surface px-3 py-1.5 active:opacity-70"
    >
      <AllergenIllustration allergenId={allergen.id} size={26} />
      <AppText variant="control" className="flex-1">
        {state === 'in_progress' ? 'Introducing now' : 'Up next'}: {allergen.name}
      </AppText>
      <Icon name="chevron-forward" size={18} color="muted" />
    </Pressable>
  );
}
