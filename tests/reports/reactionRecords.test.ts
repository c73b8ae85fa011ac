import { renderReactionRecords } from '@/reports/reactionRecords';
import { getDoctorReport } from '@/services/reportService';
import type { Session } from '@/services/session';
import { openVisit, saveVisit } from '@/services/visitService';
import { createDateFormatter } from '@/utils/formatDate';
import { CAREGIVER, OWNER } from '@tests/support/accountFixtures';
import { BABY_ID, buildFoodLog, NOW, TODAY } from '@tests/support/factories';
import { editLogs } from '@tests/support/mealEdits';
import { addPhoto } from '@tests/support/photos';
import { createSeededSession, type SessionSeed } from '@tests/support/seededSession';
import { buildAnsweredDraft } from '@tests/support/visits';
import { buildHivesLog } from '@tests/support/visitSession';

const formatter = createDateFormatter({ languageTag: 'en-US', uses24HourClock: false }, TODAY);
const eggLog = buildFoodLog({ foodId: 'egg', amount: 'taste', reaction: 'mild' });

async function renderMarkup(session: Session) {
  const { reactions } = await getDoctorReport(session, BABY_ID, TODAY);
  return renderReactionRecords(reactions, formatter).markup;
}

async function renderRows(seed: SessionSeed) {
  return parseRows(await renderMarkup(await createSeededSession(seed)));
}

/** Returns the text of the only reaction's rows, by title. */
function parseRows(markup: string) {
  const rows = [...markup.matchAll(/<th>(.*?)<\/th>(.*?)<\/tr>/gs)].map(([, title, cell = '']) => [
    title,
    cell.replace(/(<[^>]*>|\s)+/g, ' ').trim(),
  ]);
  return Object.fromEntries(rows);
}

describe('a reaction in the doctor report', () => {
  it('gives the amount of each suspected and ruled-out food', async () => {
    const bananaLog = buildFoodLog({ mealId: eggLog.mealId, amount: 'none', isRuledOut: true });

    expect(await renderRows({ foodLogs: [eggLog, bananaLog] })).toMatchObject({
      Suspected: 'Egg · Amount: a taste · Contains egg',
      'Ruled out by family': 'Banana · Amount: none eaten',
    });
  });

  it('sets apart a symptom that was added after the doctor cleared the food', async () => {
    const hivesLog = buildHivesLog('egg');
    const session = await createSeededSession({ foodLogs: [hivesLog] });
    const snapshot = await openVisit(session, { babyId: BABY_ID }, NOW);
    await saveVisit(session, snapshot, buildAnsweredDraft(snapshot, { egg: 'cleared' }), NOW);

    await editLogs(session, [hivesLog], { symptoms: ['localized_urticaria', 'bloody_stool'] });

    expect(parseRows(await renderMarkup(session))).toMatchObject({
      'Added after the doctor’s visit': 'Blood in poop',
    });
  });

  it('mentions no visit for a reaction that had none', async () => {
    expect(await renderRows({ foodLogs: [buildHivesLog('egg')] })).not.toHaveProperty(
      'Added after the doctor’s visit',
    );
  });

  it('gives the onset in the time zone of the meal', async () => {
    const log = { ...eggLog, utcOffsetMinutes: 660, reactionOnsetAt: '2027-01-08T14:10:00.000Z' };

    expect(await renderRows({ foodLogs: [log] })).toMatchObject({
      Meal: 'Jan 8, 2027, 11:00 PM',
      Onset: '2 hr 10 min after the meal (Jan 9, 2027, 1:10 AM)',
    });
  });

  it('gives the duration, what was done, the note and the reporter', async () => {
    const log = buildFoodLog({
      reaction: 'mild',
      reactionDurationMinutes: 30,
      treatments: ['antihistamine', 'doctor_call'],
      reactionNote: 'On the chin',
      reportedByUserId: CAREGIVER.userId,
    });
    const members = [OWNER, { ...CAREGIVER, displayName: 'Sam' }];

    expect(await renderRows({ foodLogs: [log], members })).toMatchObject({
      Duration: 'About 30 min',
      'Given or done': 'Gave an antihistamine; Called the doctor',
      Notes: 'On the chin',
      'Reported by': 'Sam',
    });
  });

  it('says what was not recorded', async () => {
    expect(await renderRows({ foodLogs: [eggLog] })).toMatchObject({
      Symptoms: 'Not recorded',
      Onset: 'Not recorded',
      Duration: 'Not recorded',
      'Given or done': 'Not recorded',
    });
  });
});

describe('photos in the doctor report', () => {
  it('are embedded as data URIs, under their own reaction only', async () => {
    const otherLog = buildFoodLog({ reaction: 'mild' });
    const session = await createSeededSession({ foodLogs: [eggLog, otherLog] });
    const { base64 } = await addPhoto(session, eggLog);

    expect((await renderMarkup(session)).match(/src=".*?"/g)).toEqual([
      `src="data:image/jpeg;base64,${base64}"`,
    ]);
  });

  it('stop at 30, and the report counts the rest', async () => {
    const session = await createSeededSession({ foodLogs: [eggLog] });
    for (let index = 0; index < 32; index += 1) await addPhoto(session, eggLog);

    const markup = await renderMarkup(session);

    expect(markup.match(/<img/g)).toHaveLength(30);
    expect(markup).toContain('Not included: 2 photos');
  });
});
