import type { ArticleInput } from '../../src/content/schemas.js';

export const stage2HomeLifeArticles: ArticleInput[] = [
  {
    id: 'teething-and-eating',
    stage: 2,
    topic: 'everyday_feeding',
    title: 'Teething and eating',
    summary:
      'Sore gums can dent appetite for a few days. Keep up milk feeds and offer cool, soft food. Skip numbing gels, amber necklaces and anything hard or frozen solid.',
    body: `The first tooth often shows up between 6 and 12 months, just as meals are getting going. You may see more drool, more gnawing and less interest in lunch. For each tooth, the worst is usually over in a few days.

## What to serve

Cool and smooth tends to win. From the foods that your baby already eats, try:

- Chilled applesauce or mashed avocado
- Plain yogurt, straight from the refrigerator
- A cold spear of very ripe pear or mango
- “Poached pear purée,” served cold

Sharp flavors such as tomato and orange can sting a chin that is raw from drool. If the spoon seems to hurt, let your baby use fingers. Extra milk feeds will make up for small meals, and lumps can return once the gum settles.

## Other comforts

Rub the gum with a clean finger before the meal. Between meals, offer a solid rubber teether or a damp washcloth, cooled in the refrigerator, and stay nearby.

## What to leave out

- **Raw carrot, apple, bagels and frozen chunks of fruit.** A new tooth can break off a piece that causes choking.
- **Teething necklaces,** amber included. They can strangle a baby, and the beads come loose.
- **Numbing gels** with benzocaine or lidocaine, and homeopathic teething tablets. They have seriously harmed babies.
- **Honey or alcohol** on the gums.

Teething biscuits are often sweetened, and they can snap. Ask the doctor or pharmacist before you give any pain medicine.

## Caring for the new tooth

Begin brushing the day it appears: twice daily, with a soft brush and a smear of fluoride toothpaste no bigger than a grain of rice. Don’t put your baby to bed with a bottle. And if there is no tooth yet, go on with soft finger foods anyway, since the chewing is done by the gums at the back.

## When to call the doctor

Teething gets blamed for a lot. It doesn’t cause a fever of 100.4 °F (38 °C) or more, diarrhea, vomiting or a rash on the body, so ask about those as you would at any other time. Call that day if your baby has mouth sores, won’t drink or can’t be comforted.

## Where this comes from

Hard raw produce is on the choking list of the US Centers for Disease Control and Prevention (CDC). Everything else here is general medical and dental information, not taken from a guideline.`,
    foodIds: [
      'applesauce',
      'avocado',
      'yogurt',
      'pear',
      'mango',
      'tomato',
      'orange',
      'carrot',
      'apple',
      'bagel',
      'honey',
    ],
    recipeIds: ['poached-pear-puree'],
    illustrationId: 'tooth',
    reviewerRole: 'pediatrician',
    premium: false,
  },
  {
    id: 'feeding-twins',
    stage: 2,
    topic: 'everyday_feeding',
    title: 'Starting solids with twins',
    summary:
      'Cook once and seat them together, but follow each baby’s own pace. Give each a separate bowl, spoon and log, since one can react to a food that the other eats happily.',
    body: `Two babies don’t need two menus. They do need to be treated as two eaters, because readiness, appetite and allergies can all differ, even between identical twins.

## When one is ready first

Twins often arrive early, so check whether corrected age applies, and agree on a start with the doctor. Then look for the signs of readiness in each baby. It’s fine for one to begin while the other sits alongside with an empty spoon for a couple of weeks.

## A setup for one adult

- Put the high chairs side by side, with both faces in your view.
- Leave enough space that neither can reach the other’s tray.
- Have the food, water and cloths on the table before anyone is buckled in.
- Give one baby something soft to hold while you offer the other a spoonful.

Food that babies can pick up frees your hands. A batch of “Soft banana oat fingers” or “Chickpea and pumpkin patties” goes a long way.

## Allergens, times two

Each baby needs their own first tastes. If you’re alone, consider giving a new allergen to one twin today and to the other tomorrow, so that you never have two reactions to handle. Severe eczema in one baby means a talk with the doctor before that baby has peanut.

Use a different color of bowl and spoon for each. In Spoonlet, every baby has a separate history, so record who really ate what.

## If only one has an allergy

The other twin usually should go on eating that food, and the doctor can help you plan how. Many families serve it when the two are apart, in a form that doesn’t crumble or smear. Afterward, wash the hands, face and tray, and watch for swapped cups and pacifiers.

## Try not to keep score

With a comparison in the next chair, a small appetite looks like a problem. Roles often reverse within a month. Let each baby end their own meal, and avoid labels such as “our good eater.”

## When to call the doctor

Raise it if either baby is drifting from their own growth curve or making no progress with textures. After a rash or vomiting, stop that food for that baby and get advice. Trouble breathing, facial swelling, repeated vomiting or floppiness is a call to emergency services.

## Where this comes from

The use of corrected age is from the American Academy of Pediatrics, and the eczema advice from the US National Institute of Allergy and Infectious Diseases. The routines for two are our own ideas.`,
    foodIds: [],
    recipeIds: ['banana-oat-fingers', 'chickpea-pumpkin-patties'],
    illustrationId: 'teddy_bear',
    reviewerRole: 'feeding_therapist',
    premium: false,
  },
  {
    id: 'making-peace-with-the-mess',
    stage: 2,
    topic: 'everyday_feeding',
    title: 'Making peace with the mess',
    summary:
      'Smearing is how babies learn about food, so contain it instead of stopping it. Cover the floor, serve a little at a time and clean up once, at the end.',
    body: `There is oatmeal in an ear, and somehow on the wall behind you. If this makes your shoulders tighten, you have plenty of company. You can dislike the mess and still give your baby room to learn.

## What the mess is for

Hands tell a baby what the mouth should expect: warm or cool, slippery or grainy, firm or easy to squash. A food that has been thoroughly handled is less of a surprise on the tongue. Missing the mouth is also how aim improves.

## Before the meal

- Spread a wipeable mat or an old towel under the chair.
- Pull the chair away from walls and rugs.
- Use a bib with sleeves or, in a warm room, just a diaper.
- Wet two cloths now, one for the baby and one for everything else.

## During it

Keep the serving bowl on your side, and pass over a spoonful or two at a time. Whatever is on the tray may end up anywhere, so the size of the portion sets the size of the job. Then sit on your hands. A chin that is scraped after each bite soon starts turning away.

## A three-minute cleanup

1. Sweep the scraps from the bib and lap onto the tray.
2. Carry your baby to the sink, and let those hands play in a trickle of lukewarm water.
3. Say what’s coming, then wipe the face with slow, firm dabs.
4. Settle your baby somewhere secure, and do the chair before anything dries.

Banana and avocado leave brown marks that only show later, so rinse those clothes in cold water right away. Sunshine fades carrot and tomato stains.

## Tidier meals for harder days

Not every meal has to be the full experience. When you’re about to go out, choose something that holds together, like “Apple and oat pikelets” or “Aloo matar tikki.” Save beets and berries for bath night.

## If your baby is the one who minds

Some babies splay their fingers and fuss at anything wet. Begin with drier foods, offer a spoon to poke with, and never press a hand into the bowl. If touching food is still upsetting after several weeks, bring it up at the next checkup.

## Where this comes from

These are practical ideas of Spoonlet’s own. No guideline says how clean a kitchen floor should be.`,
    foodIds: ['oats', 'banana', 'avocado', 'carrot', 'tomato', 'beet'],
    recipeIds: ['apple-oat-pikelets', 'aloo-matar-tikki'],
    illustrationId: 'rainbow',
    reviewerRole: 'feeding_therapist',
    premium: true,
  },
];
