import { listExclusions } from '@/domain/feedingSummary/exclusions';
import type { FeedingProfile } from '@/domain/foods/feedingProfile';
import type { QuestionBabySummary } from '@/lib/types';

/** Returns what an editor reads beside a question. It holds no name or date of the baby. */
export function buildQuestionBabySummary(profile: FeedingProfile): QuestionBabySummary {
  const { age, baby } = profile;
  return {
    ageMonths: age.actual.months,
    correctedAgeMonths: age.corrected?.months ?? null,
    feedingStyle: baby.feedingStyle,
    eczemaSeverity: baby.eczemaSeverity,
    diet: baby.diet,
    exclusions: listExclusions(profile).map(({ name, cause }) => ({ name, cause })),
  };
}
