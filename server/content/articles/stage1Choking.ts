import type { ArticleInput } from '../../src/content/schemas.js';

export const stage1ChokingArticles: ArticleInput[] = [
  {
    id: 'gagging-or-choking',
    stage: 1,
    topic: 'gagging_choking',
    title: 'Gagging or choking: how to tell them apart',
    summary:
      'A strong cough or retch is gagging: stay close and let it work. A weak cough, no cry, high-pitched breaths or silence is choking: start first aid now.',
    body: `Nearly every baby gags while learning to eat, and nearly every parent’s heart skips when it happens. What matters is whether enough air is moving, and a choking baby can still make some noise. **A strong, loud cough or cry means your baby can breathe. A weak cough, no cry, high-pitched breaths or silence needs first aid now.**

## What gagging looks like

Gagging is a reflex that moves food forward when it has gone too far back. You may notice:

- Strong coughing or retching, with breaths in between
- The tongue pushing out
- Watery eyes and a flushed face
- Sometimes a little vomit

It usually passes in seconds, and many babies go straight back to eating.

Stay close, keep your baby upright and let the reflex work. Don’t reach into the mouth or offer a drink. A calm “You’re working it out” helps you both.

## What choking looks like

Choking means that something is blocking the airway. You may notice:

- A weak cough, or no sound at all
- Soft or high-pitched sounds when breathing in
- Struggling to breathe, or being unable to cry
- Skin turning blue or gray. On darker skin, look at the gums, inside the lips and at the nails

Don’t wait for a color change. Shout for help, lift your baby out of the chair and have someone call emergency services. Give **5 back blows**, then **5 chest thrusts with the heel of one hand**, and keep alternating. If your baby stops responding, give CPR: 30 chest compressions, then 2 breaths, and repeat. Never use abdominal thrusts under 12 months. The full steps are in “Choking first aid under 12 months.”

## Making choking less likely

- Seat your baby upright in a high chair, and watch the whole meal.
- Serve food that is smooth or, from about 6 months, soft enough to squash between your fingers.
- Leave out anything hard, round or sticky, such as raw apple, whole grapes, nuts or lumps of nut butter.
- Let your baby set the pace, and never push pieces into the mouth.

## When to call the doctor

Have your baby checked after any choking episode, even if all seems well afterward. Mention gagging if it happens with almost every bite, often ends in vomiting or isn’t easing after a few weeks of practice.

## Where this comes from

The signs follow the UK National Health Service (NHS), and prevention follows the US Centers for Disease Control and Prevention (CDC). First aid follows the 2025 guidelines of the American Heart Association and the American Academy of Pediatrics.`,
    foodIds: ['apple', 'grape', 'whole-nuts'],
    recipeIds: [],
    illustrationId: 'baby',
    reviewerRole: 'pediatrician',
    premium: false,
  },
  {
    id: 'choking-first-aid-for-babies',
    stage: 1,
    topic: 'gagging_choking',
    title: 'Choking first aid under 12 months',
    summary:
      'Have someone call emergency services. Alternate 5 back blows with 5 chest thrusts, and start CPR if your baby stops responding. No Heimlich maneuver at this age.',
    body: `Use these steps if your baby has a weak cough, can’t cry, makes high-pitched sounds when breathing in, or can’t breathe at all. If your baby is coughing loudly, stay close and let the cough work.

## What to do

1. **Shout for help** and lift your baby out of the chair. Have someone call emergency services while you begin.
2. **Give 5 back blows.** Lay your baby face down along your forearm or thigh, with the head supported and lower than the chest. Strike firmly between the shoulder blades.
3. **Give 5 chest thrusts.** Turn your baby face up, with the head supported and low. Push on the breastbone, just below the nipple line, with the heel of one hand.
4. **Keep alternating** 5 back blows and 5 chest thrusts until the object comes out or your baby stops responding.

If you are alone and the first round hasn’t worked, call emergency services on speakerphone and keep going.

## If your baby stops responding

Lay your baby face up on a firm, flat surface. Call emergency services on speakerphone if no one has yet, and begin CPR:

1. **Give 30 chest compressions.** With the heel of one hand on the breastbone, push down about 1½ inches (4 cm), 100 to 120 times a minute.
2. **Look in the mouth,** and take out an object only if you can see it.
3. **Give 2 breaths.** Lift the chin until the face points straight up. Seal your mouth over the mouth and nose, and blow gently until the chest rises.
4. **Repeat,** following the dispatcher, until your baby breathes normally or help takes over.

## What not to do

- **No abdominal thrusts.** They are only for children 12 months and older.
- **No blind finger sweeps.** Take something out of the mouth only if you can see it. Feeling around can push it deeper.
- **No drinks** to wash the food down.

## When to call the doctor

Get a medical check right after any choking episode, even if the food came out and your baby looks well. If breathing stays noisy or difficult, call emergency services.

## Getting ready on a calm day

You may have learned to give chest thrusts with two fingers. The guidance changed in 2025, and now uses the heel of one hand.

Reading is a good start, but hands remember better. A class lets you practice on a manikin and feel how firm the blows need to be. Between classes, go through the positions with a doll, never with your baby. Keep your phone within reach at meals, and share these steps with everyone who feeds your child.

## Where this comes from

The sequence follows the October 2025 guidelines of the American Heart Association and the American Academy of Pediatrics. The advice on finger sweeps and a check afterward follows the UK National Health Service (NHS).`,
    foodIds: [],
    recipeIds: [],
    illustrationId: 'adhesive_bandage',
    reviewerRole: 'pediatrician',
    premium: false,
  },
];
