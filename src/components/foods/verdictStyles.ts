import type { IconName } from '@/components/ui/display/Icon';
import type { VerdictLevel } from '@/domain/foods/verdictReasons';
import type { Tone } from '@/lib/theme';

export const VERDICT_STYLES: Record<VerdictLevel, { tone: Tone; icon: IconName }> = {
  dont_give: { tone: 'red', icon: 'ban' },
  ask_doctor: { tone: 'blue', icon: 'medical' },
  too_early: { tone: 'yellow', icon: 'time' },
  not_in_diet: { tone: 'gray', icon: 'leaf' },
  first_allergen: { tone: 'yellow', icon: 'shield-outline' },
  new: { tone: 'purple', icon: 'sparkles' },
  eats_already: { tone: 'green', icon: 'checkmark-circle' },
};
