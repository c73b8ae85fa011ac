import { useConfirm } from '@/components/ui/overlays/useConfirm';
import type { Allergen } from '@/lib/types';
import type { ConfirmAllergenAction } from '@/services/allergenActionService';

export function useConfirmAllergenAction(
  babyName: string,
  allergen: Allergen,
): ConfirmAllergenAction {
  const requestConfirmation = useConfirm();
  const allergenName = allergen.name.toLowerCase();

  const doctorAdvice = {
    peanut_risk: `With severe eczema, an egg allergy or a reaction to egg, ${babyName} should see the doctor before any peanut. A test or a supervised first taste may come first, so book soon.`,
    mild_reaction: `${babyName} had a mild reaction after a food with ${allergenName}. The next one can be different, so get medical advice before going on.`,
    below_min_age: `Most babies start ${allergenName} at about ${allergen.minAgeMonths} months. Start ${babyName} earlier only if your doctor advises it.`,
  };

  return (confirmation) => {
    if (confirmation === 'ends_introduced') {
      return requestConfirmation({
        title: `Pause ${allergenName}?`,
        message:
          'It will leave suggestions and recipes, and go back to In progress when you resume. Ask your doctor before a long break.',
        confirmLabel: 'Pause it',
      });
    }
    return requestConfirmation({
      title: 'Talk to your doctor first',
      message: doctorAdvice[confirmation],
      confirmLabel: 'Our doctor agreed',
      cancelLabel: 'Not yet',
    });
  };
}
