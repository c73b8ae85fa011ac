import { renderDaycareSheet } from '@/reports/daycareSheet';
import { renderDoctorReport } from '@/reports/doctorReport';
import { createContact } from '@/services/contactService';
import { getDaycareSheet, getDoctorReport } from '@/services/reportService';
import { openVisit, saveVisit } from '@/services/visitService';
import { createDateFormatter } from '@/utils/formatDate';
import {
  BABY_ID,
  buildCustomFood,
  buildFoodLog,
  buildFoodState,
  NOW,
  TODAY,
} from '@tests/support/factories';
import { extractText } from '@tests/support/markup';
import { RELATED_FOODS } from '@tests/support/relatedFoods';
import { createSeededSession, type SessionSeed } from '@tests/support/seededSession';
import { buildAnsweredDraft } from '@tests/support/visits';
import { createSessionAfterHives } from '@tests/support/visitSession';

const formatter = createDateFormatter({ languageTag: 'en-US', uses24HourClock: false }, TODAY);

const MARKUP_SEED: SessionSeed = {
  baby: { name: '<img src=x>' },
  customFoods: [buildCustomFood({ name: '<img src=y>' })],
  foodLogs: [buildFoodLog({ foodId: 'custom:injera', reaction: 'moderate', note: '<img src=z>' })],
};

const OAT_FPIES_SEED: SessionSeed = {
  foods: RELATED_FOODS,
  foodStates: [buildFoodState({ foodId: 'oats', isAvoided: true, avoidReason: 'fpies' })],
};

async function createDoctorReport(seed: SessionSeed) {
  const session = await createSeededSession(seed);
  return renderDoctorReport(await getDoctorReport(session, BABY_ID, TODAY), formatter);
}

async function createDaycareSheet(seed: SessionSeed, emergencyNumber: string | null = '911') {
  const session = await createSeededSession(seed);
  return renderDaycareSheet(
    await getDaycareSheet(session, BABY_ID, TODAY),
    formatter,
    emergencyNumber,
  );
}

function buildCustomFoods(count: number) {
  return Array.from({ length: count }, (_, index) =>
    buildCustomFood({ id: `custom:food ${index}`, name: `Food ${index}` }),
  );
}

describe('the doctor report', () => {
  it('puts reactions first', async () => {
    expect(extractText(await createDoctorReport({}))).toMatch(
      /Reactions \(0\).*Allergens.*Foods tried \(0\)/,
    );
  });

  it('lists a reaction with its food, symptoms, severity and delay', async () => {
    const log = buildFoodLog({
      foodId: 'egg',
      reaction: 'moderate',
      symptoms: ['eyelid_swelling'],
      reactionOnsetAt: '2027-01-08T12:25:00.000Z',
    });

    const text = extractText(await createDoctorReport({ foodLogs: [log] }));

    expect(text).toContain(
      'Moderate · Egg Meal Jan 8, 2027, 12:00 PM Suspected Egg · Amount: some · Contains egg Symptoms Puffy eyes Onset 25 min',
    );
  });

  it('says when the allergens of a reaction’s food are unknown', async () => {
    const foodLogs = [buildFoodLog({ foodId: 'satay', reaction: 'moderate' })];

    expect(extractText(await createDoctorReport({ foodLogs }))).toContain(
      'Satay · Amount: some · Allergens unknown',
    );
  });

  it('counts the exposures to an allergen across its foods', async () => {
    const foodLogs = [buildFoodLog({ foodId: 'yogurt' }), buildFoodLog({ foodId: 'cheddar' })];

    const text = extractText(await createDoctorReport({ foodLogs }));

    expect(text).toContain('Milk Cheddar · Yogurt Not started – – Jan 8, 2027 2');
  });

  it('shows the outcome and the note of a visit', async () => {
    const session = await createSessionAfterHives(['egg', 'banana']);
    const snapshot = await openVisit(session, { babyId: BABY_ID }, NOW);
    const draft = buildAnsweredDraft(snapshot, { egg: 'allergy', banana: 'cleared' });
    await saveVisit(session, snapshot, { ...draft, note: '<b>Retest' }, NOW);

    const markup = renderDoctorReport(await getDoctorReport(session, BABY_ID, TODAY), formatter);

    expect(extractText(markup)).toContain(
      'Jan 9, 2027 Confirmed allergy: Egg Cleared: Banana &#60;b&#62;Retest',
    );
  });

  it('counts any food among the known allergies', async () => {
    const markup = await createDoctorReport({
      ...OAT_FPIES_SEED,
      baby: { knownAllergenIds: ['milk'] },
    });

    expect(extractText(markup)).toContain('Known allergies: milk and oats (FPIES)');
  });

  it('escapes markup in names and notes', async () => {
    const markup = await createDoctorReport(MARKUP_SEED);

    expect(markup).not.toContain('<img');
    expect(markup).toContain('&#60;img src=z&#62;');
  });
});

describe('the daycare sheet', () => {
  it('lists a known allergy under the foods not to serve', async () => {
    const markup = await createDaycareSheet({ baby: { knownAllergenIds: ['milk'] } });

    expect(extractText(markup)).toContain('Do not serve Anything with milk (known allergy)');
  });

  it('gives the reason for an avoided food, and what it hides in', async () => {
    expect(extractText(await createDaycareSheet(OAT_FPIES_SEED))).toContain(
      'Oats (FPIES) Also oat cereal, oat drink, rusks',
    );
  });

  it('has the family’s phone numbers', async () => {
    const session = await createSeededSession();
    await createContact(session, { name: 'Mom', phoneNumber: '555-0142' }, NOW);

    const markup = renderDaycareSheet(
      await getDaycareSheet(session, BABY_ID, TODAY),
      formatter,
      '911',
    );

    expect(extractText(markup)).toMatch(/call the family\. Mom ?: 555-0142/);
  });

  it('shortens a long list of foods already eaten', async () => {
    const customFoods = buildCustomFoods(40);
    const foodLogs = customFoods.map(({ id }) => buildFoodLog({ foodId: id }));

    expect(await createDaycareSheet({ customFoods, foodLogs })).toContain('and 26 more');
  });

  it('never shortens the foods to avoid', async () => {
    const customFoods = buildCustomFoods(40);
    const foodStates = customFoods.map(({ id }) => buildFoodState({ foodId: id, isAvoided: true }));

    const markup = await createDaycareSheet({ customFoods, foodStates });

    expect(markup.match(/Food \d+/g)).toHaveLength(40);
  });

  it('gives epinephrine first, then the call, each position, the second dose and CPR', async () => {
    expect(extractText(await createDaycareSheet({}))).toMatch(
      /1\. Give epinephrine first.*ambulance.*lying flat.*Never held upright.*on one side.*sitting with legs out.*after 5 minutes.*CPR/,
    );
  });

  it('names no number for an unknown region', async () => {
    expect(await createDaycareSheet({}, null)).toContain('Call your local emergency number');
  });

  it('escapes markup in names', async () => {
    const markup = await createDaycareSheet(MARKUP_SEED);

    expect(markup).not.toContain('<img');
    expect(markup).toContain('&#60;img src=y&#62;');
  });
});
