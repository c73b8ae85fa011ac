import { combinePhrases, defineTerms } from './defineTerms.js';

const GRAIN_FORMS = 'flour, semolina, bran, gluten, pasta, noodles, couscous';

const wheatTerms = defineTerms({ allergenIds: ['wheat'] }, [
  {
    name: 'Wheat',
    foodId: 'wheat-flour',
    aliases: `wheat flour, wheatflour, flour, wholewheat, wheatmeal, wheatgerm, wheatberry, wheaten,
      wheat berry, durum, spelt, dinkel, kamut, khorasan, einkorn, emmer, farro, freekeh, triticale,
      triticum, atta, maida, graham, seitan, blé, froment, épeautre, trigo, weizen, weizenmehl,
      frumento, grano duro, tarwe, tarwebloem`,
  },
  {
    name: 'Semolina',
    foodId: 'semolina',
    aliases: 'farina, cream of wheat, semola, sooji, suji, rava',
  },
  { name: 'Couscous', foodId: 'couscous', aliases: 'cous cous' },
  { name: 'Bulgur', foodId: 'bulgur', aliases: 'bulghur, bulgar, burghul, tabbouleh' },
]);

const otherGrains = defineTerms({}, [
  {
    name: 'Oats',
    foodId: 'oats',
    aliases: `oatmeal, oatflakes, oatbran, oatcake, porridge, avena, oat milk, oat cream, oat yogurt,
      oatmilk, lait d’avoine, ${combinePhrases('oat', GRAIN_FORMS)}`,
  },
  {
    name: 'Rice',
    foodId: 'rice',
    aliases: `basmati, arborio, rice milk, rice vermicelli, rice cake, rice cracker, rice paper,
      rice crumb, cream of rice, lait de riz, ${combinePhrases('rice', GRAIN_FORMS)}`,
  },
  {
    name: 'Corn',
    foodId: 'corn',
    aliases: `maize, sweetcorn, cornflour, cornmeal, cornflakes, masa, masa flour, masa harina, hominy,
      grits, corn tortilla, tortilla chips, makki ka atta, ${combinePhrases('corn, maize', GRAIN_FORMS)}`,
  },
  {
    name: 'Barley',
    foodId: 'barley',
    aliases: `malt, malted, malt flour, ${combinePhrases('barley', GRAIN_FORMS)}`,
  },
  {
    name: 'Buckwheat',
    foodId: 'buckwheat',
    aliases: 'buck wheat, buckwheat flour, blé noir, kasha',
  },
  { name: 'Millet', foodId: 'millet', aliases: 'millet flour' },
  { name: 'Ragi', foodId: 'ragi', aliases: 'ragi flour' },
  { name: 'Bajra', foodId: 'bajra', aliases: 'bajra flour' },
  { name: 'Quinoa', foodId: 'quinoa', aliases: 'quinoa flour' },
  { name: 'Teff', foodId: 'teff', aliases: 'teff flour' },
  { name: 'Rye', aliases: 'rye flour, rye bran, rye wholemeal flour' },
  { name: 'Sorghum', foodId: 'sorghum', aliases: 'sorghum flour, jowar, jowar flour' },
  { name: 'Amaranth', foodId: 'amaranth', aliases: 'amaranth flour' },
  {
    name: 'Cassava',
    foodId: 'cassava',
    aliases: 'tapioca, manioc, yuca, cassava flour, tapioca flour, manioc flour',
  },
  { name: 'Arrowroot', aliases: 'arrowroot flour' },
  { name: 'Fonio', foodId: 'fonio', aliases: 'fonio flour' },
  { name: 'Sago' },
]);

/** Each is made from wheat unless the label names another source. */
const unspecifiedGrains = defineTerms({ possibleAllergenIds: ['wheat'] }, [
  { name: 'Gluten', aliases: 'cereals containing gluten, gluten-containing cereals' },
  { name: 'Bran' },
  { name: 'Cereal', group: 'compound', aliases: 'multigrain' },
  {
    name: 'Gluten-free flour',
    group: 'compound',
    aliases: combinePhrases('gluten-free', 'pasta, noodles, bread, breadcrumbs'),
  },
]);

export const grainTerms = [...wheatTerms, ...otherGrains, ...unspecifiedGrains];
