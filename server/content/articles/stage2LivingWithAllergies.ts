import type { ArticleInput } from '../../src/content/schemas.js';

export const stage2LivingWithAllergiesArticles: ArticleInput[] = [
  {
    id: 'living-with-milk-allergy',
    stage: 2,
    topic: 'allergens',
    title: 'Living with a milk allergy',
    summary:
      'Avoid cow, goat and sheep milk and foods made from them, lactose-free ones too. Keep breastfeeding, and let the doctor choose any formula. Many children outgrow it.',
    body: `Milk allergy is a reaction to the protein in cow’s milk. It can be quick, with hives or vomiting within 2 hours, or slow, with eczema or tummy trouble over a few days. Because milk is a staple, get a diagnosis before you remove it for long.

## What to leave out

- Yogurt, cheese, butter, ghee, cream and ice cream
- Anything that lists milk powder, whey or casein
- Goat milk and sheep milk, whose proteins are very similar
- Lactose-free dairy, which has lost a sugar but kept the protein

Bread, margarine, infant cereal and crackers often contain milk, so check each pack. Plain coconut milk and nut butters have none, despite their names.

If your child already eats milk baked into food with no trouble, ask the doctor promptly about that. It usually stays in the diet.

## What your baby drinks

Breastfeeding can continue, and many mothers don’t need to change their own diet. If your baby has formula, call the doctor the same day about what to use for the next feeds. Don’t switch by yourself: “gentle,” “comfort” and goat formulas still contain milk protein.

Plant drinks can’t replace breast milk or formula before 12 months. As that birthday nears, ask what the main drink should be.

## Filling the gap

Dairy brings calcium, fat, protein and iodine. Depending on what else your child can have, try tofu set with calcium, white beans, broccoli, thinned tahini or mashed sardines. Avocado and olive oil add richness. Some babies with a milk allergy react to soy too, so ask before relying on it.

“Gentle coconut dal” and “Black bean and avocado smash” are creamy without any dairy. A dietitian can check that the whole week adds up.

## Looking ahead

Mark milk as an allergy in Spoonlet, and foods that contain it will carry a warning. Plan the remaining allergens with the doctor, so that they aren’t held up. Many children lose a milk allergy in the early years, and the doctor will say when and how to find out.

## When to call the doctor

Call after any slip that brings symptoms, and the same day for blood in the poop or poor feeding. For trouble breathing, a swollen face, repeated vomiting, floppiness, hives all over or signs in two parts of the body, give any prescribed epinephrine and call emergency services.

## Where this comes from

The sources of milk follow Food Standards Australia New Zealand. Slow reactions and the caution on dropping a staple follow the UK National Health Service (NHS). Keeping tolerated baked milk follows the Australasian Society of Clinical Immunology and Allergy. The notes on formula and nutrients are general information.`,
    foodIds: [
      'milk-drink',
      'yogurt',
      'butter',
      'ghee',
      'ice-cream',
      'goat-milk',
      'bread',
      'crackers',
      'coconut-milk',
      'tofu',
      'white-beans',
      'broccoli',
      'tahini',
      'sardines',
      'avocado',
      'olive-oil',
    ],
    recipeIds: ['coconut-red-lentil-dal', 'black-bean-avocado-smash'],
    illustrationId: 'milk_glass',
    reviewerRole: 'allergist',
    premium: false,
  },
  {
    id: 'living-with-egg-allergy',
    stage: 2,
    topic: 'allergens',
    title: 'Living with an egg allergy',
    summary:
      'Stop the egg that caused the reaction and try no new forms. Ask the doctor promptly about baked egg your baby already eats, which usually stays, and before any first peanut.',
    body: `Egg is one of the most common allergies in babies, and one of the most often outgrown. Day to day, it mostly means reading labels and learning two or three kitchen swaps.

## Three questions for the first visit

1. **What about peanut?** An egg allergy raises the chance of a peanut allergy. If your baby hasn’t had peanut yet, see the doctor first, and soon, since an early start matters. If it’s already going well, keep it up.
2. **What about baked egg?** Some children react to scrambled egg but not to a little in a well-baked food. If yours already eats such a food comfortably, it usually continues. If not, only the doctor should decide on a try.
3. **What do we do in a reaction?** Ask for the plan in writing, and whether it includes epinephrine.

## Where egg turns up

It is in mayonnaise, meringue, French toast and egg noodles. It’s often in pancakes, meatballs, breaded foods, custard and the shine on a bun. On a label, albumin means egg. Duck eggs and quail eggs are too similar to be a way around it, and a yolk can’t be fully separated from its white.

## Cooking without it

- **To bind patties:** stir 1 tablespoon of ground flaxseed into 3 of water, and let it thicken for 10 minutes.
- **In a sweet batter:** use half a mashed banana or ¼ cup of applesauce for each egg.
- **In place of an omelet:** cook a batter of chickpea flour, as in “Soft besan chilla.”

Read the pack of any egg substitute, since some are made from egg white. For iron and protein, lentils, beans and meat more than cover the loss.

If the rest of the family eats eggs, cook your baby’s food first, and wash the pan, the spatula and your hands with soap afterward.

## Vaccines

Routine childhood vaccines, including those for measles and flu, can usually go ahead. Tell the nurse about the allergy anyway, and ask well ahead about travel vaccines such as yellow fever.

## When to call the doctor

Let the doctor know about every reaction, and about any accidental bite that caused none. Labored breathing, swollen lips or tongue, vomiting again and again, limpness, widespread hives or signs in two parts of the body mean prescribed epinephrine and an ambulance.

## Where this comes from

The advice on peanut is from the US National Institute of Allergy and Infectious Diseases, and that on baked egg from the Australasian Society of Clinical Immunology and Allergy. The swaps are ours, and the vaccine note is general medical information.`,
    foodIds: [
      'egg',
      'mayonnaise',
      'french-toast',
      'egg-noodles',
      'pancake',
      'meatballs',
      'custard',
      'duck-egg',
      'quail-egg',
      'flaxseed',
      'banana',
      'applesauce',
      'chickpea-flour',
      'red-lentils',
    ],
    recipeIds: ['soft-besan-chilla'],
    illustrationId: 'egg',
    reviewerRole: 'allergist',
    premium: false,
  },
];
