import type { FirstAidAgeGroup, FirstAidStep } from './firstAidSteps';

const FIRST_STEP: FirstAidStep = {
  title: 'Shout for help',
  instruction:
    'Lift your child out of the chair. Have someone call emergency services while you begin.',
};

const LAST_STEP: FirstAidStep = {
  title: 'Keep alternating, 5 and 5',
  instruction:
    'Go on until the object is out or your child stops responding. If you’re alone, call on speakerphone once the first round has failed.',
};

/** Follows the AHA and AAP guidelines of October 2025, which replace two-finger chest thrusts. */
export const CHOKING_STEPS: Record<FirstAidAgeGroup, FirstAidStep[]> = {
  infant: [
    FIRST_STEP,
    {
      title: 'Give 5 back blows',
      instruction:
        'Lay your baby face down along your forearm, on your thigh, with the head below the chest. Hold the jaw, not the throat. Strike between the shoulder blades with the heel of your hand.',
      position: 'infantBackBlows',
    },
    {
      title: 'Give 5 chest thrusts',
      instruction:
        'Turn your baby face up, with the head supported and low. With the heel of one hand, push on the breastbone just below the nipple line. No abdominal thrusts at this age.',
      position: 'infantChestThrusts',
    },
    LAST_STEP,
  ],
  child: [
    FIRST_STEP,
    {
      title: 'Give 5 back blows',
      instruction:
        'Lean your child forward, with one hand under the chest. Strike between the shoulder blades with the heel of your other hand.',
      position: 'childBackBlows',
    },
    {
      title: 'Give 5 abdominal thrusts',
      instruction:
        'Kneel behind your child. Put your fist between the navel and the ribs, and cover it with your other hand. Pull in and up.',
      position: 'childAbdominalThrusts',
    },
    LAST_STEP,
  ],
};
