import type { ArticleInput } from '../../src/content/schemas.js';

export const stage1EverydayFeedingArticles: ArticleInput[] = [
  {
    id: 'reflux-and-solids',
    stage: 1,
    topic: 'everyday_feeding',
    title: 'Reflux, spit-up and solids',
    summary:
      'Spit-up in a content, growing baby needs no treatment and usually fades by about age 1. Don’t start solids early or thicken bottles for it unless the doctor says to.',
    body: `The ring of muscle at the top of a baby’s stomach is still loose, so some of each feed can wash back up. That is reflux. It’s often at its messiest around 4 months, then eases as babies sit and stand.

## Will solids help?

Sometimes. Thicker food stays down better for some babies, and for others the spit-up just changes color. Reflux isn’t a reason to begin before your baby is ready, at about 6 months.

Don’t add cereal or a thickener to a bottle on your own, and leave any change of formula or medicine to the doctor.

## Gentler meals

- Keep portions small, and stop at the first sign of fullness.
- Leave a gap between a big milk feed and a meal.
- Seat your baby straight, since slumping squeezes the stomach.
- Loosen a snug waistband or diaper.
- Hold your baby upright for 20 minutes or so afterward, and save tummy time for later.

There is no list of foods that every baby with reflux must skip. If tomato or orange seems to bring discomfort, note it in the log and show the doctor the pattern.

## Sleep stays the same

Babies with reflux still sleep on their backs, on a firm, flat mattress. Wedges, pillows and inclined sleepers can cause suffocation.

## Spit-up or something else?

Spit-up dribbles out with no effort, and your baby carries on as if nothing happened. Vomiting is forceful, and a baby looks unwell with it. If it follows a particular food, stop that food and ask the doctor, because it may be a reaction.

## When to call the doctor

Book a visit if your baby often cries or arches during feeds, is starting to refuse them, or is gaining weight slowly. Do the same if reflux first appears after 6 months, lasts past the first birthday, or comes with eczema or diarrhea.

**Get emergency care** for vomit that is green or bloody, a swollen and tender belly, trouble breathing, or repeated vomiting after a food, above all in a pale or floppy baby.

## Where this comes from

The starting age is that of the US Centers for Disease Control and Prevention (CDC), and keeping cereal out of bottles follows the US Department of Agriculture. What we say about reflux itself is general medical information, not taken from a guideline.`,
    foodIds: ['tomato', 'orange'],
    recipeIds: [],
    illustrationId: 'baby',
    reviewerRole: 'pediatrician',
    premium: false,
  },
  {
    id: 'setting-up-the-high-chair',
    stage: 1,
    topic: 'everyday_feeding',
    title: 'Setting up the high chair',
    summary:
      'Aim for a straight back, a tray near elbow height and supported feet. Buckle the harness at every meal, and stay within reach.',
    body: `Try eating soup while leaning back on a bar stool, with your feet dangling. That is how a badly fitted high chair feels. A baby who is held steady can give full attention to hands and mouth.

## Check from the side

1. **Back.** Set the seat fully upright. Your baby’s shoulders should be over the hips, or slightly ahead. Leaning back lets food slide toward the throat.
2. **Hips.** The bottom goes all the way to the back of the seat. In a roomy chair, a rolled towel on each side stops the sideways slide.
3. **Tray.** It should come to about elbow height, so that the arms can move freely above it.
4. **Feet.** They do best flat on a footrest. If your chair has none, see whether the maker sells one.

Padding is for a baby who can already sit with a little help. One who folds forward, or whose head wobbles, needs more time before solids.

## Preventing falls

- Fasten the harness, including the strap between the legs. A tray won’t hold a baby in.
- Lock any wheels, and check that a folding chair has clicked open.
- Stand the chair on the floor, away from the stove, blind cords and anything to kick against.
- Never set a booster or floor seat on a table or counter.
- If you have to leave the room, take your baby along.

Practice undoing the buckle and tray until you can lift your baby out in a few seconds. In an emergency, your hands will know the way.

## If you’re still choosing

Price says little here. Look for a wide base, an adjustable footrest and few crevices, since you’ll be wiping it several times a day. With a secondhand chair, check that every strap is there and that the model hasn’t been recalled.

Car seats, bouncers and strollers tilt backward, so they aren’t places to eat. Away from home, your lap can do: sit your baby straight, with another adult watching the face.

## When to call the doctor

Mention it if your baby always tips to the same side, stiffens backward in the seat, or still needs a lot of propping at 8 or 9 months.

## Where this comes from

Eating upright with an adult watching follows the US Centers for Disease Control and Prevention (CDC). The fitting checks are practical suggestions, and your chair’s manual comes first.`,
    foodIds: [],
    recipeIds: [],
    illustrationId: 'house',
    reviewerRole: 'feeding_therapist',
    premium: false,
  },
];
