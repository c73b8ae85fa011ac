/** Together, these cover every symptom and combination whose severity floor is severe. */
export const EMERGENCY_SIGNS = {
  main: [
    'Trouble breathing',
    'Swollen face, lips or tongue',
    'Repeated vomiting',
    'Pale, floppy or hard to wake',
    'Hives all over',
  ],
  other: 'wheezing, nonstop coughing, a hoarse cry, trouble swallowing, severe diarrhea',
  combination: 'signs in two parts of the body',
};
