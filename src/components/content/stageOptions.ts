import { STAGES } from '@/domain/babies/age';
import { STAGE_AGE_LABELS } from '@/utils/labels';

export const STAGE_OPTIONS = STAGES.map((stage) => ({
  value: stage,
  label: STAGE_AGE_LABELS[stage],
}));
