export type FirstAidAgeGroup = 'infant' | 'child';

interface FirstAidStep {
  title: string;
  instruction: string;
}

const FIRST_STEP: FirstAidStep = {
  title: 'Shout for help',
  instruction:
    'Lift your child out of the chair. Have someone call emergency services while you begin.',
};

const LAST_STEPS: FirstAidStep[] = [
  {
    title: 'Keep alternating, 5 and 5',
    instruction:
      'Go on until the object is out or your child stops responding. If you’re alone, call on speakerphone once the first round has failed.',
  },
  {
    title: 'Not responding? Begin CPR',
    instruction: 'Move your child to a firm, flat surface, call emergency services and begin CPR.',
  },
];

/** Follows the AHA and AAP guidelines of October 2025, which replace two-finger chest thrusts. */
export const FIRST_AID_STEPS: Record<FirstAidAgeGroup, FirstAidStep[]> = {
  infant: [
    FIRST_STEP,
    {
      title: 'Give 5 back blows',
      instruction:
        'Hold your baby face down on your forearm or thigh, with the head supported and below the chest. Strike between the shoulder blades.',
    },
    {
      title: 'Give 5 chest thrusts',
      instruction:
        'Turn your baby face up. Push on the breastbone with the heel of one hand. No abdominal thrusts at this age.',
    },
    ...LAST_STEPS,
  ],
  child: [
    FIRST_STEP,
    {
      title: 'Give 5 back blows',
      instruction: 'Lean your child forward and strike between the shoulder blades.',
    },
    {
      title: 'Give 5 abdominal thrusts',
      instruction: 'From behind, put your fist between the navel and the ribs. Pull in and up.',
    },
    ...LAST_STEPS,
  ],
};
