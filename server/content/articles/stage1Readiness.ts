import type { ArticleInput } from '../../src/content/schemas.js';

export const stage1ReadinessArticles: ArticleInput[] = [
  {
    id: 'before-the-first-spoonful',
    stage: 1,
    topic: 'starting_solids',
    title: 'Before the first spoonful',
    summary:
      'Breast milk or formula is all your baby needs until about 6 months, and solids never start before 4. Meanwhile, take a first aid class and tell the doctor about any eczema.',
    body: `If solids are still weeks or months away, you aren’t behind on anything. Breast milk or formula is the only food your baby needs for now. Most babies are ready for more at about 6 months, and none should start before 4.

## Why wait?

Eating takes skills that a young baby is still building: holding the head steady, sitting up and moving food to the back of the mouth. They arrive in their own time, and early spoonfuls don’t speed them up.

You may hear that a little cereal will bring longer nights. It’s a tempting thought at 3 a.m., but solids don’t improve sleep, and cereal in a bottle can cause choking.

## What to leave out for now

- **Water and juice.** Milk feeds cover thirst as well as hunger.
- **Honey,** even a dab on a pacifier. It can cause infant botulism at any time in the first year.
- **Little tastes from your plate.** If a relative offers one, “We’re waiting a bit longer” is all you need to say.

## What you can do now

- Give your baby time on the tummy while awake and watched. It builds the muscles for sitting.
- Let your baby keep you company at meals, well away from hot food and drinks.
- Notice how your baby shows hunger and fullness during feeds. You’ll use the same skill at the table.
- Take an infant choking and CPR class, ideally with anyone else who will give meals.

## A short shopping list

You’ll want a stable, upright high chair with a harness, two soft spoons, a small open cup and a few bibs. A saucepan and a fork will handle most of the cooking. Everything else is optional.

## When to call the doctor

Bring up eczema early, especially if it is severe or hard to control. It changes the plan for introducing peanut, and that conversation is best had by about 4 months. If you breastfeed, ask about vitamin D too.

Call the same day if your baby is feeding poorly or has far fewer wet diapers than usual. If your baby never seems satisfied or you’re worried about weight, ask for a checkup before adding any food.

## Where this comes from

The starting age follows the US Centers for Disease Control and Prevention (CDC) and the World Health Organization. The note on sleep follows the UK National Health Service (NHS), and those on bottles, honey and vitamin D follow the US Department of Agriculture.`,
    foodIds: ['honey'],
    recipeIds: [],
    illustrationId: 'baby_bottle',
    reviewerRole: 'pediatrician',
    premium: false,
  },
  {
    id: 'signs-of-readiness',
    stage: 1,
    topic: 'starting_solids',
    title: 'Is my baby ready?',
    summary:
      'Look for three signs together, at about 6 months: sitting with a steady head, bringing things to the mouth, and swallowing. Fist chewing and night waking don’t count.',
    body: `The calendar gives you a rough date, and your baby gives you the real one. At about 6 months, most babies show three signs together.

## The three signs

1. **Sitting with a steady head.** Your baby stays upright in the high chair without slumping. Some support is fine for spoon-feeding.
2. **Eyes, hands and mouth working as a team.** Your baby can look at something, pick it up and bring it to the mouth.
3. **Swallowing.** Food goes down instead of being pushed straight back out by the tongue.

You may also see your baby following your fork with great interest, or opening wide when a spoon comes near. You can only check the third sign by trying, so wait for the first two, then offer a small taste. If all of it comes back, try again in a few days.

## Signs that can fool you

Chewing on fists, waking more at night and wanting extra milk are all ordinary baby behavior. None of them means that milk has stopped being enough. A hungry spell is best met with an extra feed.

## What about 4 or 5 months?

You’ll find different advice in different countries. American and British guidance says about 6 months. French and other European guidance allows a start between 4 and 6 months. Everyone agrees that before 4 months is too soon.

If your baby seems ready early, ask the doctor first. At that age, keep to smooth purées from a spoon. Finger foods wait until about 6 months, when your baby can sit without help.

If your baby arrived more than 3 weeks early, readiness usually comes later too, so plan the start with the doctor.

## When to call the doctor

Check in if your baby is about 6 months old and can’t yet hold the head steady or sit with support. Also ask if food is still being pushed out after a few weeks of gentle tries, or if your baby often coughs or splutters during milk feeds. Often the answer is a little more time, and it helps to know.

## Where this comes from

The readiness signs follow the UK National Health Service (NHS) and the US Centers for Disease Control and Prevention (CDC). The European starting window comes from Santé publique France and ESPGHAN, the European society for children’s digestive health and nutrition.`,
    foodIds: [],
    recipeIds: [],
    illustrationId: 'sparkles',
    reviewerRole: 'pediatrician',
    premium: false,
  },
  {
    id: 'solids-for-preterm-babies',
    stage: 1,
    topic: 'starting_solids',
    title: 'Starting solids after an early birth',
    summary:
      'If your baby came more than 3 weeks early, count age from the due date and wait for the signs of readiness. Choose the start with the care team, and ask about iron.',
    body: `A baby born early has two ages: one counted from the birthday, and one from the due date. The second, called corrected age, is usually the better guide to what your baby can do.

## Working out corrected age

Take your baby’s age and subtract the weeks of early arrival. A baby born at 32 weeks came about 8 weeks early. Four months after birth, that baby is about 2 months corrected, which is too young for solids.

Corrected age is used for babies born more than 3 weeks early, and most catch up by age 2. Add the due date to your baby’s profile, and Spoonlet will use it for stages and food ages until then.

## When to begin

Advice differs here. Some specialists go by corrected age together with the usual readiness signs. Others look at a window of 5 to 8 months after birth, with a minimum corrected age. Your baby’s history matters more than either rule, so choose the date with the doctor or neonatal team.

Whatever the date, look for a steady head, the ability to stay upright in a chair, and an interest in bringing things to the mouth.

## Making first meals comfortable

- A small baby can get lost in a high chair. Ask the team to show you how to support the hips and feet.
- Keep meals to a few minutes at first. Eating is hard work.
- Babies who have had feeding or breathing tubes can be wary of things near the face. Let your baby touch the spoon and come to it.
- Keep milk feeds and any supplements just as prescribed.

## Questions for the care team

- Does my baby need extra iron? Preterm babies often do.
- When should we start allergens?
- Is there any reason to go slowly with lumps or finger foods?
- How often should we check weight?

## When to call the doctor

Call if your baby regularly coughs, sounds wet or gurgly, arches away or tires out during meals. Call too if milk feeds drop sharply or weight gain slows. Feeding therapists see many babies born early and can help a great deal.

Trouble breathing, or blue or gray lips, needs emergency services right away.

## Where this comes from

Corrected age follows the American Academy of Pediatrics. The note on iron follows the US Centers for Disease Control and Prevention (CDC). The UK National Health Service (NHS) advises asking your own clinician when to start.`,
    foodIds: [],
    recipeIds: [],
    illustrationId: 'hatching_chick',
    reviewerRole: 'pediatrician',
    premium: false,
  },
];
