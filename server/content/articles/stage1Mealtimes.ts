import type { ArticleInput } from '../../src/content/schemas.js';

export const stage1MealtimesArticles: ArticleInput[] = [
  {
    id: 'first-week-of-solids',
    stage: 1,
    topic: 'starting_solids',
    title: 'Your first week of solids',
    summary:
      'Offer a few teaspoons of one soft food, once a day, after a milk feed. Sit your baby upright, stop at the first “no,” and leave allergens until a few other foods have gone well.',
    body: `Your baby is about 6 months old, the readiness signs are there, and the bib is still spotless. This week has one goal: finding out that the high chair is a nice place to be.

## Pick a food and a moment

There is no required order. Smooth sweet potato, mashed avocado, puréed red lentils and fortified infant oat cereal are all good openers, from your kitchen or from the store. If you’d like a recipe, try “Silky zucchini purée” or “Poached pear purée.” Leave the common allergens until a few other foods have gone well.

Once a day is enough. Choose a time when your baby is awake and content, and you aren’t rushing out the door. A very hungry baby wants milk, so give that first.

## The first meal, step by step

1. Buckle your baby upright in the high chair, and sit facing each other.
2. Put a few teaspoons of food in a bowl. If it’s warm, stir it and test the temperature.
3. Hold a small amount near the lips and wait for the mouth to open. From 6 months, you can also set down a soft, finger-sized stick and let your baby reach.
4. Allow plenty of time for staring, touching and dribbling.
5. Stop when your baby turns away, clamps shut or fusses.

The whole thing may take five minutes. It’s fine if you can’t tell whether anything was swallowed.

## The days after

Offer a little more when your baby asks for it. Over the coming weeks, a few teaspoons may grow to 2 or 3 tablespoons, and one meal to two. Milk feeds carry on as usual.

Try to include something rich in iron early on, and offer sips of water from a small cup. Log each new food, so you won’t need to rely on a sleepy memory.

Diapers will change in color and smell. Some days your baby won’t be interested at all. Both are part of the process.

## When to call the doctor

If a food is followed by a new rash, a few hives or vomiting, stop it and get medical advice. Call emergency services for trouble breathing, a swollen face or lips, repeated vomiting, hives that spread or come with vomiting, or a pale, floppy baby.

## Where this comes from

The advice on food order and fullness cues follows the US Centers for Disease Control and Prevention (CDC). Amounts follow the UK National Health Service (NHS) and UNICEF.`,
    foodIds: ['sweet-potato', 'avocado', 'red-lentils', 'infant-oat-cereal'],
    recipeIds: ['silky-zucchini-puree', 'poached-pear-puree'],
    illustrationId: 'bowl_with_spoon',
    reviewerRole: 'dietitian',
    premium: false,
  },
  {
    id: 'purees-baby-led-or-both',
    stage: 1,
    topic: 'starting_solids',
    title: 'Purées, baby-led or both?',
    summary:
      'Spoon, fingers or a mix all work from about 6 months, so choose what suits your family. Before 6 months, keep to smooth purées.',
    body: `Online, this can sound like a choice that will shape your child for life. At the table, it’s much smaller. Spoon-fed babies learn to chew, self-fed babies learn to use spoons, and both end up sharing your dinner.

## Starting with purées

You offer smooth food from a spoon, then make it thicker and lumpier over the following weeks.

Many parents like seeing how much was eaten. It’s also an easy way to serve iron-rich foods, and grandparents and daycare staff already know how it works.

The skill for you is waiting. Let your baby lean in for each spoonful and decide when the meal is over. Keep the textures moving along, too, so smooth doesn’t become the only thing your baby knows.

## Starting baby-led

You offer soft pieces, about the size of an adult finger, and your baby does the feeding. This begins at about 6 months, once your baby sits without help and can get a hand to the mouth accurately. It isn’t suited to 4- and 5-month-olds.

Many parents like cooking once and eating with both hands. Expect more mess, and not much swallowing at first.

The skill here is preparation. Every piece should squash between your finger and thumb, with no added salt. Include something rich in iron, such as “Just red lentil fingers,” since fruit and vegetable sticks alone provide little.

## Mixing the two

Babies aren’t confused by meeting a food in two forms. You might:

- Serve broccoli purée with one very soft floret beside it.
- Load the spoon and let your baby take it.
- Use jars on workdays and finger foods on weekends.

## What about choking?

With suitably prepared food, self-feeding hasn’t been found to cause more choking than spoon-feeding. The same rules cover both: your baby sits upright, an adult watches, and hard, round or sticky foods are changed or left out.

## When to call the doctor

Ask before choosing a style if your baby was born early, has low muscle tone or a developmental delay, or has had trouble swallowing or gaining weight.

## Where this comes from

The UK National Health Service (NHS) supports spoon-feeding, self-feeding or both, and finds no added choking risk in self-feeding. The seating and supervision rules follow the US Centers for Disease Control and Prevention (CDC).`,
    foodIds: ['broccoli'],
    recipeIds: ['set-red-lentil-fingers'],
    illustrationId: 'avocado',
    reviewerRole: 'feeding_therapist',
    premium: true,
  },
  {
    id: 'funny-faces-and-first-refusals',
    stage: 1,
    topic: 'picky_eating',
    title: 'Funny faces and first refusals',
    summary:
      'A grimace followed by an open mouth means “go on.” Closed lips or a turned head means stop, and offer that food again another day.',
    body: `You steamed the green beans, blended them with care, and your baby shuddered as if you’d served a lemon. This isn’t picky eating. After months of milk, every flavor and texture is astonishing.

## Watch what happens next

The face tells you less than the few seconds after it.

**“That’s new, go on”** looks like:

- A grimace, followed by an open mouth
- Leaning forward or reaching for the spoon
- Pushing food around with the tongue while watching you

**“No, thank you”** looks like:

- Lips pressed shut
- Turning the head away
- Pushing your hand off, or starting to cry

For the first, smile and offer another taste. For the second, stop. When a no is respected, a baby learns that trying things is low risk.

## If most meals are a no

Look at the setting before you blame the food.

- **Timing.** A baby who is sleepy, very hungry or just filled with milk has little interest in experiments.
- **Comfort.** Sliding sideways in the chair takes all of a baby’s attention.
- **Control.** Some babies want to do it themselves from day one. Put a dab on the tray and see.
- **Audience.** Three eager adults and a camera can be a lot. Try eating your own lunch alongside.

You can also take a few days off. Milk is still doing most of the work.

## What to skip

It’s tempting to slip a spoonful in during a laugh, or to play a video so the mouth drops open. These may win a bite today, but they can make a baby more guarded tomorrow. If you’ve tried them, no harm done. Just go back to offering and waiting.

Keep the green beans on the list, too. It often takes ten or more meetings before a food is welcome.

## When to call the doctor

Get in touch if your baby is distressed at nearly every meal, seems to be in pain when swallowing, refuses milk feeds as well, or is taking no solids at all by about 7 months.

## Where this comes from

The hunger and fullness cues follow the US Centers for Disease Control and Prevention (CDC). The number of tries follows the UK National Health Service (NHS).`,
    foodIds: ['green-beans', 'lemon'],
    recipeIds: [],
    illustrationId: 'lemon',
    reviewerRole: 'feeding_therapist',
    premium: true,
  },
  {
    id: 'first-tastes-in-two-countries',
    stage: 1,
    topic: 'french_american',
    title: 'First tastes in two countries',
    summary:
      'France starts with vegetables and flavor, and the US with iron. Borrow both: begin at about 6 months, with an iron-rich food daily and plenty of different vegetables.',
    body: `A baby in Lyon might begin with smooth leek or carrot at lunch. A baby in Chicago might begin with oat cereal or a spear of avocado. Both are off to a good start, which tells you how much room there is to do this your way. For a taste of each, cook “Leek and potato potage” one day and “Banana oat cereal” the next.

## The French beginning

In France, starting solids is called *diversification alimentaire*, or widening the diet. It begins between 4 and 6 months, by custom with vegetable purées. Since 2021, official advice has allowed all the food groups in any order.

The emphasis is on learning flavors. Textures start smooth and change from 6 to 8 months, and a little fat goes into homemade dishes.

## The American beginning

US guidance starts at about 6 months and puts nutrients first, especially iron and zinc. That’s why fortified cereal, meat and beans appear so early. It also suggests leaving 3 to 5 days between new foods at first, a slower pace than many French families keep.

## Where they agree

- Nothing but breast milk or formula before 4 months.
- Common allergens shouldn’t be put off.
- Added sugar can wait.
- A baby is never forced to eat. Appetite decides the amount.

One exception on allergens is soy. The US offers it early, while France discourages it before age 3 because of plant compounds called isoflavones. Your doctor can help you weigh the two.

## A blend to try

1. Begin when your baby shows the readiness signs, at about 6 months.
2. Offer an iron-rich food every day, as Americans are advised to.
3. Explore lots of vegetables with a drizzle of oil, as the French do.
4. Bring in allergens early, one at a time.
5. Sit down together, even if the meal lasts five minutes.

You don’t need a market basket or a free afternoon for any of this. French supermarkets have long aisles of little jars, and parents there rely on them too. And if your family’s food comes from somewhere else entirely, those flavors belong on the spoon just as much.

## Where this comes from

French recommendations are those of Santé publique France. American ones come from the Centers for Disease Control and Prevention (CDC) and the US Department of Agriculture. The blend is Spoonlet’s own suggestion.`,
    foodIds: ['leek', 'carrot', 'oats', 'avocado'],
    recipeIds: ['leek-potato-potage', 'banana-oat-cereal'],
    illustrationId: 'baguette',
    reviewerRole: 'dietitian',
    premium: true,
  },
];
