import type { ArticleInput } from '../../src/content/schemas.js';

export const stage3MedicalDietsArticles: ArticleInput[] = [
  {
    id: 'milk-and-egg-ladders',
    stage: 3,
    topic: 'allergens',
    title: 'Milk and egg ladders: led by your doctor',
    summary:
      'A ladder brings milk or egg back in steps, from well baked to less cooked. Any step can cause a severe reaction, so never start one or move up without your doctor’s plan.',
    body: `If your child is allergic to milk or egg, you’ll hear about ladders from other parents, and find charts online. This article explains the idea. It gives no steps or amounts on purpose, because those have to be chosen for your child.

## The idea

Long baking, especially in a flour mixture, changes the shape of some milk and egg proteins. Many allergic children can handle that form well before they can handle the plain food. A ladder begins there, and moves over months toward forms that are less cooked.

The idea doesn’t carry over to other allergens. Baking does not tame peanut, tree nuts, sesame or shellfish.

## Why a doctor leads

Some children react badly even to the baked form, and you can’t tell which by looking. The doctor weighs what the past reactions were like, how fast they came, any test results, and whether your child wheezes or has active eczema.

For a mild, slow allergy, the answer may be a written plan to follow at home. After quick reactions, anaphylaxis or FPIES, it may be a supervised feed in a clinic, or more waiting.

## What to ask

- Is my child ready, and where does the first try happen?
- Exactly which recipe or product, and how much of it?
- How long do we stay on a step, and who decides to move up?
- Which signs mean stop, and what medicine should be in the room?
- What do we do during an illness, or after a missed week?

## If you’ve been given a plan

Keep to its recipes. A pancake cooks for minutes and a muffin for much longer, so one can’t stand in for the other. Spoonlet’s recipes aren’t designed as ladder steps.

Offer a step only when your child is well, early in the day, with you there to watch. Write down the amount and anything you notice, and take the record to each visit.

## If a baked form is already going well

A child who has been eating baked milk or egg without symptoms usually keeps eating it. Tell the doctor promptly which foods those are, and add nothing new in the meantime.

## When to call the doctor

At any symptom, stop that step and call before the next serving. Use prescribed epinephrine and call emergency services if you see trouble breathing, swelling of the face or tongue, repeated vomiting, a pale or limp child, hives all over, or signs in two parts of the body.

## Where this comes from

That tolerated baked forms stay in the diet is the advice of the Australasian Society of Clinical Immunology and Allergy. The description of ladders is general medical information, and practice differs between countries and clinics.`,
    foodIds: [],
    recipeIds: [],
    illustrationId: 'stethoscope',
    reviewerRole: 'allergist',
    premium: false,
  },
  {
    id: 'celiac-disease-and-gluten',
    stage: 3,
    topic: 'nutrition',
    title: 'Celiac disease and gluten',
    summary:
      'Gluten can start at about 6 months, in modest amounts. For lasting loose poop, a swollen belly or slow growth, ask for a test before you cut gluten out.',
    body: `Gluten is a protein in wheat, barley and rye. In celiac disease, spelled coeliac in Britain, eating it leads the immune system to damage the lining of the gut. About 1 person in 100 has it, and it runs in families.

## It isn’t a wheat allergy

An allergy usually shows within 2 hours, with signs such as hives or vomiting, and may be outgrown. Celiac disease builds over weeks, months or years, and is lifelong. A good first taste of wheat doesn’t rule it out.

## Introducing gluten

Offer it along with other solids, beginning with wheat as one of the nine allergens. Holding it back hasn’t been shown to prevent the disease. European specialists do advise against large amounts in infancy, so let pasta and bread share the week with potato, rice and other starches.

If a parent or sibling has celiac disease, or your child has type 1 diabetes or Down syndrome, ask when to screen, even without symptoms.

## When to call the doctor

Make an appointment if you notice any of these over a few weeks:

- Loose, pale or very smelly poop, or stubborn constipation
- A swollen belly, sometimes with thin arms and legs
- Slow weight gain, or weight loss
- Frequent vomiting or a fading appetite
- Unusual crankiness, tiredness or paleness

Each has many other causes. Diarrhea with few wet diapers needs a call the same day, and a child who is limp or hard to wake needs emergency care.

## Test first

**Keep gluten on the menu until the testing is finished,** unless the doctor tells you otherwise. The blood test looks for the body’s response to gluten, so it can come back falsely clear in a child who has stopped eating it. A specialist then confirms the result.

## After a diagnosis

The treatment is a strictly gluten-free diet, and most children recover well on it. That rules out couscous, semolina, bulgur, spelt and malt too. Corn, quinoa, millet, buckwheat and teff have no gluten of their own. Ask the dietitian about oats, which must be labeled gluten-free.

Crumbs count, so think about the toaster, the colander and shared jars.

**Spoonlet tracks wheat, not gluten.** Avoiding wheat in the app won’t flag barley, rye or malt, so don’t rely on it to tell you that a food or label is gluten-free.

## Where this comes from

The caution about large amounts is from ESPGHAN, the European society for children’s digestive health and nutrition. The signs, testing and diet are general medical information.`,
    foodIds: ['potato', 'rice', 'corn', 'quinoa', 'millet', 'buckwheat', 'teff'],
    recipeIds: [],
    illustrationId: 'bread',
    reviewerRole: 'pediatrician',
    premium: false,
  },
];
