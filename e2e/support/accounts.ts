import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import axios from 'axios';
import { sub } from 'date-fns/sub';
import { toIsoDate } from '@/utils/dates';
import { createApiClient, type ApiClient } from '@/lib/apiClient';
import type {
  AllergenProgress,
  Baby,
  CustomFood,
  FoodLog,
  FoodState,
  PlannedMeal,
} from '@/lib/types';
import type { Credentials } from '@/services/session';
import { MAX_BATCH_SIZE } from '@/sync/push';
import { splitIntoChunks } from '@/utils/collections';
import { buildBaby } from '@tests/support/factories';
import { fetchSignInCode } from '@tests/support/serverProcess';
import { getServerUrl } from './environment';

type Duration = Parameters<typeof sub>[1];

export interface AccountSeed {
  /** Overrides for the default baby, Léa, who is 7 months and 2 weeks old. */
  baby?: Partial<Baby>;
  /** Replaces the default baby. */
  babies?: Baby[];
  customFoods?: CustomFood[];
  foodLogs?: FoodLog[];
  foodStates?: FoodState[];
  plannedMeals?: PlannedMeal[];
  progress?: AllergenProgress[];
}

export function getPastDate(duration: Duration): string {
  return toIsoDate(sub(new Date(), duration));
}

export function getPastInstant(duration: Duration): string {
  return sub(new Date(), duration).toISOString();
}

export function generateEmail(name = 'parent'): string {
  return `${name}@${randomUUID().slice(0, 8)}.test`;
}

export async function fetchCredentials(email: string): Promise<Credentials> {
  await axios.post(`${getServerUrl()}/auth/code`, { email });
  const code = await fetchSignInCode(getServerUrl(), email);
  return (await axios.post(`${getServerUrl()}/auth/verify`, { email, code })).data;
}

export function createAuthorizedClient({ token }: Credentials): ApiClient {
  return createApiClient({ baseURL: getServerUrl() }, { token });
}

/** Creates an account through the API and returns its email address. */
export async function createAccount({ baby, ...seed }: AccountSeed = {}): Promise<string> {
  const credentials = await fetchCredentials(generateEmail());
  const { email, householdId } = credentials.user;
  const headers = { Authorization: `Bearer ${credentials.token}` };
  const defaultBaby = buildBaby({
    birthDate: getPastDate({ months: 7, days: 17 }),
    createdAt: new Date().toISOString(),
    ...baby,
  });

  for (const [type, records] of Object.entries({ babies: [defaultBaby], ...seed })) {
    const allItems = records.map((record) => ({ ...record, baseRevision: null }));
    const url = `${getServerUrl()}/${type.toLowerCase()}`;
    for (const items of splitIntoChunks(allItems, MAX_BATCH_SIZE)) {
      const response = await axios.put(url, { householdId, items }, { headers });
      expect(response.data).toMatchObject({ results: items.map(() => ({ status: 'accepted' })) });
    }
  }
  return email;
}

/** Creates an account with the dev server's demo history and returns its email address. */
export async function createDemoAccount(): Promise<string> {
  const email = generateEmail();
  await axios.post(`${getServerUrl()}/dev/demo-accounts`, { email });
  return email;
}
