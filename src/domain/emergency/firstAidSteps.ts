import { monthsInYear } from 'date-fns/constants';
import { getBabyAge } from '@/domain/babies/age';
import type { Baby } from '@/lib/types';
import type { IsoDate } from '@/utils/dates';

export type FirstAidAgeGroup = 'infant' | 'child';

export type FirstAidPosition =
  | `${FirstAidAgeGroup}${'BackBlows' | 'Compressions' | 'Breaths'}`
  | 'infantChestThrusts'
  | 'childAbdominalThrusts'
  | 'lyingFlat'
  | 'lyingOnSide'
  | 'sittingWithLegsOut';

export interface FirstAidStep {
  title: string;
  instruction: string;
  position?: FirstAidPosition;
  /** The cases that call for another position. */
  exceptions?: { instruction: string; position: FirstAidPosition }[];
}

/** First aid goes by actual age, never by corrected age. */
export function getFirstAidAgeGroup(baby: Baby, today: IsoDate): FirstAidAgeGroup {
  return getBabyAge(baby, today).actual.months >= monthsInYear ? 'child' : 'infant';
}
