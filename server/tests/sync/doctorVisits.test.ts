import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { ARRIVAL_ORDERS, pushConcurrentEdits } from '../support/conflicts.js';
import { createOwner } from '../support/households.js';
import {
  buildDoctorVisit,
  buildProgress,
  buildVisitOutcomes,
  LATER_INSTANT,
} from '../support/records.js';
import { pullPage, storeRecord } from '../support/sync.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

it('returns a stored visit in the pull', async () => {
  const owner = await createOwner(server);
  const visit = buildDoctorVisit({ note: 'Skin test next month' });

  await storeRecord(owner, '/doctorvisits', visit);

  expect((await pullPage(owner)).doctorVisits).toMatchObject([visit]);
});

it('stores the clearance of 600 reactions', async () => {
  const owner = await createOwner(server);
  const reactions = Array.from({ length: 600 }, () => ({
    logId: randomUUID(),
    foodId: 'egg',
    date: '2027-01-02',
    reaction: 'moderate' as const,
    symptoms: [],
  }));
  const outcomes = buildVisitOutcomes('cleared', 'cleared').map((outcome) => ({
    ...outcome,
    reactions,
  }));

  await storeRecord(owner, '/doctorvisits', buildDoctorVisit({ outcomes }));
  await storeRecord(owner, '/progress', buildProgress({ acknowledgedReactions: reactions }));

  const { doctorVisits, progress } = await pullPage(owner);
  expect(doctorVisits).toMatchObject([{ outcomes }]);
  expect(progress[0]?.acknowledgedReactions).toHaveLength(600);
});

describe.each(ARRIVAL_ORDERS)('two corrections, the $order arriving first', ({ orderItems }) => {
  it('keep a confirmed allergy over a later clearance, and the other changed answer', async () => {
    const changes = orderItems([
      { outcomes: buildVisitOutcomes('allergy', 'waiting') },
      { outcomes: buildVisitOutcomes('cleared', 'cleared'), updatedAt: LATER_INSTANT },
    ]);
    const owner = await createOwner(server);

    const row = await pushConcurrentEdits(owner, '/doctorvisits', buildDoctorVisit(), changes);

    expect(row.outcomes.map(({ answer }) => answer)).toEqual(['allergy', 'cleared']);
  });
});
