import { selectDoctorVisits } from '@/db/recordQueries';
import type { AllergenAction } from '@/domain/allergens/allergenActions';
import { EMPTY_BABY_DRAFT, type BabyDraft } from '@/domain/babies/babyDraft';
import { createVisitDraft } from '@/domain/visits/visitDraft';
import type { Baby } from '@/lib/types';
import { performAllergenAction } from '@/services/allergenActionService';
import { createBaby, listBabies, updateBaby } from '@/services/babyService';
import {
  createContact,
  deleteContact,
  listContacts,
  updateContact,
} from '@/services/contactService';
import { setFoodAvoidance, setFoodToRetry } from '@/services/foodStateService';
import { saveTriedReport } from '@/services/triedReportService';
import { deleteVisit, openVisit, saveVisit } from '@/services/visitService';
import { toggleItem } from '@/utils/collections';
import { openTriedDraft } from '@tests/support/triedReports';
import { confirmAlways, type Action, type ActionContext } from './actionContext';
import { DISH_ACTIONS } from './dishActions';
import { MEAL_ACTIONS } from './mealActions';
import { PLAN_ACTIONS } from './planActions';
import { SHOPPING_ACTIONS } from './shoppingActions';

async function pickBaby({ session, pickTarget }: ActionContext): Promise<Baby> {
  return pickTarget(await listBabies(session));
}

function editBaby(getChanges: (baby: Baby, context: ActionContext) => Partial<BabyDraft>): Action {
  return async (context) => {
    const baby = await pickBaby(context);
    await context.waitForInput();
    await updateBaby(context.session, baby, { ...baby, ...getChanges(baby, context) }, context.now);
  };
}

/** Takes the first of `actions` that egg's state permits. */
function changeEggState(actions: AllergenAction[]): Action {
  return async (context) => {
    const { id: babyId } = await pickBaby(context);
    for (const action of actions) {
      const request = { babyId, allergenId: 'egg', action } as const;
      const { status } = await performAllergenAction(
        context.session,
        request,
        confirmAlways,
        context.now,
      );
      if (status === 'done') return;
    }
  };
}

export const ACTIONS = {
  ...MEAL_ACTIONS,
  ...DISH_ACTIONS,
  ...PLAN_ACTIONS,
  ...SHOPPING_ACTIONS,
  addBaby: ({ session, now, text }) =>
    createBaby(session, { ...EMPTY_BABY_DRAFT, name: text, birthDate: '2026-04-01' }, now),
  setIdentity: editBaby((_, { text, pickValue }) =>
    pickValue([
      { name: text },
      { birthDate: '2026-04-02' },
      { dueDate: '2026-04-10' },
      { dueDate: null },
    ]),
  ),
  setFeeding: editBaby((_, { pickValue }) =>
    pickValue([
      { feedingStyle: 'blw' },
      { feedingStyle: 'puree' },
      { foodSource: 'homemade' },
      { diet: 'vegetarian' },
    ]),
  ),
  setEczema: editBaby((_, { pickValue }) => ({
    eczemaSeverity: pickValue(['none', 'mild', 'severe']),
  })),
  toggleAllergy: editBaby((baby, { pickValue }) => ({
    knownAllergenIds: toggleItem(baby.knownAllergenIds, pickValue(['milk', 'sesame'])),
  })),
  async setRetry(context) {
    const key = { babyId: (await pickBaby(context)).id, foodId: 'oats' };
    await setFoodToRetry(context.session, key, context.pickValue([true, false]), context.now);
  },
  async setAvoided(context) {
    const key = { babyId: (await pickBaby(context)).id, foodId: 'oats' };
    const avoidReason = context.pickValue([null, 'family_choice', 'allergy']);
    const avoidance = { isAvoided: avoidReason !== null, avoidReason };
    await setFoodAvoidance(context.session, key, avoidance, context.now);
  },
  /** Reports or withdraws a food, an allergen or a species. */
  async editTriedReport(context) {
    const { session, now, pickValue } = context;
    const { id: babyId } = await pickBaby(context);
    const draft = await openTriedDraft(session, babyId);
    const { foodIds, allergenIds, speciesIds } = draft.report;
    const changes = pickValue([
      { foodIds: toggleItem(foodIds, 'oats') },
      { allergenIds: toggleItem(allergenIds, 'egg') },
      { speciesIds: toggleItem(speciesIds, 'almond') },
    ]);
    await context.waitForInput();
    await saveTriedReport(
      session,
      babyId,
      { ...draft, report: { ...draft.report, ...changes } },
      now,
    );
  },
  advanceEgg: changeEggState(['start', 'introduce', 'resume']),
  pauseEgg: changeEggState(['pause', 'resume', 'start']),
  /** Records a visit, or corrects or deletes the latest one. */
  async editVisit(context) {
    const { session, now, text, pickValue } = context;
    const { id: babyId } = await pickBaby(context);
    const [visit] = await selectDoctorVisits(session.database, babyId);
    if (visit && pickValue([true, false, false, false, false]))
      return deleteVisit(session, visit, now);

    const snapshot = await openVisit(session, { babyId, visitId: visit?.id }, now);
    const answer = pickValue(['cleared', 'allergy', 'waiting']);
    const outcomes = createVisitDraft(snapshot.visit).outcomes.map((outcome) => ({
      ...outcome,
      answer,
    }));
    const date = pickValue(['2026-12-31', '2027-01-01']);
    await context.waitForInput();
    await saveVisit(session, snapshot, { date, outcomes, note: text }, now);
  },
  /** Adds a phone number, or corrects or deletes the first one. */
  async editContact({ session, now, text, pickValue, waitForInput }) {
    const [contact] = await listContacts(session);
    if (!contact) return createContact(session, { name: text, phoneNumber: '555-0100' }, now);

    const changes = pickValue([{ name: text }, { phoneNumber: '555-0142' }, null]);
    await waitForInput();
    if (!changes) return deleteContact(session, contact, now);
    await updateContact(session, contact, { ...contact, ...changes }, now);
  },
} satisfies Record<string, Action>;

export type ActionName = keyof typeof ACTIONS;
