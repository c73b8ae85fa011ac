import type { SparseFoodInput } from '../../src/content/schemas.js';

export const southAsianRiceDishes: SparseFoodInput[] = [
  {
    id: 'khichdi',
    name: 'Khichdi',
    aliases: ['khichri', 'khichuri', 'kitchari', 'moong dal khichdi'],
    group: 'grain',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['milk'],
    isLowInAllergenProtein: true,
    sourceFoodIds: ['rice', 'mung-beans', 'ghee', 'turmeric'],
    diet: 'vegetarian',
    isIronRich: false,
    aisle: 'pantry',
    illustrationId: 'khichdi',
    color: '#EFC94F',
    servingColor: '#EDCD66',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Pressure-cook equal parts rice and moong dal with plenty of water and no salt, then blend with a drop of ghee.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Let a thick spoonful cool and pat it into a soft round that your baby can lift.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Skip the blender and beat it with the back of a ladle, adding cooked pumpkin.',
          foodIds: ['pumpkin'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Cook it a little drier, with finely chopped spinach stirred through.',
          foodIds: ['spinach'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Dish up your toddler’s share first, flavored with ground cumin, and season the rest afterward.',
          foodIds: ['cumin'],
        },
      ],
    },
    chokingNote:
      'It stiffens into a paste as it stands, so stir in hot water and let it cool again. Fish out cloves, peppercorns and bay leaves.',
    generalNote:
      'The milk warning comes from the ghee. If you use oil, log rice and mung beans instead. Refrigerate leftovers within an hour and finish them the next day.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'poha',
    name: 'Poha (flattened rice)',
    aliases: ['aval', 'avalakki', 'chira', 'beaten rice', 'rice flakes'],
    group: 'grain',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    sourceFoodIds: ['rice'],
    diet: 'vegan',
    isIronRich: false,
    mealTypes: ['breakfast'],
    flavor: 'neutral',
    aisle: 'pantry',
    portion: { qty: 15, unit: 'g' },
    shoppingName: 'Poha',
    illustrationId: 'poha',
    color: '#F6EBCB',
    servingColor: '#F3E8C6',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Rinse the thin kind, simmer for 5 minutes and blend with stewed apple.',
          foodIds: ['apple'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Knead well-soaked flakes with boiled potato, flatten into a tikki and steam it.',
          foodIds: ['potato'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Cook the flakes until they lose their shape and crush in some banana.',
          foodIds: ['banana'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Steam it with a pinch of turmeric, keeping it damp enough to clump.',
          foodIds: ['turmeric'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Make it with soft onion and a squeeze of lemon, holding back the crunchy toppings.',
          foodIds: ['onion', 'lemon'],
        },
      ],
    },
    chokingNote:
      'The breakfast dish is normally full of whole peanuts and topped with sev, neither of which a young child can chew. Fried chivda is a hazard too.',
    generalNote:
      'This entry is the plain flakes. If peanuts were cooked in the same pan, picking them out doesn’t remove the allergen, so log peanut as well.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'kheer',
    name: 'Kheer',
    aliases: ['payasam', 'payesh', 'chawal ki kheer', 'phirni'],
    group: 'other',
    minAgeMonths: 24,
    minAgeReason:
      'Kheer is sweetened with sugar or jaggery, both best left until age 2. For a ceremonial lick at annaprashan, leave out honey and nuts, and use milk only if your baby already tolerates it.',
    allergenIds: ['milk', 'treenut'],
    isLowInAllergenProtein: true,
    sourceFoodIds: ['rice', 'whole-milk', 'added-sugar', 'almond', 'cashew', 'pistachio'],
    diet: 'vegetarian',
    isIronRich: false,
    flavor: 'sweet',
    aisle: 'other',
    illustrationId: 'kheer',
    color: '#FAEFD2',
    servingColor: '#F8EED4',
    servingByStage: {
      1: [],
      2: [],
      3: [],
      4: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'From age 2, serve a few cooled spoonfuls, taken out before the garnish is stirred in.',
        },
      ],
    },
    chokingNote:
      'Slivered nuts, fried cashews, swollen raisins and cardamom pods all hide under the surface. Grind them or keep them for adults.',
    generalNote:
      'For a baby, simmer rice in milk, sweeten it with mashed fruit and log those foods. Vermicelli and semolina kheers also contain wheat.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'tapioca',
    name: 'Tapioca (sabudana)',
    aliases: ['sabudana', 'tapioca pearls', 'javvarisi', 'sago', 'perles du Japon'],
    group: 'grain',
    minAgeMonths: 9,
    minAgeReason:
      'Cooked pearls are slick and gluey, and they fill a baby up with little but starch. Small ones can join meals at about 9 months.',
    allergenIds: [],
    sourceFoodIds: ['cassava'],
    diet: 'vegan',
    isIronRich: false,
    flavor: 'neutral',
    aisle: 'pantry',
    illustrationId: 'tapioca',
    color: '#FBF8F0',
    servingColor: '#F1EDE2',
    servingByStage: {
      1: [],
      2: [],
      3: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Soak the tiniest pearls, boil until completely clear and mash them with mango.',
          foodIds: ['mango'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Simmer small pearls in coconut milk to a loose, unsweetened pudding.',
          foodIds: ['coconut-milk'],
        },
      ],
    },
    chokingNote:
      'Large pearls and bubble tea boba are chewy balls that can be sucked straight into the airway: none before age 5. A white center means a pearl is still hard.',
    generalNote:
      'Sabudana khichdi and vada are made with crushed peanuts, so log peanut with those. Pair tapioca with something that has protein and iron.',
    reviewerRole: 'dietitian',
  },
];
