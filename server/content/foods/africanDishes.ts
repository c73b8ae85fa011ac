import type { SparseFoodInput } from '../../src/content/schemas.js';

export const africanDishes: SparseFoodInput[] = [
  {
    id: 'ogi',
    name: 'Ogi (pap)',
    aliases: ['pap', 'akamu', 'fermented corn pap'],
    group: 'grain',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    sourceFoodIds: ['corn'],
    diet: 'vegan',
    isIronRich: false,
    flavor: 'neutral',
    aisle: 'pantry',
    illustrationId: 'ogi',
    color: '#F6DE8E',
    servingColor: '#F5E2A0',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Boil it for several minutes until it coats the spoon, cool it, and enrich with breast milk or formula in place of sugar.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Make it thick and add mashed, skinned black-eyed peas for protein.',
          foodIds: ['black-eyed-peas'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Stir in soft bits of ripe plantain and a few drops of oil.',
          foodIds: ['plantain'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Serve a bowl at breakfast, sweetened with crushed papaya.',
          foodIds: ['papaya'],
        },
      ],
    },
    chokingNote:
      'Give it by spoon to a baby who is sitting up. Pouring pap from a cupped hand or a bottle can send it into the lungs.',
    generalNote:
      'Sieving removes much of the grain’s goodness, so plain, watery pap can’t carry a baby’s diet. Some is made from millet or sorghum, and enriched blends add soy, peanut or crayfish.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'tom-brown',
    name: 'Tom brown',
    aliases: ['tombrown'],
    group: 'grain',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['peanut', 'soy'],
    isLowInAllergenProtein: true,
    sourceFoodIds: ['corn', 'millet', 'sorghum', 'edamame', 'peanut-butter'],
    diet: 'vegan',
    isIronRich: false,
    flavor: 'neutral',
    aisle: 'pantry',
    isPackaged: true,
    illustrationId: 'fine_grain_bowl',
    color: '#C39A62',
    servingColor: '#B98A55',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Once each of its allergens has gone well alone, stir the powder into cold water and boil for 10 minutes, until smooth.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Cook it until it mounds on the spoon, and let ripe banana do the sweetening.',
          foodIds: ['banana'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Leave soft crumbs of boiled sweet potato in the bowl for chewing practice.',
          foodIds: ['sweet-potato'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Make it stiff enough for a learner’s spoon, and swirl in crushed mango.',
          foodIds: ['mango'],
        },
      ],
    },
    chokingNote:
      'Home milling can leave chaff and hard grit, so sift the powder. It thickens as it cools, and never goes in a bottle.',
    generalNote:
      'This is roasted grain ground with soybeans and groundnuts, in amounts that vary too much to count as practice. Some blends add wheat, crayfish, dried fish or milk powder, so ask whoever made it.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'moi-moi',
    name: 'Moi moi',
    aliases: ['moin moin', 'moimoi', 'moyi moyi', 'olele', 'steamed bean pudding'],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['shellfish'],
    isLowInAllergenProtein: true,
    sourceFoodIds: ['black-eyed-peas', 'bell-pepper', 'onion', 'dried-shrimp', 'shrimp'],
    diet: 'pescatarian',
    isIronRich: true,
    aisle: 'other',
    illustrationId: 'moi_moi',
    color: '#E58A48',
    servingColor: '#E4955A',
    servingByStage: {
      1: [
        {
          texture: 'finger',
          cut: 'bar',
          text: 'Steam one portion before any seasoning or heat goes in, and cut it into chunky fingers.',
        },
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Press a slice through a sieve and slacken it with warm water.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Fork it into a bowl of ogi.',
          foodIds: ['ogi'],
        },
      ],
      3: [
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Cut it into small cubes, which hold together well for new pincers.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'triangle',
          text: 'Give a mild wedge from the family batch, with any fillings chopped small.',
        },
      ],
    },
    chokingNote:
      'Peel off all of the leaf or foil. If fish has been tucked inside, crumble that part and feel for bones.',
    generalNote:
      'Ground crayfish, which is dried shrimp, goes into most recipes. Without it, log black-eyed peas instead. Boiled egg, fish and corned beef are common extras.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'akara',
    name: 'Akara',
    aliases: ['kosai', 'koose', 'àkàrà balls', 'bean fritters'],
    group: 'protein',
    minAgeMonths: 9,
    minAgeReason:
      'Deep-frying gives akara a chewy crust around a spongy ball. Babies manage the inside from about 9 months, and steamed moi moi before that.',
    allergenIds: [],
    sourceFoodIds: ['black-eyed-peas', 'onion', 'bell-pepper'],
    diet: 'vegan',
    isIronRich: true,
    aisle: 'other',
    illustrationId: 'akara',
    color: '#D2812F',
    servingColor: '#E6C081',
    servingByStage: {
      1: [],
      2: [],
      3: [
        {
          texture: 'finger',
          cut: 'shredded',
          text: 'Fry a few before seasoning the bowl, blot them and pull the fluffy center into shreds.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'quartered',
          text: 'Tear each mild one into four, and serve with ogi to soften the crust.',
          foodIds: ['ogi'],
        },
      ],
    },
    chokingNote:
      'Small ones are round enough to lodge whole. Open every ball, which also shows whether the middle is still raw.',
    generalNote:
      'Street akara is salty and peppery, and is often fried in unrefined groundnut oil, which carries peanut protein. Some cooks whisk in egg or crayfish.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'jollof-rice',
    name: 'Jollof rice',
    aliases: ['jollof', 'jellof rice', 'party rice', 'riz au gras'],
    group: 'grain',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    sourceFoodIds: ['rice', 'tomato', 'bell-pepper', 'onion', 'chicken-broth'],
    diet: 'omnivore',
    isIronRich: false,
    aisle: 'pantry',
    illustrationId: 'jollof_rice',
    color: '#E8692F',
    servingColor: '#E57A42',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Cook a small pot with only the tomato, sweet pepper and onion base, then blend it with water.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Overcook an unseasoned spoonful, crush it and mold it into a soft, flat round.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Mash the baby’s batch with steamed ripe plantain.',
          foodIds: ['plantain'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Keep it soft and saucy, still without cubes or chili, and add minced chicken.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Mix the family’s jollof half and half with plain rice to tame the salt and heat.',
        },
      ],
    },
    chokingNote:
      'Parboiled grains stay firm and the smoky bottom layer is hard, so add water and cook longer. Take out bay leaves and any bones.',
    generalNote:
      'Seasoning cubes are mostly salt and may contain soy, wheat or shrimp. Party jollof can also have butter or crayfish. Chill leftovers within the hour and keep them one day.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'injera',
    name: 'Injera',
    aliases: ['enjera', 'taita', 'Ethiopian flatbread'],
    group: 'grain',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['wheat'],
    isLowInAllergenProtein: true,
    sourceFoodIds: ['teff', 'wheat-flour'],
    diet: 'vegan',
    isIronRich: true,
    needsCooking: false,
    aisle: 'bakery',
    isPackaged: true,
    illustrationId: 'injera',
    color: '#C9AE8E',
    servingColor: '#C4AA8C',
    servingByStage: {
      1: [
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Lay out a flat strip, dampened with mild, unsalted stew, for your baby to grab.',
        },
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Soak a piece in warm water and blend it with cooked red lentils.',
          foodIds: ['red-lentils'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Make a gentle fitfit by mashing shreds into soft split peas.',
          foodIds: ['split-peas'],
        },
      ],
      3: [
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Tear off small, sauce-soaked bits from under an alicha with no berbere.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'narrow_strip',
          text: 'Give short strips for picking up soft vegetables from the shared tray.',
        },
      ],
    },
    chokingNote:
      'It is spongy and swells with liquid, so a roll or a generous gursha is too much at once. Offer one layer at a time.',
    generalNote:
      'Outside Ethiopia and Eritrea it is usually blended with wheat or barley. For pure teff injera, log teff. Stews made with niter kibbeh contain milk.',
    reviewerRole: 'dietitian',
  },
];
