import type { SparseFoodInput } from '../../src/content/schemas.js';

export const regionalBeans: SparseFoodInput[] = [
  {
    id: 'black-eyed-peas',
    name: 'Black-eyed peas',
    aliases: [
      'black-eyed beans',
      'cowpeas',
      'lobia',
      'chawli',
      'ewa',
      'honey beans',
      'niébé',
      'feijão fradinho',
    ],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: true,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'pantry',
    portion: { qty: 15, unit: 'g' },
    shoppingName: 'Dried black-eyed peas',
    illustrationId: 'black_eyed_peas',
    color: '#F1E2C2',
    servingColor: '#D9BF98',
    servingByStage: {
      '1': [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Soak, rub off the skins and boil until collapsing, then blend as you would for gbegiri.',
        },
        {
          texture: 'finger',
          cut: 'bar',
          text: 'Blend soaked, peeled ones with bell pepper, steam for 45 minutes as a plain moi moi and slice into fingers.',
          foodIds: ['bell-pepper'],
        },
      ],
      '2': [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Stew until very soft and mash with ripe, boiled plantain.',
          foodIds: ['plantain'],
        },
      ],
      '3': [
        {
          texture: 'finger',
          cut: 'flattened',
          text: 'Pinch each cooked one so that it splits, and line them up on the tray.',
        },
      ],
      '4': [
        {
          texture: 'mixed',
          cut: 'flattened',
          text: 'Crush lightly into rice with finely chopped, long-cooked collard greens.',
          foodIds: ['rice', 'collard-greens'],
        },
      ],
    },
    chokingNote:
      'Left whole, they are the right size to be inhaled. Mash or flatten them, and pick out loose skins that gather in clumps.',
    generalNote:
      'Boil dried ones hard for ten minutes before simmering. Family moi moi often holds egg, fish or ground crayfish, and Southern recipes use salty pork.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'fava-beans',
    name: 'Fava beans',
    aliases: ['broad beans', 'faba beans', 'favas', 'habas', 'fèves', 'baqala', 'candou'],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: true,
    aisle: 'pantry',
    portion: { qty: 30, unit: 'g' },
    illustrationId: 'fava_beans',
    color: '#9CC96A',
    servingColor: '#A9C774',
    servingByStage: {
      '1': [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Boil until tender, pop each one out of its gray jacket and blend with a little water.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Mash skinned, cooked favas with potato and shape into a cake that fits a fist.',
          foodIds: ['potato'],
        },
      ],
      '2': [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Simmer the dried, split kind to a soft ful and finish with olive oil.',
          foodIds: ['olive-oil'],
        },
      ],
      '3': [
        {
          texture: 'finger',
          cut: 'flattened',
          text: 'Peel, split into their two halves and press each half thin.',
        },
      ],
      '4': [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Crush peeled favas with cumin and lemon for breakfast, Egyptian style.',
          foodIds: ['cumin', 'lemon'],
        },
      ],
    },
    chokingNote:
      'The leathery skin can slip off and cover the airway, so peel every bean. Roasted favas are rock hard.',
    generalNote:
      'Give none to a child with G6PD deficiency, in whom they destroy red blood cells. It is more common with African, Mediterranean, Middle Eastern or Asian roots, so ask the doctor first if it may run in the family. Yellow eyes, dark urine or sudden paleness in the next days needs emergency care.',
    reviewerRole: 'pediatrician',
  },
  {
    id: 'lima-beans',
    name: 'Lima beans',
    aliases: ['butter beans', 'baby limas', 'pallares', 'haricots de Lima', 'pois du Cap'],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    sourceFoodIds: ['white-beans'],
    diet: 'vegan',
    isIronRich: true,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'pantry',
    portion: { qty: 30, unit: 'g' },
    shoppingName: 'Lima beans (frozen or canned)',
    illustrationId: 'lima_beans',
    color: '#CFE0A0',
    servingColor: '#D9DFAE',
    servingByStage: {
      '1': [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Boil well, drain and blend with fresh water and some soft leek until velvety.',
          foodIds: ['leek'],
        },
        {
          texture: 'finger',
          cut: 'log',
          text: 'Mash to a stiff paste, roll into a finger shape and bake for a few minutes to firm the outside.',
        },
      ],
      '2': [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Slip off the skins and mash the floury insides with roasted bell pepper.',
          foodIds: ['bell-pepper'],
        },
      ],
      '3': [
        {
          texture: 'finger',
          cut: 'flattened',
          text: 'Skin the big ones, flatten them and break each into two or three.',
        },
      ],
      '4': [
        {
          texture: 'mixed',
          cut: 'flattened',
          text: 'Bake in crushed tomato until creamy, and press with a fork on the plate.',
          foodIds: ['tomato'],
        },
      ],
    },
    chokingNote:
      'They are broad and smooth, with a skin that comes off whole. Flatten every one, even for a toddler.',
    generalNote:
      'Raw lima beans hold a compound that releases cyanide. Soak dried ones, boil fresh, frozen or dried ones uncovered until soft, and pour the water away. Canned ones just need rinsing.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'adzuki-beans',
    name: 'Adzuki beans',
    aliases: ['azuki beans', 'aduki beans', 'adzuki', 'hong dou', 'red mung beans', 'lal chori'],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: true,
    mealTypes: ['lunch', 'dinner'],
    flavor: 'neutral',
    aisle: 'pantry',
    portion: { qty: 15, unit: 'g' },
    shoppingName: 'Dried adzuki beans',
    illustrationId: 'adzuki_beans',
    color: '#8E2F35',
    servingColor: '#8F5450',
    servingByStage: {
      '1': [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Boil briskly for ten minutes, simmer until bursting and push through a sieve to leave the skins behind.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Pat the sieved paste together with steamed kabocha into a soft disk.',
          foodIds: ['kabocha'],
        },
      ],
      '2': [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Mash into congee, which turns a pretty shade of mauve.',
          foodIds: ['rice'],
        },
      ],
      '3': [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Crush with ripe banana for a naturally sweet paste.',
          foodIds: ['banana'],
        },
      ],
      '4': [
        {
          texture: 'finger',
          cut: 'flattened',
          text: 'Set out a spoonful of well-cooked ones, each pressed with a fingertip.',
        },
      ],
    },
    chokingNote:
      'Small as they are, undercooked ones are like beads. Never give the mochi or tangyuan that they often fill, as sticky rice dough can’t be coughed up.',
    generalNote:
      'Ready-made red bean paste (anko) and many cans are about half sugar, so start from dried beans or a can with nothing added.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'lupini-beans',
    name: 'Lupini beans',
    aliases: ['lupini', 'lupin', 'lupin beans', 'tremoços', 'altramuces', 'termis', 'chochos'],
    group: 'protein',
    minAgeMonths: 12,
    minAgeReason:
      'Jarred lupini sit in strong brine and stay firm however long they are cooked, so softer, unsalted beans come first.',
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    needsCooking: false,
    aisle: 'pantry',
    isPackaged: true,
    portion: { qty: 15, unit: 'g' },
    illustrationId: 'lupini_beans',
    color: '#F2CB55',
    servingColor: '#EFD073',
    servingByStage: {
      '1': [],
      '2': [],
      '3': [],
      '4': [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Soak ready-to-eat ones in fresh water overnight in the fridge, then peel and mince into avocado.',
          foodIds: ['avocado'],
        },
      ],
    },
    chokingNote:
      'They are hard, slick disks that shoot out of their skins into the mouth. Peel and mince them from 12 months until at least age 4.',
    generalNote:
      'Lupin can cause serious reactions in children with peanut allergy, so ask the doctor first if that applies. Dried bitter lupini are poisonous until soaked for many days: buy them prepared, and discard any that taste bitter.',
    reviewerRole: 'allergist',
  },
  {
    id: 'natto',
    name: 'Natto',
    aliases: ['nattō', 'hikiwari natto', 'fermented soybeans'],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['soy'],
    diet: 'vegan',
    isIronRich: true,
    needsCooking: false,
    aisle: 'frozen',
    isPackaged: true,
    portion: { qty: 15, unit: 'g' },
    illustrationId: 'natto',
    color: '#B9823F',
    servingColor: '#BE9056',
    servingByStage: {
      '1': [
        {
          texture: 'puree',
          cut: 'stirred_in',
          text: 'Scald with boiling water to wash off the strings, then grind a little into smooth rice porridge.',
          foodIds: ['rice'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Mash a teaspoon, scalded, with potato and pan-cook into a soft oyaki.',
          foodIds: ['potato'],
        },
      ],
      '2': [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Warm the finely chopped hikiwari kind and mash it with sweet potato.',
          foodIds: ['sweet-potato'],
        },
      ],
      '3': [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Mince with soft-cooked bok choy, and keep a damp cloth ready for the threads.',
          foodIds: ['bok-choy'],
        },
      ],
      '4': [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Stir chopped natto through warm rice and offer it by the small spoonful.',
          foodIds: ['rice'],
        },
      ],
    },
    chokingNote:
      'Whole beans are slippery and travel in a sticky clump. Chop or mash them, and don’t wrap them in sheets of seaweed.',
    generalNote:
      'Leave out the sauce and mustard packets, which are salty and usually contain wheat and fish. Try tofu first. A rare allergy to natto itself shows up as late as half a day after eating.',
    reviewerRole: 'dietitian',
  },
];
