import type { ArticleInput } from '../../src/content/schemas.js';

export const stage1EpinephrineArticles: ArticleInput[] = [
  {
    id: 'using-epinephrine',
    stage: 1,
    topic: 'allergens',
    title: 'Using epinephrine',
    summary:
      'In a severe reaction, give prescribed epinephrine at once, call for an ambulance and keep your child lying flat. If there’s no improvement after 5 minutes, use a second device.',
    body: `Epinephrine, also called adrenaline, is the medicine that treats anaphylaxis. It works best when given early. **If you’re unsure whether a reaction is bad enough, use it.** If none has been prescribed, call emergency services right away.

## When to use it

Follow your child’s action plan. Any one of these signs is reason to act:

- Trouble breathing, wheezing or nonstop coughing
- A swollen face, lips or tongue, a hoarse cry, or trouble swallowing
- Repeated vomiting or severe diarrhea
- Being pale, floppy or hard to wake
- Hives all over
- Milder signs in two parts of the body

## What to do

1. **Give epinephrine first.** Don’t wait to see whether an antihistamine helps, because it can’t treat a severe reaction.
2. **Call for an ambulance,** even if things seem better. Say “anaphylaxis.” Signs can return, so your child needs to be watched in a hospital.
3. **Keep your child lying flat,** never held upright, standing or walking. A child who is vomiting or unconscious goes on one side. One who is struggling to breathe may sit with legs out.
4. **Repeat after 5 minutes** if your child is no better and you have a second device.
5. **Start CPR** if your child is unresponsive and not breathing normally. Alternate 30 chest compressions with 2 breaths.

## Giving an auto-injector

Devices differ, so the steps printed on yours come first.

1. Lay your child down, and hold the leg firmly so that it can’t kick.
2. Grip the device in your fist, with fingers clear of both ends, and take off the cap or caps.
3. Press the needle end into the outer thigh, halfway between hip and knee. It goes through light clothing, but avoid seams and the diaper.
4. Hold it still for as long as the label says.
5. Note the time, and give the used device to the ambulance crew.

A fast heartbeat and shakiness are common afterward, and they pass.

## Before you ever need it

Ask the doctor or pharmacist to watch you use the needle-free trainer, then teach each caregiver. Store the trainer apart from the real thing, so that nobody grabs the wrong one.

If two devices were prescribed, carry both, at room temperature. Replace any that has expired, or whose liquid looks cloudy or discolored. The doctor chooses the strength, and will review it as your child grows.

## Where this comes from

The order of steps and the positions follow the Australasian Society of Clinical Immunology and Allergy and Food Allergy Research & Education. The handling notes are general, and don’t replace training with your own device.`,
    foodIds: [],
    recipeIds: [],
    illustrationId: 'shield',
    reviewerRole: 'allergist',
    premium: false,
  },
];
