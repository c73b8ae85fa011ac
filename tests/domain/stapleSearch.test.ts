import { searchFoods, type MealOptions } from '@/domain/logging/mealOptions';
import { getMealOptions } from '@/services/mealService';
import { BABY_ID, TODAY } from '@tests/support/factories';
import { createSeededSession } from '@tests/support/seededSession';
import { STARTER_FOODS } from '../../scripts/starterContent';

/** Each entry is `query=foodId`, or only the query where the two are equal. */
const QUERIES_BY_CUISINE = {
  'South Asian': `roti, chapati=roti, dahi=yogurt, curd=yogurt, ragi, suji=semolina,
    moong dal=mung-beans, toor dal=pigeon-peas, khichdi, idli, dosa, poha, upma, paneer, ghee,
    lauki=bottle-gourd, bhindi=okra, sabudana=tapioca, makhana, dalia=bulgur, chikoo=sapodilla,
    besan=chickpea-flour, jaggery=added-sugar, surmai=king-mackerel`,
  Mexican: `frijoles=black-beans, tortilla=corn-tortilla, nopales, aguacate=avocado,
    calabacita=zucchini, chayote, elote=corn, tamales=tamal, atole, queso fresco=queso-fresco,
    sopa de fideo=pasta, caldo de pollo=chicken-broth, platano=banana, jicama, arroz=rice, mamey,
    camote=sweet-potato, pozole=hominy, jitomate=tomato, quesadilla`,
  Chinese: `congee, jook=congee, bok choy=bok-choy, doufu=tofu, mantou, gai lan=gai-lan,
    winter melon=winter-melon, steamed egg=egg, dumplings, lotus root=lotus-root, chinese yam=yam,
    red dates=jujube, millet porridge=millet, lychee, wonton=wontons, napa cabbage=napa-cabbage,
    soy milk=soy-milk`,
  Nigerian: `egusi, ogi, pap=ogi, akamu=ogi, moi moi=moi-moi, eba=garri, garri, amala,
    pounded yam=pounded-yam, ewedu=jute-leaves, ugu, jollof=jollof-rice, dodo=plantain, akara,
    okro=okra, ogbono, tuwo=rice, stockfish, tom brown=tom-brown, indomie=instant-noodles`,
  everyday: 'formula=infant-formula, crackers, pizza, macadamia, lobster',
};

let options: MealOptions;

beforeAll(async () => {
  const session = await createSeededSession({ foods: STARTER_FOODS });
  options = await getMealOptions(session, BABY_ID, TODAY);
});

function listMatchIds(query: string) {
  return searchFoods(options, query).matches.map(({ id }) => id);
}

describe.each(Object.entries(QUERIES_BY_CUISINE))('a search for %s staples', (_, entries) => {
  const cases = entries.split(/,\s+/).map((entry) => {
    const [query = '', foodId = query] = entry.split('=');
    return { query, foodId };
  });

  it.each(cases)('leads $query with $foodId', ({ query, foodId }) => {
    expect(listMatchIds(query)[0]).toBe(foodId);
  });
});

it.each([
  ['plátano', ['banana', 'plantain']],
  ['mutton', ['goat', 'lamb']],
  ['crayfish', ['crayfish', 'dried-shrimp']],
  ['deli meat', ['deli-meat', 'ham']],
  ['hypoallergenic formula', ['hypoallergenic-formula', 'infant-formula']],
])('offers both meanings of %j first', (query, foodIds) => {
  expect(listMatchIds(query).slice(0, 2).sort()).toEqual(foodIds);
});
