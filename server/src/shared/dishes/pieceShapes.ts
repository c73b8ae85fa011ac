/** A detail without `strokeWidth` is filled. */
type Detail = readonly [pathData: string, tone: 'accent' | 'dark', strokeWidth?: number];

export interface PieceShape {
  outline: string;
  /** 0 is level with the food around it. */
  height: number;
  details: readonly Detail[];
}

/** About 9 units wide. No shape is a sphere or a coin: round foods are cut or pressed flat. */
export const PIECE_SHAPES = {
  dice: {
    outline:
      'M-2 -3.2L2 -3.3Q3.4 -3.3 3.4 -2L3.2 2Q3.2 3.2 2 3.2L-2 3.3Q-3.3 3.3 -3.3 2L-3.3 -2Q-3.3 -3.2 -2 -3.2z',
    height: 2.4,
    details: [['M-1.7 -1.6L1.2 -1.7', 'accent', 1]],
  },
  pulp: {
    outline:
      'M-5.6 .4Q-6.4 -2.8 -3 -2.6Q-1 -5 1.4 -3Q5 -3.4 4.2 -.2Q5.4 3 1.8 2.8Q-.6 4.6 -2.4 2.6Q-5.2 3 -5.6 .4zM5.6 2.6Q7 1.6 7.4 3Q6.6 4.4 5.6 2.6z',
    height: 0,
    details: [['M-3.4 -.2Q-1.6 -3 1.8 -1.4Q-1 -1.4 -3.4 -.2z', 'accent']],
  },
  quarter: {
    outline: 'M-3.6 3.2Q-4.2 0 -3.4 -3.8Q4 -3.8 4.2 3Q0 3.9 -3.6 3.2z',
    height: 1.8,
    details: [['M-3.1 -3.5Q3.7 -3.5 3.9 2.7', 'accent', 1.4]],
  },
  slice: {
    outline: 'M-7 -2.4Q0 -.4 7 -2.4Q5.5 3.6 0 3.6Q-5.5 3.6 -7 -2.4z',
    height: 1.2,
    details: [['M-4.6 -1.2Q0 .2 4.6 -1.2', 'accent', 1.1]],
  },
  floret: {
    outline:
      'M-1.4 6L-1.8 2Q-6.4 2.4 -5.4 -1.4Q-5.8 -4.8 -2.4 -4.4Q0 -7.2 2.4 -4.4Q5.8 -4.8 5.4 -1.4Q6.4 2.4 1.8 2L1.4 6z',
    height: 1.6,
    details: [
      ['M-1.5 6.2L-1.5 3L-3.2 .6L-.8 1.6L0 0L.8 1.6L3.2 .6L1.5 3L1.5 6.2z', 'accent'],
      [
        'M-3.9 -1.4Q-3 -2.8 -1.8 -1.8M-1 -3.4Q0 -4.6 1 -3.4M1.6 -1.4Q2.8 -2.8 3.8 -1.4',
        'dark',
        0.7,
      ],
    ],
  },
  crushedPea: {
    outline: 'M-3.8 0Q-3.6 -3 -.4 -2.8Q2 -3.2 2.4 -1.2Q4.6 -.8 3.8 1.2Q3 3 1 2.4Q-3.4 3.6 -3.8 0z',
    height: 0.7,
    details: [
      ['M-1.6 -.6Q0 -1.8 1 -.6Q3.6 -.8 3.2 .9Q2.4 2.2 .8 1.3Q-1.6 1.8 -1.6 -.6z', 'accent'],
    ],
  },
  crushedBean: {
    outline:
      'M-4.8 -.4Q-4.6 -3.4 -2 -2.7Q0 -1.9 2 -2.8Q4.8 -3.2 4.6 -.2Q5.2 2.6 2.4 2.6Q1 4.6 -1 3.2Q-4.4 3.4 -4.8 -.4z',
    height: 0.7,
    details: [
      ['M-3 .4L-1 .2L-.2 -1.4L1 0L4.6 -.2Q5.2 2.6 2.4 2.6Q1 4.6 -1 3.2Q-2.6 2.4 -3 .4z', 'accent'],
    ],
  },
  crushedBerry: {
    outline:
      'M-5.6 1.6Q-6 -.6 -3.6 -.8Q-3.4 -3.4 -1 -2.2L0 -.6L1.4 -2.6Q4 -3.6 4 -1Q6.6 0 4.6 1.6Q2 1.4 1 2.8Q-1 3.4 -2 2Q-4.4 3 -5.6 1.6z',
    height: 0.5,
    details: [['M-3.8 .8L-3.7 .8M-2 -1L-1.9 -1M2.6 -1.3L2.7 -1.3M0 1.4L.1 1.4', 'accent', 1.1]],
  },
  strawberrySlice: {
    outline: 'M0 6Q-5 2 -4.6 -2.4Q-4 -5.4 0 -4.4Q4 -5.4 4.6 -2.4Q5 2 0 6z',
    height: 1,
    details: [
      ['M0 3Q-2.4 -1 0 -3.8Q2.4 -1 0 3z', 'accent'],
      ['M-3.4 -2L-2 -1.6M3.4 -2L2 -1.6M-2.8 1.4L-1.8 .8M2.8 1.4L1.8 .8', 'accent', 0.5],
    ],
  },
  flake: {
    outline: 'M-6 .6Q-4 -3.8 1 -3.4L6 -1.8L4.6 .2L5.4 2.2Q-1 4.8 -6 .6z',
    height: 1.6,
    details: [['M-1.4 -2.4Q-3.6 0 -1.8 2.2M2.2 -2.2Q0 .2 1.8 2.4', 'accent', 0.7]],
  },
  shred: {
    outline: 'M-6.6 -1.4Q-1 -3.8 5.4 -2.6L3.8 -1.2L7 -.2L4.2 .8L5.6 2.4Q0 2 -5.6 3L-4.4 1z',
    height: 1.5,
    details: [['M-4 -.8Q0 -1.8 2.8 -1.2M-2.6 1.1L3 .7', 'dark', 0.5]],
  },
  mince: {
    outline:
      'M-5 -.6L-4 -2.8L-2.2 -2.4L-1 -3.8L1.2 -2.8L1 -1L2 .6L.2 2L-1.6 1.2L-3.6 1.8zM2.8 -1.8L4.6 -2.2L5.4 -.4L3.6 .4zM1.2 2.8L3 1.8L4 3.2L2.4 4.2z',
    height: 1.1,
    details: [['M-3.2 -1L-2.4 -1.2M-.6 -2L0 -1.6M-.4 .4L.2 .2', 'accent', 0.7]],
  },
  curd: {
    outline:
      'M-5 0Q-6 -3.4 -2.4 -3.2Q0 -5.4 2.2 -3Q6 -3.2 4.8 .2Q5.4 3.6 1.6 3Q-1 4.8 -2.6 2.6Q-5.4 2.8 -5 0z',
    height: 1.7,
    details: [['M-2.8 -.6Q-1 -2.6 .6 -1.2M.4 1.2Q2 1.4 2.8 0', 'accent', 1.2]],
  },
  leaf: {
    outline:
      'M-5.6 1.6Q-5 -2 -2 -1.6Q0 -1.6 1.4 -3Q4.4 -4 5.4 -.6Q4.6 1.6 2 1.4Q0 1.4 -1.4 2.8Q-4 3.8 -5.6 1.6z',
    height: 0,
    details: [['M-4 1.2Q0 .2 3.8 -1.2M-1 .4L-1.4 -.8M1 -.2L2.4 .6', 'accent', 0.35]],
  },
  strip: {
    outline: 'M-5.4 -.6Q0 -2.8 5.4 -.6L4.8 1.4Q0 -.4 -4.8 1.4z',
    height: 1,
    details: [['M-3 -.4Q0 -1.2 2.4 -.6', 'accent', 0.5]],
  },
  grated: {
    outline:
      'M-5 -1Q0 -4 4.4 -2.6L4.2 -1.2Q0 -2.4 -4.4 .3zM-3.4 2Q1 2 4.6 .2L5.2 1.5Q1 3.6 -3.4 3.4z',
    height: 0.7,
    details: [],
  },
  mushroomSlice: {
    outline: 'M-1.5 4.4L-1.3 1Q-5.4 2 -5 -.8Q-4 -4.4 0 -4.4Q4 -4.4 5 -.8Q5.4 2 1.3 1L1.5 4.4z',
    height: 1,
    details: [['M-4.6 0Q-4 -4 0 -4Q4 -4 4.6 0', 'accent', 1.2]],
  },
  spiral: {
    outline:
      'M-8 1Q-8 -4.4 -4.4 -2Q-2.4 -4.8 0 -2Q2 -4.8 4.2 -2Q7.6 -4.4 8 -1Q8 4.4 4.4 2Q2.4 4.8 0 2Q-2 4.8 -4.2 2Q-7.6 4.4 -8 1z',
    height: 1.6,
    details: [['M-4.2 2Q-2.6 .6 -2.4 -2.6M0 2Q1.6 .6 1.8 -2.6M4.4 2Q5.8 .6 6 -2.2', 'dark', 0.9]],
  },
  elbow: {
    outline:
      'M-6 2.4Q-5.4 -4 0 -4Q5.4 -4 6 2.4Q4.2 3.8 2.2 2.6Q2 -.2 0 -.2Q-2 -.2 -2.2 2.6Q-4.2 3.8 -6 2.4z',
    height: 1.6,
    details: [['M-4 .6Q-3.2 -2.4 0 -2.4', 'accent', 1]],
  },
  shell: {
    outline: 'M-6.4 1Q-4.6 -4.6 0 -4.6Q4.6 -4.6 6.4 1Q3.6 4 0 4Q-3.6 4 -6.4 1z',
    height: 1.4,
    details: [
      ['M-5 1.2Q0 .2 5 1.2Q0 4.4 -5 1.2z', 'dark'],
      [
        'M-3.8 0Q-3.6 -1.6 -2.8 -2.8M-1.4 -.4L-1 -3.6M1.4 -.4L1 -3.6M3.8 0Q3.6 -1.6 2.8 -2.8',
        'accent',
        0.8,
      ],
    ],
  },
  ridgedPasta: {
    outline: 'M-4.6 -3.4Q0 -2.6 4.6 -3.4Q5.4 0 4.6 3.4Q0 2.6 -4.6 3.4Q-3.8 0 -4.6 -3.4z',
    height: 1,
    details: [['M-3.2 -1.2L4 -1.2M-3.2 1.2L4 1.2', 'dark', 0.5]],
  },
  star: {
    outline: 'M0 -3.4L1.2 -1.4L3.3 -1L1.8 .7L2 2.9L0 1.9L-2 2.9L-1.8 .7L-3.3 -1L-1.2 -1.4z',
    height: 0.8,
    details: [['M0 0L.1 0', 'dark', 0.9]],
  },
} satisfies Record<string, PieceShape>;

export type PieceForm = keyof typeof PIECE_SHAPES;

export function isPieceForm(form: string): form is PieceForm {
  return Object.hasOwn(PIECE_SHAPES, form);
}
