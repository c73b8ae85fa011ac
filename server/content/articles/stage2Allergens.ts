import type { ArticleInput } from '../../src/content/schemas.js';

export const stage2AllergensArticles: ArticleInput[] = [
  {
    id: 'keeping-allergens-on-the-menu',
    stage: 2,
    topic: 'allergens',
    title: 'Keeping allergens on the menu',
    summary:
      'Once an allergen has gone well, serve it about twice a week, and fish or shellfish once or twice. Tolerated ones can share a bowl. After a missed week, just start again.',
    body: `Getting through a first taste feels like crossing a finish line, and you deserve the moment. The quieter job comes next. The body seems to stay used to a food by meeting it regularly, and trying an allergen and then dropping it may make an allergy more likely.

Everything here is for foods your baby has eaten without a reaction. Leave out any that are paused or avoided.

## How often is enough?

Advice ranges from at least once a week to a few times a week. Twice a week is a practical aim for most allergens, and once or twice for fish and shellfish.

Only peanut has a guideline amount to keep up. For higher-risk babies whose doctor has approved it, that is about 2 teaspoons of smooth peanut butter, thinned, three times a week. For the others, an ordinary baby-sized serving will do.

## Let them share a bowl

Allergens are introduced separately, but once each has gone well they can be served together. A few regular dishes cover a lot:

- **Wheat porridge with yogurt and thinned peanut butter:** wheat, milk and peanut
- **Hard-boiled egg mashed with avocado and a little tahini:** egg and sesame
- **Soft tofu blended with banana and ground almond:** soy and one tree nut
- **Boned salmon or puréed shrimp in mashed potato:** fish or shellfish

“Tahini banana yogurt” and “Peanut and raspberry toast” each carry two at once. Tying a dish to a day, such as eggs on Wednesday and Sunday, saves you from having to remember.

## When life gets in the way

Colds, travel and refused dinners happen to everyone. After a missed week, just put the food back on the menu. Spoonlet reminds you when an introduced allergen hasn’t been logged for 7 days. If your baby eats only part of a serving, let that be enough.

## When to call the doctor

Ask before restarting if the gap has been long and your baby has severe eczema or another food allergy. Ask, too, if your household can’t serve a food regularly.

A reaction can occasionally appear after earlier tastes went well. Stop the food and get medical advice. For trouble breathing, facial swelling, repeated vomiting, widespread hives, floppiness or signs in two parts of the body, call emergency services.

## Where this comes from

Frequency follows the Australasian Society of Clinical Immunology and Allergy and the Canadian Paediatric Society. The peanut amount is based on guidance from the US National Institute of Allergy and Infectious Diseases.`,
    foodIds: [
      'peanut-butter',
      'yogurt',
      'egg',
      'avocado',
      'tahini',
      'tofu',
      'banana',
      'almond',
      'salmon',
      'shrimp',
      'potato',
    ],
    recipeIds: ['tahini-banana-yogurt', 'peanut-raspberry-toast'],
    illustrationId: 'calendar',
    reviewerRole: 'allergist',
    premium: false,
  },
  {
    id: 'delayed-reactions',
    stage: 2,
    topic: 'allergens',
    title: 'Reactions that show up later',
    summary:
      'Repeated vomiting 1 to 4 hours after a food may be FPIES, and needs emergency care. For eczema or tummy trouble that keeps following a food, stop it and see the doctor.',
    body: `Most allergic reactions appear within 2 hours. A few take longer, which makes them easy to mistake for a bug or a bad day. You don’t need to work out the cause yourself. Noticing the timing is the most useful thing you can do.

## One to four hours later

Some babies have a less common kind of allergy called FPIES, or food protein-induced enterocolitis syndrome. The usual pattern is:

- Vomiting again and again, starting 1 to 4 hours after the food
- Looking pale, very sleepy or limp
- Sometimes diarrhea afterward
- No hives and no wheezing

**Repeated vomiting after a food needs emergency care, above all if your baby is pale or floppy.** Babies can lose fluid quickly. Tell the team what was eaten and when.

Milk and soy are common triggers, and so are rice and oats, which aren’t among the nine major allergens.

## Up to three days later

A slower kind of allergy, seen with cow’s milk, can show as eczema that gets worse or as ongoing tummy trouble.

These signs are very common in babies without any allergy. Eczema flares with dry air, heat and colds, and poop changes with every new food. What interests a doctor is the same thing happening after the same food.

## Keeping a useful record

Use “Report a reaction” to add signs to a meal you logged earlier. Try to include:

- Everything in the meal, with brands for packaged food
- When the signs began, and how long they lasted
- Whether there was a fever, or anyone else was sick

## When to call the doctor

Call the same day for blood in the poop, far fewer wet diapers or poor feeding. Make an appointment for eczema or loose poop that keeps returning, or for slow weight gain.

Stop the suspected food until you have talked to the doctor, and don’t serve it again as a test. If you suspect the formula, call the same day about what to feed. Keep long-term decisions for that visit, including anything about formula or your own diet if you breastfeed. Cutting out staples without help can leave gaps in nutrition.

## Where this comes from

The description of FPIES follows Yale Medicine and criteria published in the Italian Journal of Pediatrics. Slower reactions, and the caution about cutting out staples, follow the UK National Health Service (NHS).`,
    foodIds: ['rice', 'oats', 'milk-drink'],
    recipeIds: [],
    illustrationId: 'clock',
    reviewerRole: 'allergist',
    premium: false,
  },
];
