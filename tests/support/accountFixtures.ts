import type { AxiosAdapter } from 'axios';
import type { Member, Overview, Reconciliation, User } from '@/lib/types';
import { buildBaby } from '@tests/support/factories';
import { respondWithJson } from '@tests/support/testNetwork';
import { TEST_USER } from '@tests/support/testSession';

export const OWNER: Member = {
  userId: TEST_USER.id,
  email: TEST_USER.email,
  displayName: null,
  role: 'owner',
};

export const CAREGIVER: Member = {
  userId: '00000000-0000-4000-8000-0000000000a2',
  email: 'sam@spoonlet.test',
  displayName: 'Sam',
  role: 'member',
};

/** Created after the default baby, which therefore stays the active one. */
export const TWIN = buildBaby({
  id: '00000000-0000-4000-8000-0000000000c2',
  name: 'Noé',
  knownAllergenIds: ['milk'],
  createdAt: '2027-01-02T12:00:00.000Z',
});

/** Answers `POST /account/reconcile`. */
export function respondWithAccount(
  overrides: Partial<User> = {},
  status: Reconciliation['status'] = 'active',
): AxiosAdapter {
  const user = { ...TEST_USER, ...overrides };
  const checkpoint = {
    userId: user.id,
    householdId: user.householdId,
    role: user.role,
    epoch: 0,
    membersChangedAt: user.createdAt,
    memberEmails: [user.email],
  };
  return respondWithJson({
    status,
    isRestored: false,
    isTransferred: false,
    user,
    checkpoint,
  } satisfies Reconciliation);
}

export const EMPTY_OVERVIEW: Overview = {
  entitlement: { entitlement: 'free', entitlementExpiresAt: null, isPurchaser: false },
  favorites: [],
  questions: [],
  invitations: [],
  contentCursors: {
    foods: '1',
    allergens: '1',
    tips: '1',
    articles: '1',
    recipes: '1',
    terms: '1',
  },
  healthInfoRevisions: {},
};

const NO_CONTENT_CHANGES = respondWithJson({ items: [], removedIds: [], cursor: '1' });

/** Routes for `renderApp` that accept the default baby and report nothing new. */
export const ONLINE_ROUTES: Record<string, AxiosAdapter> = {
  'PUT /babies': respondWithJson({
    results: [{ status: 'accepted', item: { ...buildBaby(), revision: 1 } }],
  }),
  'GET /changes': respondWithJson({
    babies: [],
    contacts: [],
    customFoods: [],
    doctorVisits: [],
    foodLogs: [],
    foodStates: [],
    progress: [],
    members: null,
    invitationIds: [],
    cursor: '1',
    hasMore: false,
  }),
  'POST /account/reconcile': respondWithAccount(),
  'GET /overview': respondWithJson(EMPTY_OVERVIEW),
  'GET /entitlement': respondWithJson(EMPTY_OVERVIEW.entitlement),
  'GET /content/foods': NO_CONTENT_CHANGES,
  'GET /content/allergens': NO_CONTENT_CHANGES,
  'GET /content/tips': NO_CONTENT_CHANGES,
  'GET /content/articles': NO_CONTENT_CHANGES,
  'GET /content/recipes': NO_CONTENT_CHANGES,
  'GET /content/terms': NO_CONTENT_CHANGES,
};
