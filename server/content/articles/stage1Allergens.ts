import type { ArticleInput } from '../../src/content/schemas.js';

export const stage1AllergensArticles: ArticleInput[] = [
  {
    id: 'introducing-allergens',
    stage: 1,
    topic: 'allergens',
    title: 'Introducing allergens, step by step',
    summary:
      'From about 6 months, offer one at a time: ¼ teaspoon, at home, then watch for 2 hours. Build up and keep it on the menu. With severe eczema or a past reaction, see the doctor first.',
    body: `Feeling nervous about this part is normal. It may help to know that a severe reaction at a baby’s first taste is very rare, and that starting early is one of the few things known to lower the chance of peanut and egg allergy.

## Which foods, and when

The nine major allergens are egg, peanut, milk, wheat, sesame, tree nuts, soy, fish and shellfish. Begin at about 6 months, once your baby manages a few other foods, and aim to have offered them by the first birthday.

Egg and peanut come first in Spoonlet because the evidence is strongest for them. Soy is the one point of disagreement: France discourages it before age 3, while US guidance offers it early.

**If your baby has severe eczema or an egg allergy, see the doctor before any peanut.** Ask first, too, if your baby has already reacted to a food.

## A routine for first tastes

1. Choose a day when your baby is well. Be at home, early in the day, with an adult free to watch.
2. Stir about ¼ teaspoon of one allergen into a familiar food. Cook egg and seafood fully, and thin nut butters until runny.
3. Offer a taste on the tip of a spoon, then wait 10 minutes.
4. If nothing changes, give the rest at your baby’s pace.
5. Watch for 2 hours, and stay alert for vomiting up to 4.

Don’t test the food on the skin first. It tells you nothing useful.

## After a good first try

Next time, offer about ½ teaspoon, then build toward a small serving on later days. Once a food is in, keep it in, about twice a week for most allergens.

If your baby refuses, that isn’t a reaction. Try another day in a different purée.

## When to call the doctor

For a new rash, a few hives or a single vomit, stop the food and get medical advice before offering it again.

**Call emergency services** for trouble breathing, a swollen tongue, lips or face, repeated vomiting, hives all over, a pale or floppy baby, or signs in two parts of the body at once.

## Where this comes from

Timing follows the 2021 consensus of the American and Canadian allergy societies. The routine adapts peanut guidance from the US National Institute of Allergy and Infectious Diseases, and egg and peanut amounts from the Australasian Society of Clinical Immunology and Allergy. The French position is that of Santé publique France.`,
    foodIds: ['egg'],
    recipeIds: [],
    illustrationId: 'egg',
    reviewerRole: 'allergist',
    premium: false,
  },
  {
    id: 'eczema-and-peanut',
    stage: 1,
    topic: 'allergens',
    title: 'Eczema, family history and peanut',
    summary:
      'With severe eczema or an egg allergy, see the doctor early, before any peanut. With mild or moderate eczema, peanut can usually start at home at about 6 months.',
    body: `Severe eczema is the biggest known risk factor for peanut allergy. Babies who have it also have the most to gain from an early start, so it’s worth making a plan before solids begin.

## Which group is your baby in?

**Severe eczema, an egg allergy or both.** See the doctor before any peanut. The doctor may suggest a test, a first taste in the office, or going ahead at home. For these babies the aim is to start as early as 4 to 6 months, so book the visit soon. If your baby is already older, it is still the right next step.

**Mild or moderate eczema.** Peanut can usually be introduced at home at about 6 months, after a few other foods.

**No eczema and no food allergy.** Offer peanut along with other solids, from about 6 months.

## Not sure how severe it is?

You don’t have to grade it yourself. Ask the doctor, especially if the eczema covers a lot of skin, disturbs sleep or keeps returning despite prescription creams. Photos of a bad day are useful.

## If allergies run in the family

A parent or sibling with an allergy doesn’t mean your baby will have one. British guidance suggests talking to a clinician first when there is any eczema or a family history of allergy. Have that talk early, so it doesn’t turn into a long delay.

If someone at home is allergic to peanut, ask how to protect them. It may mean that another adult gives the meal, then washes hands, dishes and the high chair.

## Questions to bring

- Should the first taste be at home or with you?
- How can we get the skin calmer beforehand?
- How much peanut should we give each week if it goes well?
- What exactly should we do if there is a reaction?

## When to call the doctor

Call if eczema is getting worse, oozing or flaring after a particular food. Stop any food that brings hives or vomiting until you have advice. Trouble breathing, swollen lips or face, repeated vomiting, floppiness, or hives that spread or come with vomiting need emergency services.

## Where this comes from

The three groups follow the US National Institute of Allergy and Infectious Diseases. The 2021 consensus of the American and Canadian allergy societies treats testing as optional. The British view is that of the National Health Service (NHS).`,
    foodIds: [],
    recipeIds: [],
    illustrationId: 'peanut_butter',
    reviewerRole: 'allergist',
    premium: false,
  },
  {
    id: 'recognizing-a-reaction',
    stage: 1,
    topic: 'allergens',
    title: 'What an allergic reaction looks like',
    summary:
      'Trouble breathing, swelling, floppiness, repeated vomiting, severe diarrhea, hives all over or signs in two body parts may be anaphylaxis: call emergency services. For a mild rash, call the doctor.',
    body: `Most meals end with nothing more than a messy face. When an allergic reaction does happen, it usually starts within minutes to 2 hours. Here is how to sort what you see, most urgent first.

## Call emergency services

Any one of these is enough, with or without a rash:

- Trouble breathing, wheezing or a cough that won’t stop
- A hoarse cry, trouble swallowing or sudden heavy drooling
- A swollen tongue, lips or face
- Pale, gray or blue skin. On brown or black skin, check the palms and soles
- A baby who is floppy or hard to wake
- Hives or redness all over
- Repeated vomiting, or sudden, severe diarrhea

Milder signs in **two parts of the body**, such as a few hives plus vomiting, are an emergency too.

## While help is coming

1. If epinephrine has been prescribed, give it at once. Antihistamines don’t treat a severe reaction.
2. Keep your baby lying flat, not upright on your shoulder. If breathing is hard, let your baby sit with legs out. If vomiting or unconscious, lay your baby on one side.
3. If there is no improvement after 5 minutes, use a second epinephrine device if you have one.
4. Start CPR if your baby is unresponsive and not breathing normally: 30 chest compressions, then 2 breaths, and repeat.

## When to call the doctor

Stop the food and call for advice if you see just one of these:

- A few hives, which are raised bumps, or a new, itchy rash
- Puffy eyes
- One vomit that isn’t spit-up or gagging
- Sudden sneezing, or crying that can’t be soothed

Keep watching, since a reaction can build. Note the time, take a photo and log it once your baby is settled. Don’t offer the food again until you’ve talked to the doctor, because the next reaction may be different.

## What usually isn’t allergy

Tomato, citrus and berries can leave flat redness just where they touched. If your baby is comfortable, there are no other signs and it fades, you can offer the food again. Gagging, funny faces and refusing a food aren’t reactions either.

## Where this comes from

The signs and steps draw on the American Academy of Pediatrics, the US National Institute of Allergy and Infectious Diseases, Food Allergy Research & Education, the UK National Health Service and the Australasian Society of Clinical Immunology and Allergy. They rate some signs differently, so follow your child’s own action plan if you have one.`,
    foodIds: ['tomato'],
    recipeIds: [],
    illustrationId: 'stethoscope',
    reviewerRole: 'allergist',
    premium: false,
  },
];
