import { combinePhrases, defineTerms } from './defineTerms.js';

const saltAndSweeteners = defineTerms({}, [
  {
    name: 'Salt',
    group: 'salt',
    aliases: 'seasalt, salted, brine, sodium chloride, sel, sal, salz',
  },
  {
    name: 'Sugar',
    group: 'sugar',
    aliases: `added sugar, syrup, sucrose, glucose, fructose, dextrose, maltose, molasses, treacle,
      demerara, muscovado, turbinado, jaggery, panela, agave, nectar, cane juice, sweetened, candied,
      caramelized sugar, caramelised sugar, pancake syrup, fondant, icing, jam, sucre, azúcar, zucker`,
  },
  { name: 'Maple syrup', group: 'sugar', foodId: 'maple-syrup' },
  {
    name: 'Honey',
    group: 'honey',
    foodId: 'honey',
    diet: 'vegetarian',
    aliases: 'honeycomb, honeyed, manuka, miel, honig',
  },
]);

const additives = defineTerms({ group: 'additive' }, [
  { name: 'Lecithin', possibleAllergenIds: ['soy'], aliases: 'lecithine, lecitina, e322' },
  {
    name: 'Vegetable protein',
    possibleAllergenIds: ['soy', 'wheat'],
    aliases: 'plant protein, hvp',
  },
  { name: 'Cornstarch', foodId: 'corn' },
  {
    name: 'Oil',
    aliases: `fat, shortening, suet, olein, stearin, palmolein, palm, safflower, cottonseed, grapeseed,
      shea, shea butter, shea nut, shea nut butter, illipe, illipe butter, kokum, algal, algae, dha,
      ara, epa, mct, triglycerides, mortierella alpina, crypthecodinium cohnii, schizochytrium, alpina, cohnii`,
  },
  {
    name: 'Flavoring',
    aliases: `flavouring, flavor, flavour, flavored, flavoured, extract, extractive, essence, aroma,
      oleoresin, smoke, hickory, mesquite, vanillin, ethylvanillin, menthol, msg, glutamate,
      inosinate, guanylate, ribonucleotides, quinine, enhancer, hardwood`,
  },
  {
    name: 'Spices',
    aliases: `herb, seasoning, pepper, peppercorn, anise, aniseed, star anise, bay, caraway, cassia,
      chamomile, chervil, clove, fenugreek, galangal, hibiscus, hops, juniper, lavender, licorice,
      liquorice, lovage, nigella, rose, rosehip, saffron, sage, tarragon, milk thistle`,
  },
  {
    name: 'Thickener',
    aliases: `thickening, starch, maltodextrin, dextrin, polydextrose, gum, guar, guar flour, xanthan,
      gellan, acacia, arabic, tara, tragacanth, locust bean, locust bean flour, carob, carob bean,
      carob flour, konjac, konjac flour, agar, carrageenan, pectin, alginate, cellulose,
      methylcellulose, carboxymethylcellulose, carboxymethyl, hydroxypropyl, microcrystalline, gel,
      gelling, inulin, chicory, psyllium, oligofructose, oligosaccharides, fructooligosaccharides,
      fiber, fibre, distarch`,
  },
  {
    name: 'Emulsifier',
    aliases: `emulsifying, emulsifying salts, stabilizer, stabiliser, monoglycerides, diglycerides,
      glycerides, esters, fatty acids, free fatty acids, polysorbate, sorbitan, monostearate,
      tristearate, stearate, stearoyl, lactylate, datem, pgpr, polyglycerol, polyricinoleate,
      phosphatides, diacetyl, diacetyltartaric, acetylated, humectant, glycerin, glycerine, glycerol,
      propylene, glycol, triacetin, anticaking, anti-caking, antifoaming, dimethylpolysiloxane,
      glazing, wax, beeswax, carnauba, shellac, conditioner, improver, flour improver,
      flour treatment, firming, bulking, sequestrant, carrier, propellant, nitrogen`,
  },
  {
    name: 'Preservative',
    aliases: `antioxidant, acid, acidity, acidulant, acidifier, regulator, citric, lactic, malic,
      acetic, ascorbic, sorbic, benzoic, tartaric, fumaric, adipic, phosphoric, propionic, stearic,
      citrate, lactate, malate, acetate, diacetate, ascorbate, ascorbyl, sorbate, benzoate, tartrate,
      propionate, erythorbate, gluconate, glucono delta lactone, nitrite, nitrate, sulfite, sulphite,
      bisulfite, bisulphite, metabisulfite, metabisulphite, sulfur, sulphur, dioxide, natamycin,
      nisin, edta, bha, bht, tbhq, tocopherols, tocopheryl, mold inhibitor`,
  },
  {
    name: 'Leavening',
    aliases: `raising, soda, bicarbonate, carbonate, cream of tartar, enzyme, rennet, amylase,
      lipase, lactase, protease, papain, chymosin, coagulant, culture, starter, bacteria, probiotic,
      prebiotic, ferment, lactobacillus, bifidobacterium, bifidus, streptococcus, thermophilus,
      bulgaricus, acidophilus, casei, paracasei, lactis, rhamnosus, penicillium, bacillus, bifidum,
      infantis, longum, reuteri, torula`,
  },
  {
    name: 'Coloring',
    aliases: `colouring, color, colour, colored, coloured, annatto, norbixin, carotene, carotenal,
      carotenoids, anthocyanins, curcumin, chlorophyll, chlorophyllin, lutein, lycopene, spirulina,
      tartrazine, allura, titanium, lake, fd, plain caramel, ammonia caramel,
      ${combinePhrases('caramel', 'color, colour, coloring, colouring')}`,
  },
  {
    name: 'Sweetener',
    aliases: `aspartame, acesulfame, sucralose, saccharin, cyclamate, stevia, steviol, glycosides,
      monk fruit, sorbitol, maltitol, mannitol, xylitol, erythritol, isomalt, allulose, sugar alcohol`,
  },
  {
    name: 'Vitamins',
    aliases: `vit, thiamin, thiamine, mononitrate, hydrochloride, hcl, riboflavin, niacin, niacinamide,
      nicotinamide, pantothenic, pantothenate, pyridoxine, biotin, folic, folate, cobalamin,
      cyanocobalamin, cholecalciferol, ergocalciferol, retinol, retinyl, palmitate, phytonadione,
      choline, bitartrate, inositol, taurine, carnitine, cysteine, lysine, methionine, phenylalanine,
      tryptophan, amino, nucleotides, omega, alpha, beta, dl, fucosyllactose, hmo`,
  },
  {
    name: 'Minerals',
    aliases: `calcium, monocalcium, dicalcium, tricalcium, sodium, monosodium, disodium, trisodium,
      tetrasodium, potassium, monopotassium, dipotassium, magnesium, iron, ferrous, ferric,
      electrolytic, zinc, copper, cupric, manganese, selenium, selenite, selenate, iodine, iodide,
      iodate, chromium, molybdenum, phosphorus, ammonium, aluminum, aluminium, silicon, silica,
      silicate, carbon, hydrogen, oxide, hydroxide, chloride, sulfate, sulphate, fumarate, phosphate,
      diphosphate, triphosphate, polyphosphate, pyrophosphate, orthophosphate, tripolyphosphate,
      hexametaphosphate, ferrocyanide`,
  },
]);

export const additiveTerms = [...saltAndSweeteners, ...additives];
