import type { ArticleInput } from '../../src/content/schemas.js';

export const stage4ChokingArticles: ArticleInput[] = [
  {
    id: 'toddler-choking-hazards',
    stage: 4,
    topic: 'gagging_choking',
    title: 'Choking hazards toddlers haven’t outgrown',
    summary:
      'Until at least age 4, leave out popcorn, nuts in pieces, marshmallows and hard or gummy candy. Quarter grapes, cook hard produce, and have your child sit to eat.',
    body: `A toddler who talks, climbs and has a mouthful of teeth can seem ready for anything. But the airway is still narrow, and grinding food well takes years to learn. Keep these precautions until at least age 4.

## Leave these out

- Popcorn
- Hard candy, gummy candy and chewing gum
- Marshmallows
- Whole or chopped nuts and seeds. Whole nuts wait until age 5
- Chips, hard pretzels, and granola bars or crackers with nut pieces or seeds

## Change these first

- **Grapes and cherry tomatoes:** cut lengthwise into quarters.
- **Cherries, berries and melon:** remove any pits, then cut small or mash.
- **Hot dogs and sausages:** best skipped for their salt, and we suggest none before age 2. After that, cut short, narrow strips, never rounds.
- **Cheese cubes and string cheese:** grate, or cut into short, thin strips.
- **Raw carrot and apple:** cook until soft.
- **Meat:** remove bones, cook until tender and cut small.
- **Beans and corn:** mash them.
- **Nut butter:** spread very thinly or stir into food. Never serve it from a spoon.
- **Dried fruit:** cook soft and mince, or skip.

## How they eat matters too

Toddlers would love to eat while running, bouncing or lying on the rug. Have yours sit upright, with an adult watching, for snacks as well as meals. Keep food out of the car seat and stroller, and wait until crying or wild giggling has passed.

Parties need an extra look, with bowls of nuts on low tables and older children sharing candy. Agree on which adult is watching.

## Gagging still happens

A big bite or a disliked texture can bring a gag or a strong, loud cough. Stay close and let your child clear it.

A child with a weak cough or high-pitched breaths, or who can’t speak or cry, is choking. Have someone call emergency services, and alternate 5 back blows with 5 abdominal thrusts. If your child stops responding, give CPR: 30 chest compressions, then 2 breaths, and repeat. The full steps are in “Choking first aid from age 1.”

## When to call the doctor

Get your child checked after any choking episode. A cough or wheeze that begins after eating and doesn’t go away also needs prompt care, because a small piece can lodge in the lungs.

## Where this comes from

The hazard list follows the US Centers for Disease Control and Prevention (CDC). The age of 4 follows the American Academy of Pediatrics, and 5 for whole nuts follows the UK National Health Service (NHS). Cutting lengthwise, softening dried fruit and the age for hot dogs are our own added precautions.`,
    foodIds: [
      'popcorn',
      'hard-candy',
      'marshmallow',
      'whole-nuts',
      'pretzels',
      'grape',
      'cherry-tomato',
      'cherry',
      'cantaloupe',
      'hot-dog',
      'sausage',
      'string-cheese',
      'carrot',
      'apple',
      'corn',
    ],
    recipeIds: [],
    illustrationId: 'grape',
    reviewerRole: 'pediatrician',
    premium: false,
  },
  {
    id: 'choking-first-aid-for-toddlers',
    stage: 4,
    topic: 'gagging_choking',
    title: 'Choking first aid from age 1',
    summary:
      'Have someone call emergency services. Alternate 5 back blows with 5 abdominal thrusts (the Heimlich maneuver), and start CPR if your child stops responding.',
    body: `Act at once if your child can’t breathe, speak or cry, has a weak cough, or makes high-pitched sounds when breathing in. If the cough is loud and strong, encourage it and keep watching.

## What to do

1. **Shout for help** and take your child out of the chair. Have someone call emergency services as you start.
2. **Give 5 back blows.** Lean your child forward, supporting the chest. Strike firmly between the shoulder blades with the heel of your hand.
3. **Give 5 abdominal thrusts.** Kneel behind your child. Place a fist above the navel and below the ribs, cover it with your other hand, and pull in and up.
4. **Repeat** 5 back blows and 5 abdominal thrusts until the object is out or your child stops responding.

On your own? If one round hasn’t cleared it, call emergency services on speakerphone and continue.

## If your child stops responding

Lay your child face up on a firm, flat surface. Make sure emergency services have been called, and start CPR:

1. **Give 30 chest compressions.** With the heel of one hand on the lower half of the breastbone, push down about 2 inches (5 cm), 100 to 120 times a minute.
2. **Look in the mouth,** and remove an object only if you can see it.
3. **Give 2 breaths.** Tilt the head back, lift the chin and pinch the nose shut. Seal your mouth over the mouth, and blow until the chest rises.
4. **Repeat,** following the dispatcher, until your child breathes normally or help takes over.

Never sweep blindly with a finger, and don’t offer water or bread to push it down.

## When to call the doctor

Your child needs a medical check right afterward, even if everything seems back to normal. A fragment can stay in the airway, and thrusts can occasionally cause an injury inside. Call emergency services for any continuing trouble with breathing or swallowing.

## What has changed since babyhood

Under 12 months, back blows alternate with chest thrusts, given with the heel of one hand. From the first birthday, abdominal thrusts take their place. If there’s a younger baby in the house, you’ll need to know both.

If your last class was before your child could walk, this is a good time for a hands-on refresher. Practice only on a manikin or a doll. Show these steps to sitters and grandparents, and post your home address where a caller can read it out.

A toddler who is choking may go quiet or wander off instead of coming to you, which is one more reason to eat together.

## Where this comes from

The sequence follows the October 2025 guidelines of the American Heart Association and the American Academy of Pediatrics. Letting a loud cough work, avoiding blind sweeps and getting a check afterward follow the UK National Health Service (NHS).`,
    foodIds: [],
    recipeIds: [],
    illustrationId: 'adhesive_bandage',
    reviewerRole: 'pediatrician',
    premium: false,
  },
];
