import type { FirstAidAgeGroup, FirstAidStep } from './firstAidSteps';

const FIRST_STEP: FirstAidStep = {
  title: 'Call on speakerphone',
  instruction: 'Call emergency services, and lay your child face up on a firm, flat surface.',
};

const MOUTH_CHECK_STEP: FirstAidStep = {
  title: 'Look in the mouth',
  instruction: 'Take out an object only if you can see it.',
};

const LAST_STEP: FirstAidStep = {
  title: 'Repeat, 30 and 2',
  instruction:
    'Follow the dispatcher. Keep going until your child breathes normally or help takes over.',
};

export const CPR_STEPS: Record<FirstAidAgeGroup, FirstAidStep[]> = {
  infant: [
    FIRST_STEP,
    {
      title: 'Give 30 chest compressions',
      instruction:
        'Put the heel of one hand on the breastbone, just below the nipple line. Push down about 1½ inches (4 cm), 100 to 120 times a minute. Let the chest come back up each time.',
      position: 'infantCompressions',
    },
    MOUTH_CHECK_STEP,
    {
      title: 'Give 2 breaths',
      instruction:
        'With a hand on the forehead, lift the chin until the face points straight up. Seal your mouth over the mouth and nose. Blow gently for 1 second, until the chest rises.',
      position: 'infantBreaths',
    },
    LAST_STEP,
  ],
  child: [
    FIRST_STEP,
    {
      title: 'Give 30 chest compressions',
      instruction:
        'Put the heel of one hand on the lower half of the breastbone. With a straight arm, push down about 2 inches (5 cm), 100 to 120 times a minute. Let the chest come back up each time.',
      position: 'childCompressions',
    },
    MOUTH_CHECK_STEP,
    {
      title: 'Give 2 breaths',
      instruction:
        'Tilt the head back, lift the chin and pinch the nose shut. Seal your mouth over the mouth. Blow for 1 second, until the chest rises.',
      position: 'childBreaths',
    },
    LAST_STEP,
  ],
};
