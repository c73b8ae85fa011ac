import type { ArticleInput } from '../../src/content/schemas.js';

export const stage4PickyEatingArticles: ArticleInput[] = [
  {
    id: 'your-job-and-your-toddlers-job',
    stage: 4,
    topic: 'picky_eating',
    title: 'Your job and your toddler’s job',
    summary:
      'You decide what, when and where to eat, and your toddler decides whether and how much. Include one familiar food, then skip the coaxing.',
    body: `The baby who ate everything has become a toddler who eats toast. You didn’t cause this. Growth slows after the first birthday, suspicion of new food rises, and “no” is a thrilling word. For many children, the choosiness fades by about age 5.

In the meantime, it helps to be clear about who decides what.

## You decide what, when and where

You choose the menu, keep meals and snacks at fairly regular times, and serve them sitting down. Be considerate without cooking to order: include one thing your child usually eats, even if it’s only the rice.

## Your toddler decides whether and how much

That might mean three helpings of rice and nothing else. It might mean two bites. Once the food is on the table, your work is done, and you can eat your own dinner.

This is the hard part, because pressure comes from love. But coaxing, bargaining and even big applause tend to make children less interested in a food.

## Words for tricky moments

- **“Yuck!”** Try: “You don’t have to eat it.”
- **“I want noodles!”** Try: “Noodles aren’t on the menu tonight. Let’s have them tomorrow.”
- **“All done,” after one bite.** Try: “Okay. The next time we eat is after your nap.”
- **“More bread!”** Try: “Here you go,” or “That’s all the bread for this meal.”

Say it kindly, once, and change the subject.

## If dinner goes untouched

A healthy toddler can skip a meal now and then. Many eat most of their food earlier in the day. If bedtime is a long way off, plan a small, plain snack as part of the routine, so it isn’t a rescue. Food is never held back as a punishment.

## What progress looks like

Calmer meals come first, often within a few weeks. Variety takes longer. Allowing a new food to stay on the plate is a step, and so is poking it. Keep serving the things you enjoy, and let your child see you enjoying them.

## When to call the doctor

This approach is for children who are growing well. If your child is losing weight, eats a very short and shrinking list of foods, or gags or panics at meals, ask for help instead of waiting for hunger to do the work.

## Where this comes from

The split of roles is the Ellyn Satter Institute’s division of responsibility in feeding. The description of ordinary picky eating follows the US Centers for Disease Control and Prevention (CDC).`,
    foodIds: ['bread', 'rice'],
    recipeIds: [],
    illustrationId: 'fork_and_knife_plate',
    reviewerRole: 'feeding_therapist',
    premium: true,
  },
  {
    id: 'when-picky-eating-needs-help',
    stage: 4,
    topic: 'picky_eating',
    title: 'When picky eating needs a hand',
    summary:
      'Choosiness is ordinary if your child is growing and has energy. See the doctor for weight loss, a shrinking list of foods, or frequent gagging, pain or panic at meals.',
    body: `Most toddlers are choosy, and most get what they need anyway. For a few, eating is uncomfortable or difficult, and no amount of patient offering fixes that alone. Neither is a parent’s fault.

## What an ordinary phase looks like

- Loving a food on Monday and rejecting it on Thursday
- Eating well at one meal and barely at the next
- Objecting to foods that touch, or to a broken banana
- Eyeing anything new with suspicion

Over a week, though, this child eats something from most food groups, has energy to play and keeps growing.

## When to call the doctor

Make an appointment if your child:

- Is losing weight or not gaining
- Eats only a handful of foods, and drops them without adding others
- Refuses a whole food group or texture for weeks
- Often gags, coughs or vomits at meals
- Seems in pain when eating, or holds food in the cheeks for a long time
- Panics at the sight or smell of unfamiliar food
- Is often constipated, pale or tired

Call the same day if your child suddenly stops eating solids or is drinking very little. Sudden drooling with trouble swallowing or breathing is an emergency.

Your own stress counts as well. If you dread every meal, that is reason enough to ask.

## Before the visit

Log about a week of meals, and note drinks too, since milk and juice can hide a small appetite. List the foods your child always, sometimes and no longer eats. A short video of a typical meal can show more than a description.

Meanwhile, keep serving the accepted foods. Taking them away to force variety can leave a struggling child eating even less.

## What help looks like

The doctor will check growth and look for things that make eating unpleasant, such as constipation, reflux, sore teeth, low iron or an allergy. A dietitian can find any gaps and fill them with foods your child will take. A feeding therapist looks at chewing, swallowing and sensitivity to textures, and works mostly through play.

Quite often, the visit ends with the news that your child is doing fine. That is worth going for, too.

## Where this comes from

The US Centers for Disease Control and Prevention (CDC) describes picky eating as normal, and suggests judging intake over a week. The reasons to call are general suggestions, not a diagnostic checklist.`,
    foodIds: [],
    recipeIds: [],
    illustrationId: 'heart',
    reviewerRole: 'feeding_therapist',
    premium: false,
  },
];
