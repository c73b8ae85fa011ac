import axios from 'axios';
import { listBabies } from '@/services/babyService';
import { getPlanOverview } from '@/services/planService';
import { getOnlyItem } from '@tests/support/getOnlyItem';
import { createStarterDevice } from './devices';

it('gives the demo account a plan without a problem or a shortfall', async () => {
  const device = createStarterDevice();
  await axios.post(`${device.serverUrl}/dev/demo-accounts`, { email: device.email });
  const { session } = await device.signIn();
  const baby = getOnlyItem(await listBabies(session));

  const week = (await getPlanOverview(session, baby.id, new Date()))?.week;

  expect(week?.checkedMeals.map(({ problem }) => problem)).toEqual(Array(21).fill(null));
  expect(week?.shortfalls).toEqual([]);
  expect(week?.days[0]?.meals.filter(({ loggedMeal }) => loggedMeal)).toHaveLength(3);
});
