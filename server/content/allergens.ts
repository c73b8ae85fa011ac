import type { AllergenInput } from '../src/content/schemas.js';
import { EMERGENCY_STEP } from './emergencyStep.js';

export const starterAllergens: AllergenInput[] = [
  {
    id: 'egg',
    name: 'Egg',
    order: 1,
    minAgeMonths: 6,
    diet: 'vegetarian',
    howTo: `Once a few first foods have gone well, pick a morning at home when your baby is healthy.
Hard-boil an egg until both the yolk and the white are firm.
Mash yolk and white together, then stir a little into a familiar purée.
Offer a taste on the tip of a spoon and wait 10 minutes. If all is well, give the rest slowly.
Stay close for 2 hours. If you see a reaction, stop and get medical advice before any more egg.
${EMERGENCY_STEP}`,
    startAmount:
      '¼ teaspoon of well-cooked egg, then ½ teaspoon next time. On later days, build to about 1 teaspoon and then about 1 tablespoon, a third of an egg.',
    stepFoodIds: ['egg'],
    stepAmounts: '¼ tsp\n½ tsp\n1 tsp\n1 tbsp',
    maintenanceInstructions:
      'Offer about a third to half of an egg twice a week. Omelet strips and firm scrambled egg both count. Leave out runny yolks, mousse and homemade mayonnaise.',
    conditionCode: 'Z91.0120',
    reviewerRole: 'allergist',
  },
  {
    id: 'peanut',
    name: 'Peanut',
    order: 2,
    minAgeMonths: 6,
    diet: 'vegan',
    howTo: `If your baby has severe eczema or an egg allergy, see the doctor before any peanut.
Choose a day at home when your baby is well and already eats a few other foods.
Thin smooth peanut butter with warm water until runny. Lumps of it, and whole or chopped peanuts, can cause choking.
Give a spoon-tip and wait 10 minutes. If nothing changes, offer the rest slowly.
Watch for 2 hours. At any sign of a reaction, stop and get medical advice.
${EMERGENCY_STEP}`,
    startAmount:
      '¼ teaspoon of smooth peanut butter, thinned, then ½ teaspoon next time. On later days, build to about 1 teaspoon and then 2 teaspoons.',
    stepFoodIds: ['peanut-butter'],
    stepAmounts: '¼ tsp\n½ tsp\n1 tsp\n2 tsp',
    maintenanceInstructions:
      'Offer 2 teaspoons of smooth peanut butter, thinned or stirred into food, about twice a week. For babies with severe eczema or an egg allergy whose doctor has approved peanut, guidelines advise that amount three times a week.',
    conditionCode: 'Z91.010',
    reviewerRole: 'allergist',
  },
  {
    id: 'milk',
    name: 'Milk',
    order: 3,
    minAgeMonths: 6,
    diet: 'vegetarian',
    howTo: `Choose plain, pasteurized whole-milk yogurt. Cow’s milk as a drink waits until 12 months.
Serve it at home, early on a day when your baby is well, alone or with a familiar fruit.
Begin with a dab on the spoon, and carry on after 10 minutes if all is well.
Watch closely for 2 hours, and for vomiting up to 4. Eczema or tummy changes can take up to 3 days.
If you notice a reaction, stop the yogurt and get medical advice.
${EMERGENCY_STEP}`,
    startAmount:
      'About ¼ teaspoon of plain yogurt. On later days, try about ½ teaspoon, then about 1 teaspoon, then about 1 tablespoon.',
    stepFoodIds: ['yogurt', 'greek-yogurt'],
    stepAmounts: '¼ tsp\n½ tsp\n1 tsp\n1 tbsp',
    maintenanceInstructions:
      'Offer about ¼ cup of plain yogurt at least twice a week. Grated pasteurized cheese and milk cooked into food count too. Breast milk or formula stays the main drink until 12 months.',
    conditionCode: 'Z91.0110',
    reviewerRole: 'allergist',
  },
  {
    id: 'wheat',
    name: 'Wheat',
    order: 4,
    minAgeMonths: 6,
    diet: 'vegan',
    howTo: `Pick plain wheat infant cereal or semolina, and check the label for other allergens.
Make a smooth, loose porridge with water, breast milk or your baby’s usual formula.
At a home breakfast when your baby is well, offer a small taste. Continue after 10 minutes if nothing changes.
Keep your baby in view for 2 hours. After any reaction, stop and get medical advice before more wheat.
${EMERGENCY_STEP}`,
    startAmount:
      'About ¼ teaspoon of wheat porridge. On later days, try about ½ teaspoon, then about 1 teaspoon, then about 1 tablespoon.',
    stepFoodIds: ['infant-wheat-cereal', 'semolina'],
    stepAmounts: '¼ tsp\n½ tsp\n1 tsp\n1 tbsp',
    maintenanceInstructions:
      'Offer about ¼ cup of soft pasta, moist couscous or wheat porridge twice a week. Modest portions are plenty in the first year. Pasta and bread can also contain egg, milk, soy or sesame, so read the label.',
    conditionCode: 'Z91.018',
    reviewerRole: 'allergist',
  },
  {
    id: 'sesame',
    name: 'Sesame',
    order: 5,
    minAgeMonths: 6,
    diet: 'vegan',
    howTo: `Loosen smooth tahini with warm water. Straight from the jar, it is sticky enough to cause choking.
Mix it into a purée your baby knows. A sweet one softens the bitterness.
Offer a spoon-tip at home, in the daytime, when your baby is well. If 10 minutes pass quietly, give the rest.
Stay nearby for 2 hours. If there is a reaction, stop and get medical advice before more sesame.
${EMERGENCY_STEP}`,
    startAmount:
      'About ¼ teaspoon of tahini, thinned. On later days, try about ½ teaspoon, then about 1 teaspoon, then about 1½ teaspoons.',
    stepFoodIds: ['tahini'],
    stepAmounts: '¼ tsp\n½ tsp\n1 tsp\n1½ tsp',
    maintenanceInstructions:
      'Offer about 1½ teaspoons of tahini twice a week, stirred into porridge, vegetables or salt-free hummus. Finely ground sesame seeds work too.',
    conditionCode: 'Z91.018',
    reviewerRole: 'allergist',
  },
  {
    id: 'treenut',
    name: 'Tree nuts',
    order: 6,
    minAgeMonths: 6,
    diet: 'vegan',
    howTo: `Try one nut at a time. Doing well with almond doesn’t tell you about cashew or walnut.
Stir thinned smooth nut butter or finely ground nut into a familiar purée. Whole nuts, pieces and sticky lumps can cause choking.
On a morning at home when your baby is well, give a tiny taste. Offer the rest after 10 minutes if all is calm.
Watch for 2 hours with each new nut.
After a reaction, stop that nut, get medical advice and try no new nuts. Ask the doctor promptly about those your baby already eats, which usually stay on the menu.
${EMERGENCY_STEP}`,
    startAmount:
      'About ¼ teaspoon of one nut, finely ground or as thinned butter. On later days, try about ½ teaspoon, then about 1 teaspoon, then about 1½ teaspoons. Start small again with each new nut.',
    stepFoodIds: ['almond', 'cashew', 'walnut', 'hazelnut', 'pistachio', 'pecan'],
    stepAmounts: '¼ tsp\n½ tsp\n1 tsp\n1½ tsp',
    maintenanceInstructions:
      'Offer about 1 to 2 teaspoons twice a week, finely ground or as thinned butter, and include each nut that has gone well. Use a mixed nut butter only once your baby has tried every nut in it. Whole nuts wait until age 5.',
    conditionCode: 'Z91.018',
    reviewerRole: 'allergist',
  },
  {
    id: 'soy',
    name: 'Soy',
    order: 7,
    minAgeMonths: 6,
    diet: 'vegan',
    howTo: `US guidance offers soy early, while France discourages it before age 3 because of plant compounds called isoflavones. Your doctor can help you choose.
To start, mash soft tofu into a familiar food. Skip soy sauce, which is salty and contains wheat.
Give a small taste at home, early on a day when your baby is well. Go on after 10 minutes if nothing changes.
Watch for 2 hours, and stay alert for vomiting up to 4 hours after the meal.
If your baby reacts, stop and get medical advice before more soy.
${EMERGENCY_STEP}`,
    startAmount:
      'About ¼ teaspoon of mashed soft tofu. On later days, try about ½ teaspoon, then about 1 teaspoon, then about 1 tablespoon.',
    stepFoodIds: ['tofu'],
    stepAmounts: '¼ tsp\n½ tsp\n1 tsp\n1 tbsp',
    maintenanceInstructions:
      'Offer about 2 tablespoons of tofu, plain soy yogurt or puréed edamame twice a week. If you would rather follow the French advice to avoid soy before age 3, talk to your doctor first: dropping a food after trying it may make an allergy more likely.',
    conditionCode: 'Z91.018',
    reviewerRole: 'allergist',
  },
  {
    id: 'fish',
    name: 'Fish',
    order: 8,
    minAgeMonths: 6,
    diet: 'pescatarian',
    howTo: `Choose one low-mercury fish, such as salmon, cod or pollock. Treat each kind as a first taste.
Cook it to 145 °F (63 °C). Remove the skin, feel for every bone and mash it with a familiar vegetable.
At a home lunch when your baby is well, offer a spoon-tip. Give the rest after 10 minutes if all is well.
Keep watch for the next 2 hours.
After a reaction, stop that fish, get medical advice and try no new kinds. Ask the doctor promptly about any fish your baby already eats.
${EMERGENCY_STEP}`,
    startAmount:
      'About ¼ teaspoon of cooked, mashed fish. On later days, try about ½ teaspoon, then about 1 teaspoon, then about 1 tablespoon.',
    stepFoodIds: ['salmon', 'cod', 'pollock'],
    stepAmounts: '¼ tsp\n½ tsp\n1 tsp\n1 tbsp',
    maintenanceInstructions:
      'Offer about 1 ounce (28 g) of low-mercury fish once or twice a week. Never serve shark, swordfish, marlin, king mackerel, orange roughy, bigeye tuna or Gulf of Mexico tilefish, which are high in mercury.',
    conditionCode: 'Z91.013',
    reviewerRole: 'allergist',
  },
  {
    id: 'shellfish',
    name: 'Shellfish',
    order: 9,
    minAgeMonths: 6,
    diet: 'pescatarian',
    howTo: `Start with one kind, such as shrimp or crab. Each is a first taste, even if fish went well.
Cook it until opaque throughout, remove all shell, and purée or finely mince it into a familiar food. Whole shrimp can cause choking.
Offer a tiny taste at home, in the daytime, when your baby is well. Continue after 10 minutes if you see no change.
Stay with your baby for the next 2 hours.
If there is a reaction, stop that shellfish, get medical advice and offer no new ones. Ask the doctor promptly about the kinds your baby already eats.
${EMERGENCY_STEP}`,
    startAmount:
      'About ¼ teaspoon of cooked, puréed shrimp or crab. On later days, try about ½ teaspoon, then about 1 teaspoon, then about 1 tablespoon.',
    stepFoodIds: ['shrimp', 'crab'],
    stepAmounts: '¼ tsp\n½ tsp\n1 tsp\n1 tbsp',
    maintenanceInstructions:
      'Offer up to about 1 ounce (28 g) at least once a week, fully cooked and minced, as one of the week’s seafood meals. Imitation crab is made from fish, so it doesn’t count.',
    conditionCode: 'Z91.013',
    reviewerRole: 'allergist',
  },
];
