import { combinePhrases, defineTerms } from './defineTerms.js';

/** Leaves out cream and yogurt: "hazelnut yogurt" is usually dairy. */
function listNutForms(nut: string): string {
  return combinePhrases(nut, 'nut, milk, butter, nut butter, flour');
}

const treeNutSpecies = defineTerms({ allergenIds: ['treenut'], isSpecies: true }, [
  {
    name: 'Almond',
    foodId: 'almond',
    aliases: `marzipan, almondmilk, lait d’amande, leche de almendras,
      amande, d’amande, almendra, mandel, mandeln, mandorle, badam,
      orgeat, ${listNutForms('almond')}`,
  },
  {
    name: 'Cashew',
    foodId: 'cashew',
    aliases: `cashewnut, cashew cream, lait de cajou, leche de anacardo,
      noix de cajou, anacardo, kaju, ${listNutForms('cashew')}`,
  },
  {
    name: 'Hazelnut',
    foodId: 'hazelnut',
    aliases: `hazel nut, filbert, cobnut, noisette, avellana, haselnuss, haselnüsse, nocciole,
      ${listNutForms('hazelnut')}`,
  },
  { name: 'Walnut', foodId: 'walnut', aliases: `walnuss, ${listNutForms('walnut')}` },
  { name: 'Pecan', foodId: 'pecan', aliases: `noix de pécan, ${listNutForms('pecan')}` },
  {
    name: 'Pistachio',
    foodId: 'pistachio',
    aliases: `pistache, pistacchio, pista, ${listNutForms('pistachio')}`,
  },
  {
    name: 'Pine nut',
    foodId: 'pine-nut',
    aliases: 'pinenut, pine kernel, pine seed, pignoli, pignolia, pignon, piñon, pinoli',
  },
  {
    name: 'Macadamia',
    foodId: 'macadamia',
    aliases: `queensland nut, ${listNutForms('macadamia')}`,
  },
  { name: 'Brazil nut', foodId: 'brazil-nut', aliases: 'brazilnut, brazil nut butter' },
  { name: 'Chestnut', foodId: 'chestnut', aliases: 'chestnut flour, châtaigne, marron glacé' },
  { name: 'Hickory nut' },
  { name: 'Pili nut' },
  { name: 'Candlenut', aliases: 'candle nut, kemiri' },
  { name: 'Beechnut' },
  { name: 'Ginkgo nut' },
]);

const otherAllergens = defineTerms({}, [
  {
    name: 'Tree nuts',
    allergenIds: ['treenut'],
    aliases: 'treenut, tree nut butter, fruits à coque, noix',
  },
  {
    name: 'Nuts',
    allergenIds: ['peanut', 'treenut'],
    aliases: 'nutmeat, nut butter, nut milk, nut flour',
  },
  {
    name: 'Peanut',
    allergenIds: ['peanut'],
    foodId: 'peanut-butter',
    aliases: `peanut butter, peanut flour, peanut milk, beurre de cacahuète, beurre d’arachide,
      crema de cacahuate, mantequilla de maní, groundnut, monkey nut, beer nut, goober,
      arachis, arachide, d’arachide, cacahuète, cacahuate, erdnuss, erdnüsse, bamba`,
  },
  {
    name: 'Sesame',
    allergenIds: ['sesame'],
    foodId: 'tahini',
    aliases: `sesame butter, sesame flour, pasta de ajonjolí,
      tahini, tahina, tahin, tehina, benne, benniseed, gingelly,
      til, simsim, sesamum, sesamo, sesam, gomasio, gomashio`,
  },
  {
    name: 'Sesame oil',
    allergenIds: ['sesame'],
    foodId: 'sesame-oil',
    isLowInAllergenProtein: true,
    aliases: 'sesame seed oil',
  },
]);

const soyTerms = defineTerms({ allergenIds: ['soy'] }, [
  {
    name: 'Soy',
    aliases: `soya, soja, soia, soybean, soyabean, soy bean, soya bean, soymilk, soy nut, soynut,
      soy nut butter, glycine max, okara, yuba, kinako, doenjang, tvp,
      textured vegetable protein,
      lait de soja, leche de soya, yaourt au soja,
      ${combinePhrases('soy, soya, soybean, soya bean', 'milk, cream, butter, yogurt, yoghurt, flour')}`,
  },
  { name: 'Tofu', foodId: 'tofu', aliases: 'bean curd, soybean curd, soya bean curd' },
  { name: 'Edamame', foodId: 'edamame', aliases: 'edamame bean' },
  { name: 'Natto', foodId: 'natto' },
  { name: 'Tempeh', foodId: 'tempeh' },
  { name: 'Tamari', isLowInAllergenProtein: true, aliases: 'tamari soy sauce, tamari soya sauce' },
]);

/** Seeds, and foods that are named like a nut without being one of the nine allergens. */
const harmlessTerms = defineTerms({}, [
  {
    name: 'Coconut',
    foodId: 'coconut',
    aliases: 'noix de coco, copra, coconut meat, coconut flour, coconut butter',
  },
  {
    name: 'Coconut milk',
    foodId: 'coconut-milk',
    aliases: 'coconutmilk, coconut cream, cream of coconut, lait de coco, leche de coco',
  },
  { name: 'Nutmeg', foodId: 'nutmeg', aliases: 'nut meg, noix de muscade, mace' },
  { name: 'Water chestnut', foodId: 'water-chestnut', aliases: 'châtaigne d’eau' },
  { name: 'Tiger nut', aliases: 'tigernut, chufa, tiger nut flour, tigernut flour' },
  {
    name: 'Sunflower',
    foodId: 'sunflower-seed-butter',
    aliases: combinePhrases('sunflower, sunflower seed', 'butter, flour'),
  },
  {
    name: 'Pumpkin seeds',
    foodId: 'pumpkin-seeds',
    aliases: 'pumpkin kernel, pumpkin seed butter, pumpkin seed flour',
  },
  { name: 'Chia', foodId: 'chia-seeds', aliases: 'chia flour' },
  { name: 'Flaxseed', foodId: 'flaxseed', aliases: 'flax, linseed, flaxseed flour, linseed flour' },
  { name: 'Hemp', foodId: 'hemp-seeds', aliases: 'hempseed, hemp milk, hemp flour' },
  { name: 'Poppy seed', foodId: 'poppy-seeds', aliases: 'poppy, poppyseed' },
]);

export const nutAndSeedTerms = [
  ...treeNutSpecies,
  ...otherAllergens,
  ...soyTerms,
  ...harmlessTerms,
];
