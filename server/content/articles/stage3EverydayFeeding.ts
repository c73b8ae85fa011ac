import type { ArticleInput } from '../../src/content/schemas.js';

export const stage3EverydayFeedingArticles: ArticleInput[] = [
  {
    id: 'water-cups-and-drinks-before-one',
    stage: 3,
    topic: 'nutrition',
    title: 'Water, cups and drinks before age 1',
    summary:
      'Besides breast milk or formula, offer only water: ½ to 1 cup a day, from an open or valve-free cup. Cow’s milk, plant drinks and juice wait until age 1.',
    body: `The drinks menu for the first year is short: breast milk or formula, and a little water. The interesting part is learning to use a cup.

## How much water?

About half a cup to one cup over the whole day is plenty, offered in sips with meals. It’s fine if your baby takes less. Milk feeds still provide most of the fluid, so in hot weather, offer extra feeds.

More water isn’t better. Large amounts fill a small stomach and can upset the body’s salt balance. For the same reason, never stretch formula with extra water. If your home has a private well or old lead pipes, ask the doctor about testing the supply.

## Choosing a cup

An open cup, or one with no valve, teaches sipping. Spill-proof valves need sucking, much like a bottle. If one lives in the diaper bag to save your sanity, just practice with another kind at home.

## Teaching the sip

1. Pour a spoonful or two of water into a small, light cup.
2. Take a sip from your own while your baby watches.
3. Rest the rim on the lower lip and tip until the water just touches it.
4. Pause, and let your baby do the rest.

A brief splutter is common at first. So is pouring it all out to see what happens. Regular practice now makes it easier to leave bottles behind after the first birthday.

## Drinks that wait

- **Cow, goat or sheep milk:** until 12 months as a drink. In cooking, it’s fine once milk has been introduced.
- **Plant drinks:** until 12 months, and rice drinks until age 5.
- **Fruit juice:** until 12 months, and optional after that.
- **Sweet drinks, tea, coffee and cola:** not for babies or toddlers.

## When to call the doctor

Call the same day if your baby has far fewer wet diapers, a dry mouth or no tears, especially with vomiting, diarrhea or fever. A baby who is limp or hard to wake needs emergency care.

Mention it as well if drinking nearly always brings coughing or a wet-sounding voice.

## Where this comes from

Water amounts follow the American Academy of Pediatrics. Cup advice follows the UK National Health Service (NHS). The drinks that wait follow the NHS and the US Centers for Disease Control and Prevention (CDC).`,
    foodIds: ['rice-drink', 'water', 'milk-drink', 'fruit-juice'],
    recipeIds: [],
    illustrationId: 'droplet',
    reviewerRole: 'dietitian',
    premium: false,
  },
  {
    id: 'vegetarian-and-vegan-babies',
    stage: 3,
    topic: 'nutrition',
    title: 'Feeding a vegetarian baby',
    summary:
      'Babies can grow well without meat if meals are rich in iron and energy. A vegan baby needs a reliable source of vitamin B12, and a doctor or dietitian supervising.',
    body: `Babies can grow well without meat, as they do in many parts of the world. As meals begin to replace some milk, a few nutrients deserve a little thought.

## Build meals around iron

Make one of these the center of most meals: lentils, mashed beans or chickpeas, fortified infant cereal or, once introduced, tofu or well-cooked egg. They bring protein and zinc along too.

Iron from plants is harder to absorb, so add a source of vitamin C, such as tomato, broccoli or berries. Cheese and yogurt are nourishing but low in iron, so try not to make them the daily stand-in for meat.

## Keep it rich

Vegetables and whole grains can fill a small stomach before it has had enough energy. Add olive oil, avocado, or thinned nut and seed butters that your baby tolerates. It’s fine to mix white pasta and rice with whole grain kinds.

## Meals to try

Leave out any allergen that is new, paused or avoided.

- Red lentil dal with tomato and soft, mashed rice
- Black beans crushed with avocado and sweet potato
- Soft tofu strips with well-steamed broccoli
- Fortified oatmeal with ground walnut and mashed strawberries

For a family pot, try “Gentle coconut dal” or “Soft mujaddara.” Veggie burgers and meatless sausages are often salty, so check the label.

## Nutrients to ask about

Vitamin B12 comes from animal foods, including egg and dairy, and from fortified products. Vitamin D, iodine and omega-3 fats can also run low. The doctor can tell you whether a supplement is needed, and how much.

If your family doesn’t eat fish, shellfish, egg or dairy, ask how to handle those allergens. A single taste with no follow-up isn’t thought to help.

## If your family is vegan

A vegan diet for a baby needs a doctor or dietitian supervising, because a shortage of B12 can harm the developing brain. If you breastfeed, your own intake matters too. Plant drinks and homemade mixtures can’t replace breast milk or infant formula.

## When to call the doctor

Tell the doctor how your family eats, so that growth and iron can be followed. Call sooner if your baby seems pale, weak or unusually tired, is gaining slowly or loses a skill.

## Where this comes from

Iron sources and the advice on plant drinks follow the US Centers for Disease Control and Prevention (CDC). Supervision of vegan diets follows ESPGHAN, the European society for children’s digestive health and nutrition. The rest is general nutrition information.`,
    foodIds: [
      'red-lentils',
      'chickpeas',
      'tofu',
      'egg',
      'tomato',
      'broccoli',
      'yogurt',
      'olive-oil',
      'avocado',
      'pasta',
      'rice',
      'black-beans',
      'sweet-potato',
      'oats',
      'walnut',
      'strawberry',
    ],
    recipeIds: ['coconut-red-lentil-dal', 'soft-mujaddara'],
    illustrationId: 'seedling',
    reviewerRole: 'dietitian',
    premium: false,
  },
  {
    id: 'meals-at-daycare',
    stage: 3,
    topic: 'everyday_feeding',
    title: 'Meals at daycare',
    summary:
      'Give caregivers one page of textures, introduced allergens and foods to avoid. Keep first tastes for home, and go through any emergency plan in person.',
    body: `Handing over mealtimes can feel like a big step. One good conversation at the start covers most of it, whether the caregiver is a center, a nanny or a grandparent.

## Questions to ask

- Does an adult sit with the babies for the whole meal?
- Who is trained in infant choking first aid and CPR?
- How are round and hard foods prepared?
- Can I see the menu ahead of time, with ingredients?
- How do you keep one child’s food and bottles from reaching another?

## What to tell them

Write a single page with the textures your baby manages, the allergens already introduced, and any food that is paused or avoided. Add how your baby shows “more” and “finished,” and a reminder about no honey. Update it as things change.

Ask them not to serve an allergen your baby hasn’t had yet. First tastes belong at home, where you can watch. If the center is nut-free, keep tolerated nuts going at dinner or on weekends.

## If your baby has an allergy

Ask the doctor for a written emergency plan, and go through it with the staff in person. Any prescribed epinephrine should be quick for adults to reach, with someone on every shift who can use it. Make sure they know the order in a severe reaction: epinephrine, emergency services, and then you.

## Packing food

- Cut everything at home, so it’s ready to serve.
- Label containers with your baby’s name, the date and the contents.
- Use an ice pack, and ask for the food to go in the refrigerator.
- Send a sealed jar as a spare.
- Throw away anything that comes home half eaten.

## Two places, two styles

Babies often eat less in the first weeks, then make up for it with milk at home. Later, many eat things at daycare that they refuse from you. It’s also fine if they’re spoon-fed there and feed themselves at home. Ask what was served, and log it when you have a minute.

## When to call the doctor

Call if staff report a rash, a few hives or a single vomit after a meal, and ask them for the time and the ingredients. Check in, too, if your baby keeps refusing both food and milk through the day.

Staff should call emergency services for trouble breathing, a swollen face or lips, repeated vomiting, floppiness, or hives that spread or come with vomiting.

## Where this comes from

Keeping first tastes at home follows peanut guidance from the US National Institute of Allergy and Infectious Diseases. Mealtime supervision follows the US Centers for Disease Control and Prevention (CDC). The checklists are our own.`,
    foodIds: ['honey'],
    recipeIds: [],
    illustrationId: 'school',
    reviewerRole: 'pediatrician',
    premium: false,
  },
];
