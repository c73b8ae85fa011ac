import type { SparseFoodInput } from '../../src/content/schemas.js';

export const porkAndLamb: SparseFoodInput[] = [
  {
    id: 'lamb',
    name: 'Lamb',
    aliases: [
      'ground lamb',
      'lamb mince',
      'mutton',
      'agneau',
      'gigot',
      'meat',
      'cordero',
      'kharouf',
      'lamb keema',
    ],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'omnivore',
    isIronRich: true,
    illustrationId: 'lamb_chop',
    color: '#D64F5B',
    servingColor: '#9C6650',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Stew shoulder for 2 hours, skim the fat and blend with carrot and broth.',
          foodIds: ['carrot'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Shape ground lamb and mashed eggplant into soft kofta and bake through.',
          foodIds: ['eggplant'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'minced',
          text: 'Mince braised lamb with stewed apricot and mix into a mash.',
          foodIds: ['apricot'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Flatten minted lamb meatballs and simmer them until they crumble easily.',
          foodIds: ['mint'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Chop a mild tagine finely and spoon it over moist couscous.',
          foodIds: ['couscous'],
        },
        {
          texture: 'finger',
          cut: 'shredded',
          text: 'Pick shank meat into short, juicy strands, leaving the sinew behind.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'shredded',
          text: 'Share slow-roasted shoulder, pulled fine and without the crusty outside.',
        },
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Serve ground lamb in shepherd’s pie with plenty of sauce.',
          foodIds: ['potato'],
        },
      ],
    },
    chokingNote:
      'Chops and shanks can leave bone splinters, and the fat is chewy. Take the meat off the bone yourself and feel through it.',
    generalNote:
      'Cook past pink, to 160 °F (71 °C). Merguez and other lamb sausages are too salty and spicy for babies.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'pork',
    name: 'Pork',
    aliases: [
      'pork tenderloin',
      'ground pork',
      'pork mince',
      'pulled pork',
      'porc',
      'filet mignon de porc',
      'meat',
      'cerdo',
      'puerco',
      'zhurou',
      'baboy',
      'thit heo',
    ],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'omnivore',
    isIronRich: true,
    illustrationId: 'chop',
    color: '#F5A3A0',
    servingColor: '#DDB59A',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Poach tenderloin pieces for 15 minutes and blend with stewed apple.',
          foodIds: ['apple'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Steam fingers of ground pork and grated pear until cooked through and soft.',
          foodIds: ['pear'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'minced',
          text: 'Stir finely minced, cooked pork into congee with a little ginger.',
          foodIds: ['rice', 'ginger'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Make flat, salt-free breakfast patties with sage and mashed sweet potato.',
          foodIds: ['sweet-potato'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Simmer ground pork with finely chopped cabbage until both are tender.',
          foodIds: ['cabbage'],
        },
        {
          texture: 'finger',
          cut: 'shredded',
          text: 'Take pulled shoulder out before the barbecue sauce goes on, and chop it short.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'shredded',
          text: 'Offer soft carnitas in fine shreds, skipping the crisp bits.',
        },
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Mince a slice of the family roast and moisten it with applesauce.',
          foodIds: ['applesauce'],
        },
      ],
    },
    chokingNote:
      'Chops turn dry and tough, and crackling is as hard as candy. Choose slow-cooked or ground pork with no bone or gristle.',
    generalNote:
      'For young children, cook every cut to 160 °F (71 °C). This is fresh pork: ham and bacon have their own pages.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'ham',
    name: 'Ham',
    aliases: ['cooked ham', 'deli ham', 'gammon', 'jambon blanc', 'jambon cuit', 'jamón cocido'],
    group: 'protein',
    minAgeMonths: 12,
    minAgeReason:
      'Ham is cured with more salt than a baby’s kidneys handle well. After the first birthday it can be an occasional food, in small amounts.',
    allergenIds: [],
    sourceFoodIds: ['pork'],
    diet: 'omnivore',
    isIronRich: false,
    illustrationId: 'ham',
    color: '#F59AA2',
    servingColor: '#F2A9A6',
    servingByStage: {
      1: [],
      2: [],
      3: [],
      4: [
        {
          texture: 'finger',
          cut: 'shredded',
          text: 'Tear a thin slice of cooked ham into short, narrow shreds.',
        },
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Mince half a slice into hot coquillettes, and add no other salt.',
          foodIds: ['pasta'],
        },
      ],
    },
    chokingNote:
      'A whole slice can fold into a wad, and cubes are rubbery. Trim the rind and shred it finely.',
    generalNote:
      'Choose lower-sodium cooked ham and heat deli slices until steaming. Prosciutto and other raw cured hams are not for this age. Some hams contain milk, soy or wheat.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'bacon',
    name: 'Bacon',
    aliases: ['streaky bacon', 'rashers', 'pancetta', 'lardons', 'tocino', 'back bacon'],
    group: 'protein',
    minAgeMonths: 12,
    minAgeReason:
      'Even one slice uses up much of a baby’s daily salt limit. Save it for after 12 months, and then as a seasoning now and again.',
    allergenIds: [],
    sourceFoodIds: ['pork'],
    diet: 'omnivore',
    isIronRich: false,
    illustrationId: 'bacon',
    color: '#E8485E',
    servingColor: '#C9705C',
    servingByStage: {
      1: [],
      2: [],
      3: [],
      4: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Cook through without crisping, mince, and stir a teaspoon into a family dish.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Add a little finely chopped, cooked bacon to soft potato cakes.',
          foodIds: ['potato'],
        },
      ],
    },
    chokingNote:
      'Crisp bacon breaks into shards, soft fat stretches into strings, and lardons are firm cubes. Mince it finely in every case.',
    generalNote: 'Turkey bacon and packs labeled uncured are about as salty.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'hot-dog',
    name: 'Hot dog',
    aliases: [
      'frankfurter',
      'wiener',
      'knack',
      'hot dogs',
      'saucisse de Francfort',
      'perro caliente',
    ],
    group: 'protein',
    minAgeMonths: 24,
    minAgeReason:
      'Hot dogs and sausages are very salty, and their shape makes them one of the most dangerous choking foods. They are best skipped, and we suggest none before age 2.',
    allergenIds: [],
    sourceFoodIds: ['pork', 'beef'],
    diet: 'omnivore',
    isIronRich: false,
    illustrationId: 'hot_dog',
    color: '#E8703F',
    servingColor: '#CE7A5E',
    servingByStage: {
      1: [],
      2: [],
      3: [],
      4: [
        {
          texture: 'finger',
          cut: 'shredded',
          text: 'From age 2, if at all: peel, quarter lengthwise, then cut into short, narrow strips.',
        },
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'After the second birthday, heat until steaming, skin and mince into a moist dish.',
        },
      ],
    },
    chokingNote:
      'A round of hot dog fits a child’s airway like a cork. Never serve it whole, in coins or in a bun until at least age 4. Cocktail and veggie sausages are just as risky.',
    generalNote: 'Fillers can include milk, soy or wheat, so read the package.',
    reviewerRole: 'pediatrician',
  },
];
