import type { ArticleInput } from '../../src/content/schemas.js';

export const stage1MilkAndMealsArticles: ArticleInput[] = [
  {
    id: 'a-day-at-six-months',
    stage: 1,
    topic: 'nutrition',
    title: 'A day’s meals and milk at 6 months',
    summary:
      'Keep every usual milk feed, and add 1 or 2 small meals. Start with a few teaspoons, build to 2 or 3 tablespoons, and offer sips of water.',
    body: `At this age, the day still runs on breast milk or formula. Solids slip into a gap between feeds, and nothing has to be dropped to make room. The amounts here are what to offer. How much is eaten is up to your baby.

## The day at a glance

- **Meals:** 1 to 2 at first, then 2 to 3.
- **Each meal:** a few teaspoons, building to 2 or 3 tablespoons.
- **Textures:** purée, mash, or soft sticks as big as your finger.
- **Milk:** breast milk or formula as usual, whenever your baby asks.
- **Water:** ½ to 1 cup over the day at most, sipped from a cup at meals.

## One way it can go

- **On waking:** a milk feed
- **After the first nap:** a milk feed
- **Late morning:** infant oat cereal with mashed banana
- **Early afternoon:** a milk feed
- **Late afternoon:** a milk feed, then a very soft broccoli floret and a little lentil purée
- **Bedtime and overnight:** milk, just as before

If your baby feeds more often than this, carry on. The second meal can wait until the first has become fun.

For something to cook, “Banana oat cereal” suits the morning, and “Beef and sweet potato purée” brings iron later in the day.

## Finding the gap

Try food roughly half an hour to an hour after milk. By then your baby is neither full to the brim nor frantic. Keep first tastes of allergens for the earlier meal, so that you have the next 2 hours awake together.

## If you began before 6 months

When a doctor has suggested starting at 4 or 5 months, one meal a day is the most that’s needed. Make it a few teaspoons of smooth purée, and only once the signs of readiness are there. For a baby born early, read these ages as corrected ages.

## When to call the doctor

Milk feeds shouldn’t fall much this month. If they do, make the meals smaller and ask for advice. Noticeably fewer wet diapers, or a baby who turns down milk as well as food, needs a call that day.

## Where this comes from

The number of meals follows the Mayo Clinic and the World Health Organization. Spoonfuls follow the UK National Health Service (NHS) and UNICEF, and water the American Academy of Pediatrics. The timetable is only our illustration.`,
    foodIds: ['infant-oat-cereal', 'banana', 'broccoli', 'red-lentils'],
    recipeIds: ['banana-oat-cereal', 'beef-sweet-potato-puree'],
    illustrationId: 'clock',
    reviewerRole: 'dietitian',
    premium: false,
  },
  {
    id: 'breastfeeding-and-solids',
    stage: 1,
    topic: 'nutrition',
    title: 'Breastfeeding and solids',
    summary:
      'Keep nursing on cue, and offer the breast before food at first. Add something rich in iron every day from 6 months, and ask the doctor about vitamin D.',
    body: `Starting solids is sometimes called weaning, which makes it sound like an ending. It needn’t be one. Breast milk supplies most of a baby’s nourishment until the first birthday, and nursing can continue to age 2 and beyond.

## Which comes first?

In the early months of solids, nurse first and offer food a little later. That protects your supply, and a baby who isn’t ravenous has more patience for a spoon. From around 9 months, many families switch the order for some meals.

You don’t need to count feeds or measure anything. As meals grow, your baby takes a bit less, and your body adjusts.

## What food needs to add

- **Iron.** Breast milk has little, and the store from birth is running down. Beef, lentils and fortified infant oat cereal all help. “Green lentil and butternut purée” is an easy start.
- **Vitamin D.** Breastfed babies need a supplement, and solids don’t change that. The doctor will tell you how much.

Expressed milk is good for loosening a purée. Use only a spoonful, since whatever is left in the bowl gets thrown out.

## Your own plate

There’s no need to avoid allergens yourself in the hope of preventing an allergy. Eating them doesn’t count as introducing them, either: your baby still needs first tastes of their own. If you suspect that something you eat is upsetting your baby, talk to the doctor before you cut it out.

## Common bumps

- **Too busy to nurse.** A dim, dull room helps a curious baby finish a feed.
- **Biting.** It tends to come at the end of a feed. Slip a finger in to break the latch, and take a short pause.
- **A sudden refusal.** Under a year, this is more often a cold or sore gums than a wish to stop. Keep offering, and express milk to give by cup or bottle meanwhile.

## If you want to cut back

Drop one feed at a time, several days apart, so your breasts can catch up. Before 12 months, infant formula takes the place of a dropped feed. Cow’s milk and extra solids can’t do that job. Mixing breast and bottle is a fine way to feed a baby.

## When to call the doctor

Call the same day if your baby misses several feeds or has clearly drier diapers. For yourself, get prompt care for a hot, painful patch on the breast, especially with a fever. A lactation consultant can help with pain or supply.

## Where this comes from

Nursing to age 2 and beyond follows the World Health Organization. Iron and the place of milk follow the US Centers for Disease Control and Prevention (CDC), and vitamin D the US Department of Agriculture. The remainder is general breastfeeding information.`,
    foodIds: ['beef', 'red-lentils', 'infant-oat-cereal', 'breast-milk', 'milk-drink'],
    recipeIds: ['green-lentil-butternut-puree'],
    illustrationId: 'heart',
    reviewerRole: 'dietitian',
    premium: false,
  },
];
