import { renderOpenApiDocument } from '../../dev/openApiDocument.js';
import { generateEmail, signIn, type Account } from './accounts.js';
import { createSharedHousehold, inviteAccount } from './households.js';
import { buildJpegBase64, buildReactionPhoto, storeReactionPhoto, uploadFile } from './photos.js';
import {
  buildPlannedMeal,
  buildPlanSettings,
  buildShoppingRecord,
  ONION_STOCK,
} from './planRecords.js';
import {
  BABY_ID,
  buildBaby,
  buildContact,
  buildCustomFood,
  buildDoctorVisit,
  buildFoodLog,
  buildFoodState,
  buildProgress,
  buildQuestionRequest,
  LATER_INSTANT,
} from './records.js';
import type { TestServer } from './testServer.js';

export interface ApiRequest {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
}

export interface ApiScenario {
  owner: Account;
  member: Account;
  invitee: Account;
  /** A valid request about the owner's household, for each operation that takes input. */
  requests: Record<string, ApiRequest>;
}

/** Returns every operation of the OpenAPI document, such as "POST /invitations/{id}/accept". */
export function listApiOperations(): string[] {
  const { paths } = JSON.parse(renderOpenApiDocument()) as { paths: Record<string, object> };
  return Object.entries(paths).flatMap(([path, operationsByMethod]) =>
    Object.keys(operationsByMethod).map((method) => `${method.toUpperCase()} ${path}`),
  );
}

export async function createApiScenario(server: TestServer): Promise<ApiScenario> {
  const { owner, member } = await createSharedHousehold(server);
  const invitee = await signIn(server);
  const { householdId } = owner.user;
  const invitationRequest = { params: { id: await inviteAccount(owner, invitee) } };
  const contentRequest = { query: { since: '0' } };
  const purchase = {
    store: 'fake',
    transactionId: householdId,
    planId: 'yearly',
    expiresAt: LATER_INSTANT,
  };
  const acknowledgedReactions = [{ logId: buildFoodLog().id, reaction: 'severe' as const }];
  const { log, photo } = await storeReactionPhoto(owner);
  await uploadFile(owner, photo.id);

  function buildPushRequest(record: object): ApiRequest {
    return { body: { householdId, items: [{ ...record, baseRevision: null }] } };
  }

  const requests = {
    'POST /auth/code': { body: { email: generateEmail() } },
    'POST /auth/verify': { body: { email: owner.user.email, code: '123456' } },
    'POST /account/reconcile': {
      body: {
        checkpoint: {
          userId: owner.user.id,
          householdId,
          role: 'owner',
          epoch: 1,
          membersChangedAt: LATER_INSTANT,
          memberEmails: [owner.user.email, member.user.email],
        },
      },
    },
    'PATCH /account': { body: { displayName: 'Camille', tipNotifications: true } },
    'DELETE /account': { query: { successorUserId: member.user.id, deleteHousehold: false } },
    'DELETE /household/members/{userId}': { params: { userId: member.user.id } },
    'POST /household/invitations': { body: { email: generateEmail() } },
    'DELETE /household/invitations/{id}': invitationRequest,
    'POST /invitations/{id}/accept': invitationRequest,
    'GET /invitations/{id}/preview': invitationRequest,
    'POST /invitations/{id}/join': {
      ...invitationRequest,
      body: { displayName: 'Sam', choices: [{ babyId: BABY_ID, mergeIntoBabyId: BABY_ID }] },
    },
    'POST /invitations/{id}/decline': invitationRequest,
    'PUT /babies': buildPushRequest(
      buildBaby({ knownAllergenIds: ['egg'], updatedAt: LATER_INSTANT }),
    ),
    'PUT /contacts': buildPushRequest(buildContact()),
    'PUT /customfoods': buildPushRequest(buildCustomFood({ allergenIds: ['wheat'] })),
    'PUT /doctorvisits': buildPushRequest(buildDoctorVisit()),
    'PUT /foodlogs': buildPushRequest(buildFoodLog({ symptoms: ['contact_erythema'] })),
    'PUT /foodstates': buildPushRequest(buildFoodState({ acknowledgedReactions })),
    'PUT /plannedmeals': buildPushRequest(buildPlannedMeal()),
    'PUT /plansettings': buildPushRequest(buildPlanSettings({ daycareWeekdays: [1] })),
    'PUT /shoppingitems': buildPushRequest(buildShoppingRecord({ stock: ONION_STOCK })),
    'PUT /progress': buildPushRequest(buildProgress({ acknowledgedReactions })),
    'PUT /photos': buildPushRequest(buildReactionPhoto(log)),
    'PUT /photos/{id}/file': { params: { id: photo.id }, body: { base64: buildJpegBase64() } },
    'GET /photos/{id}/file': { params: { id: photo.id } },
    'GET /changes': { query: { householdId, since: '0' } },
    'PUT /favorites': { body: { recipeId: 'pear-puree' } },
    'DELETE /favorites': { query: { recipeId: 'pear-puree' } },
    'POST /questions': { body: buildQuestionRequest() },
    'POST /entitlement': { body: { receipt: JSON.stringify(purchase) } },
    'GET /content/tips': contentRequest,
    'GET /content/articles': contentRequest,
    'GET /content/recipes': contentRequest,
    'GET /content/foods': contentRequest,
    'GET /content/allergens': contentRequest,
    'GET /content/terms': contentRequest,
    'GET /health/{conditionCode}': { params: { conditionCode: 'Z91.010' } },
  };
  return { owner, member, invitee, requests };
}

/** Percent-encodes every byte. Unlike encodeURIComponent, it accepts a lone surrogate. */
export function encodeParameter(value: unknown): string {
  const text = typeof value === 'string' ? value : JSON.stringify(value ?? null);
  return Buffer.from(text).toString('hex').replaceAll(/../g, '%$&');
}

export async function sendOperation(
  api: Account['api'],
  operation: string,
  { params = {}, query = {}, body }: ApiRequest = {},
): Promise<number> {
  const [method = '', pathTemplate = ''] = operation.split(' ');
  const path = pathTemplate.replaceAll(/{(\w+)}/g, (_, name: string) =>
    encodeParameter(params[name]),
  );
  const pairs = Object.entries(query).map(([name, value]) => `${name}=${encodeParameter(value)}`);
  const response = await api.send(method, `${path}?${pairs.join('&')}`, body);
  return response.status;
}
