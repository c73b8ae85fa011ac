import { groupArticles } from '@/domain/advice/articles';
import { getDailyTip } from '@/domain/dashboard/tips';
import type { Stage } from '@/lib/types';
import { listArticles } from '@/services/adviceService';
import { listContent } from '@/services/contentService';
import type { Session } from '@/services/session';
import { listDates } from '@/utils/dates';
import { buildBaby, NOW } from '@tests/support/factories';
import { createStarterDevice } from './devices';

let session: Session;

beforeAll(async () => {
  ({ session } = await createStarterDevice().signIn());
});

it.each<[string, Stage, string]>([
  ['choking?', 2, 'choking-first-aid-for-babies'],
  ['choked', 2, 'choking-first-aid-for-babies'],
  ['choked', 4, 'choking-first-aid-for-toddlers'],
  ['What do I do if my baby is CHOKING!', 1, 'choking-first-aid-for-babies'],
  ['heimlich', 3, 'choking-first-aid-for-babies'],
  ['heimlich', 4, 'choking-first-aid-for-toddlers'],
  ['cpr', 2, 'choking-first-aid-for-babies'],
  ['gagged', 2, 'gagging-or-choking'],
  ['anaphylaxis', 2, 'recognizing-a-reaction'],
  ['anaphylactic', 4, 'recognizing-a-reaction'],
  ['allergy', 2, 'recognizing-a-reaction'],
  ['vomit', 2, 'recognizing-a-reaction'],
  ['threw up', 2, 'recognizing-a-reaction'],
  ['EpiPen', 2, 'using-epinephrine'],
  ['milk allergy', 2, 'living-with-milk-allergy'],
  ['egg ladder', 4, 'milk-and-egg-ladders'],
  ['coeliac', 3, 'celiac-disease-and-gluten'],
  ['spit up', 1, 'reflux-and-solids'],
  ['arsenic', 2, 'heavy-metals-in-baby-food'],
  ['B12', 3, 'vegetarian-and-vegan-babies'],
  ['chocking', 2, 'choking-first-aid-for-babies'],
  ['diarrhoea', 2, 'recognizing-a-reaction'],
  ['rash', 2, 'recognizing-a-reaction'],
  ['constipated', 1, 'constipation-after-starting-solids'],
])('finds for %j at stage %i the starter article %s first', async (query, stage, expectedId) => {
  const listings = await listArticles(session, NOW);

  const [section] = groupArticles(listings ?? [], { stage, query });

  expect(section?.listings[0]?.article.id).toBe(expectedId);
});

it('repeats no starter tip within 14 days for a free parent, from 4 to 18 months', async () => {
  const tips = await listContent(session, 'tips');
  const baby = buildBaby({ birthDate: '2026-09-01' });

  const bodies = listDates('2027-01-01', 430).map(
    (date) => getDailyTip(tips ?? [], baby, date, false).tip?.body,
  );

  expect(
    bodies.filter((body, index) => bodies.slice(index + 1, index + 15).includes(body)),
  ).toEqual([]);
});
