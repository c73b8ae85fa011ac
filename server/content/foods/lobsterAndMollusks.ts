import type { SparseFoodInput } from '../../src/content/schemas.js';

export const lobsterAndMollusks: SparseFoodInput[] = [
  {
    id: 'lobster',
    name: 'Lobster',
    aliases: ['lobster tail', 'lobster claw', 'homard', 'bogavante', 'langosta'],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['shellfish'],
    isSpecies: true,
    diet: 'pescatarian',
    isIronRich: false,
    aisle: 'meat_fish',
    portion: { qty: 25, unit: 'g' },
    illustrationId: 'lobster',
    color: '#E5483A',
    servingColor: '#F7C3B0',
    servingByStage: {
      '1': [
        {
          texture: 'puree',
          cut: 'spoon_tip',
          text: 'Blend fully cooked claw with sweet corn, sieve it smooth and offer just the tip of a spoon at first.',
          foodIds: ['corn'],
        },
        {
          texture: 'finger',
          cut: 'log',
          text: 'Pound cooked claw to a paste, mix with mashed potato and shape into a soft stick.',
          foodIds: ['potato'],
        },
      ],
      '2': [
        {
          texture: 'mashed',
          cut: 'minced',
          text: 'Chop the tender knuckle to a pulp and bury it in mashed cauliflower.',
          foodIds: ['cauliflower'],
        },
      ],
      '3': [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Mince to the size of crumbs and stir into a loose, unsalted risotto.',
          foodIds: ['rice'],
        },
      ],
      '4': [
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Fold minced lobster into mashed potato and brown lightly as one small, soft cake.',
          foodIds: ['potato'],
        },
      ],
    },
    chokingNote:
      'The tail is bouncy and hard to bite through, so chunks and medallions are out. Mince it, and feel the claw for its thin blade of cartilage.',
    generalNote:
      'Leave out the green tomalley, where toxins collect. Steam in unsalted water. A child who reacts to shrimp or crab often reacts to lobster too.',
    reviewerRole: 'allergist',
  },
  {
    id: 'crayfish',
    name: 'Crawfish (fresh)',
    aliases: [
      'crawdad',
      'crawfish tails',
      'écrevisse',
      'cangrejo de río',
      'xiaolongxia',
      'crayfish',
      'fresh crayfish',
    ],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['shellfish'],
    isSpecies: true,
    diet: 'pescatarian',
    isIronRich: false,
    aisle: 'meat_fish',
    portion: { qty: 25, unit: 'g' },
    shoppingName: 'Crayfish tails',
    illustrationId: 'crayfish',
    color: '#B9382F',
    servingColor: '#F3A78E',
    servingByStage: {
      '1': [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Boil a few tails in plain water, peel and devein, then blend with carrot. Keep the first taste tiny.',
          foodIds: ['carrot'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Blend a cooked tail into thick polenta and let it set as a soft round.',
          foodIds: ['polenta'],
        },
      ],
      '2': [
        {
          texture: 'mashed',
          cut: 'minced',
          text: 'Pulse cooked tails to a fine paste and spoon through soft polenta.',
          foodIds: ['polenta'],
        },
      ],
      '3': [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Smother minced tails in slow-cooked onion and bell pepper.',
          foodIds: ['onion', 'bell-pepper'],
        },
      ],
      '4': [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'At a boil, cook your toddler’s few separately and chop them finely with a piece of potato.',
          foodIds: ['potato'],
        },
      ],
    },
    chokingNote:
      'A curled tail is a springy plug just the wrong size. Never serve one whole, and look out for chips of shell.',
    generalNote:
      'It must be cooked through, since raw crayfish can carry parasites. Boil seasoning is very salty and hot. For West African ground crayfish, see dried shrimp.',
    reviewerRole: 'allergist',
  },
  {
    id: 'dried-shrimp',
    name: 'Dried shrimp (ground crayfish)',
    aliases: [
      'ground crayfish',
      'dried crayfish',
      'crayfish powder',
      'shrimp powder',
      'camarón seco',
      'xiami',
      'hebi',
      'crayfish',
    ],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['shellfish'],
    isLowInAllergenProtein: true,
    sourceFoodIds: ['shrimp'],
    isSeasoning: true,
    diet: 'pescatarian',
    isIronRich: false,
    aisle: 'pantry',
    isPackaged: true,
    portion: { qty: 0.25, unit: 'tsp' },
    shoppingName: 'Dried shrimp (unsalted)',
    illustrationId: 'dried_shrimp',
    color: '#DE8A55',
    servingColor: '#D9976A',
    servingByStage: {
      '1': [
        {
          texture: 'puree',
          cut: 'sprinkle',
          text: 'Grind an unsalted kind, sift it and boil a small pinch with sweet potato before blending.',
          foodIds: ['sweet-potato'],
        },
      ],
      '2': [
        {
          texture: 'mashed',
          cut: 'sprinkle',
          text: 'Cook a pinch of the sifted powder into black-eyed peas, and mash them well.',
          foodIds: ['black-eyed-peas'],
        },
      ],
      '3': [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Season a pot of chopped okra with ¼ teaspoon while it simmers.',
          foodIds: ['okra'],
        },
      ],
      '4': [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Add the powder early to stews or congee, for a savory depth that needs no other seasoning.',
          foodIds: ['rice'],
        },
      ],
    },
    chokingNote:
      'Whole dried shrimp are tough, with prickly shells and legs. Grind them to dust and throw away what stays in the sieve.',
    generalNote:
      'West African “crayfish” is small smoked shrimp, and sacks often include tiny fish, so skip it with a fish allergy. Most Asian and Mexican kinds are salted and wait until 12 months. A pinch can cause a reaction, but is too little to count as shellfish practice.',
    reviewerRole: 'allergist',
  },
  {
    id: 'clams',
    name: 'Clams',
    aliases: [
      'clam',
      'littleneck clams',
      'canned clams',
      'palourdes',
      'almejas',
      'vongole',
      'asari',
    ],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['shellfish'],
    isSpecies: true,
    diet: 'pescatarian',
    isIronRich: true,
    aisle: 'meat_fish',
    portion: { qty: 20, unit: 'g' },
    illustrationId: 'clams',
    color: '#CDBBA3',
    servingColor: '#E6CDA8',
    servingByStage: {
      '1': [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Boil for five minutes after the shells open, then blend one rinsed clam with potato until silky.',
          foodIds: ['potato'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Work one cooked, puréed clam into stiff mashed potato, and pat it into a cake to hold.',
          foodIds: ['potato'],
        },
      ],
      '2': [
        {
          texture: 'mashed',
          cut: 'minced',
          text: 'Cut off the chewy neck, mince the soft belly and mix into mashed white beans.',
          foodIds: ['white-beans'],
        },
      ],
      '3': [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Simmer very finely chopped clams in rice porridge.',
          foodIds: ['rice'],
        },
      ],
      '4': [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Scoop them out of the family’s soup, mince and return them to your toddler’s bowl.',
        },
      ],
    },
    chokingNote:
      'A whole clam is both slippery and rubbery, and fried strips are tougher still. Mince finely, and rinse away sand and broken shell.',
    generalNote:
      'Buy from a licensed seller, because cooking doesn’t destroy algae toxins, and discard any that stay shut. They are naturally salty, so a teaspoon or two is enough. Chowder adds milk and wheat.',
    reviewerRole: 'allergist',
  },
  {
    id: 'oysters',
    name: 'Oysters (cooked)',
    aliases: ['oyster', 'cooked oysters', 'huîtres', 'ostras', 'ostiones'],
    group: 'protein',
    minAgeMonths: 12,
    minAgeReason:
      'Oysters are briny, and a single one can hold more zinc than a baby should get in a day. We suggest starting shellfish with shrimp or crab instead.',
    allergenIds: ['shellfish'],
    isSpecies: true,
    diet: 'pescatarian',
    isIronRich: true,
    aisle: 'meat_fish',
    illustrationId: 'oyster',
    color: '#9A9C98',
    servingColor: '#D5C8AE',
    servingByStage: {
      '1': [],
      '2': [],
      '3': [],
      '4': [
        {
          texture: 'mixed',
          cut: 'minced_spoonful',
          text: 'Boil a shucked oyster for at least three minutes, then mince about half into soup or congee.',
          foodIds: ['rice'],
        },
      ],
    },
    chokingNote:
      'They are made to slide down whole, which is the danger. From 12 months, chop cooked ones very small, frilly edge included, and feel for flakes of shell.',
    generalNote:
      'Never give a child a raw or lightly grilled oyster, or its juice: Vibrio and norovirus can make them seriously ill. Lemon and hot sauce kill neither. Keep cooked ones occasional.',
    reviewerRole: 'pediatrician',
  },
  {
    id: 'squid',
    name: 'Squid',
    aliases: ['calamari', 'calamar', 'encornet', 'pusit', 'youyu', 'ojingeo'],
    group: 'protein',
    minAgeMonths: 12,
    minAgeReason:
      'Squid stays elastic in a way that gums can’t break down, so we suggest waiting until 12 months. Softer shellfish, such as crab, can start at 6.',
    allergenIds: ['shellfish'],
    isSpecies: true,
    diet: 'pescatarian',
    isIronRich: false,
    aisle: 'meat_fish',
    portion: { qty: 25, unit: 'g' },
    illustrationId: 'squid',
    color: '#F0A9A0',
    servingColor: '#F6EBDD',
    servingByStage: {
      '1': [],
      '2': [],
      '3': [],
      '4': [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Braise in crushed tomato for 45 minutes, until a fork cuts it, and then mince.',
          foodIds: ['tomato'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Grind to a paste, mix with twice as much mashed potato and cook through as flat cakes.',
          foodIds: ['potato'],
        },
      ],
    },
    chokingNote:
      'Rings and tentacles stretch instead of tearing, and can slip out of their batter into the throat. Mince from 12 months until at least age 4, and give no dried squid.',
    generalNote:
      'Squid is a low-mercury mollusk, so count it as a new food even if shrimp goes well. Fried calamari has wheat and often egg or milk.',
    reviewerRole: 'allergist',
  },
  {
    id: 'octopus',
    name: 'Octopus',
    aliases: ['pulpo', 'poulpe', 'tako', 'polpo'],
    group: 'protein',
    minAgeMonths: 12,
    minAgeReason:
      'Octopus is one of the chewiest foods there is, even when well cooked. We suggest leaving it until your child has had months of practice with minced food.',
    allergenIds: ['shellfish'],
    isSpecies: true,
    diet: 'pescatarian',
    isIronRich: false,
    aisle: 'meat_fish',
    portion: { qty: 25, unit: 'g' },
    illustrationId: 'octopus',
    color: '#C9627E',
    servingColor: '#E9C3BE',
    servingByStage: {
      '1': [],
      '2': [],
      '3': [],
      '4': [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Simmer for an hour or more, rub off the skin and suckers, and mince into crushed potato.',
          foodIds: ['potato'],
        },
      ],
    },
    chokingNote:
      'A slice of tentacle is a firm, round stopper, and baby octopus is no better. Between 12 months and age 4, only finely minced will do.',
    generalNote:
      'Serve it only cooked, never raw or just marinated. Takoyaki hide a whole chunk inside a scalding ball of wheat, egg and fish stock.',
    reviewerRole: 'allergist',
  },
];
