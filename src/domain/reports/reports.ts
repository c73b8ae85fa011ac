import type { Baby, Contact, FoodLog, Texture } from '@/lib/types';
import { groupBy, sortByKeys } from '@/utils/collections';
import type { BabyAge } from '@/domain/babies/age';
import type { AllergenStatus } from '@/domain/allergens/allergenState';
import { isAllergenExposure, sortFoodsByName, type FoodSummary } from '@/domain/foods/catalog';
import type { IsoDate } from '@/utils/dates';
import { getExposureTime, isFoodEaten } from '@/domain/foods/feedingHistory';
import type { FeedingProfile } from '@/domain/foods/feedingProfile';
import { listFoodStatuses, type FoodStatus } from '@/domain/foods/foodStatus';
import { isLogEaten } from '@/domain/logging/meals';
import { readFoodValues } from '@/domain/logging/recordedValues';
import type { ReportedReaction } from '@/domain/reports/reportedReactions';
import {
  listFoodExclusions,
  type DetailedExclusion,
} from '@/domain/feedingSummary/containingFoods';
import { buildFeedingSummary, type FeedingSummary } from '@/domain/feedingSummary/feedingSummary';
import type { VisitSummary } from '@/domain/visits/visitSummary';

export type ReportHeader = { baby: Baby; age: BabyAge; date: IsoDate };

export type AllergenRecord = AllergenStatus & {
  /** The logs with an amount other than none, of foods with enough of its protein. */
  exposureCount: number;
  eatenFoods: FoodSummary[];
};

export type DoctorReport = ReportHeader & {
  /** Newest first. */
  reactions: ReportedReaction[];
  allergens: AllergenRecord[];
  foodExclusions: DetailedExclusion[];
  /** Newest first. */
  visits: VisitSummary[];
  /** By name. */
  triedFoods: FoodStatus[];
};

export type DaycareSheet = ReportHeader &
  FeedingSummary & {
    contacts: Contact[];
    /** The textures eaten recently, most frequent first. */
    textures: Texture[];
  };

export function buildDoctorReport(
  profile: FeedingProfile,
  reactions: ReportedReaction[],
  visits: VisitSummary[],
): DoctorReport {
  const foods = sortFoodsByName(profile.recordedFoods);
  return {
    ...buildHeader(profile),
    reactions,
    allergens: profile.allergenStatuses.map((status) =>
      buildAllergenRecord(profile, status, foods),
    ),
    foodExclusions: listFoodExclusions(profile),
    visits,
    triedFoods: listFoodStatuses(profile, foods).filter((status) => status.isTried),
  };
}

export function buildDaycareSheet(
  profile: FeedingProfile,
  recentLogs: FoodLog[],
  contacts: Contact[],
): DaycareSheet {
  return {
    ...buildHeader(profile),
    ...buildFeedingSummary(profile),
    contacts,
    textures: rankTextures(recentLogs),
  };
}

function buildHeader({ baby, age, today }: FeedingProfile): ReportHeader {
  return { baby, age, date: today };
}

function buildAllergenRecord(
  profile: FeedingProfile,
  status: AllergenStatus,
  foods: FoodSummary[],
): AllergenRecord {
  const eatenFoods = foods.filter(
    (food) =>
      isAllergenExposure(food, status.allergenId, getExposureTime(profile, food.id)) &&
      isFoodEaten(profile, food.id),
  );
  const exposureCount = eatenFoods.reduce(
    (total, food) => total + (profile.logAggregates.get(food.id)?.eatenCount ?? 0),
    0,
  );
  return { ...status, exposureCount, eatenFoods };
}

function rankTextures(logs: FoodLog[]): Texture[] {
  const textures = logs.filter(isLogEaten).flatMap((log) => readFoodValues(log).form ?? []);
  const groups = [...groupBy(textures, (texture) => texture).values()];
  return sortByKeys(groups, (group) => [-group.length]).map(([texture]) => texture);
}
