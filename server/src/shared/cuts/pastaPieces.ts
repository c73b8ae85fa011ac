import { traceOval } from '../drawing/outlines.ts';
import { fillPath, strokePath } from '../drawing/primitives.ts';
import type { FoodLook, Piece, PieceBuilder } from './piece.ts';

const TURN_LENGTH = 7;

export function createSpiral(turnCount: number): PieceBuilder {
  return ({ color }) => {
    const top = (-turnCount * TURN_LENGTH) / 2;
    const turns = 'c4 1 7-2 10-5m-10 12'.repeat(turnCount);
    return {
      outline: `M-4.5 ${top + 2}l9-4${'c4 0 4 5 0 7'.repeat(turnCount)}l-9 4${'c-4 0-4-5 0-7'.repeat(turnCount)}z`,
      width: 14,
      length: turnCount * TURN_LENGTH,
      depth: 1.2,
      color,
      details:
        strokePath(`M-5 ${top + 4.4}${turns}`, `dark(${color})`, 2, 0.85) +
        strokePath(`M-5 ${top + 7.2}${turns}`, `light(${color})`, 1.4),
    };
  };
}

export function buildPastaTube({ color }: FoodLook): Piece {
  return {
    outline: 'M-8-18C-8-23 8-23 8-18V19C8 23-8 23-8 19z',
    width: 16,
    length: 43,
    depth: 2,
    color,
    details:
      strokePath(`M-5.4-14${'v33m2.7-33'.repeat(5)}`, `dark(${color})`, 0.7, 0.7) +
      fillPath(traceOval(6, 2.2, 0, -18), `dark(${color})`),
  };
}

export function buildSplitPenne({ color }: FoodLook): Piece {
  return {
    outline: 'M-4-4L4-7.5V4L-4 7.5z',
    width: 8,
    length: 14,
    depth: 1,
    color,
    details:
      fillPath('M-2.2-4.8L2.2-6.7V4.8L-2.2 6.7z', `dark(${color})`, 0.55) +
      strokePath('M-3.2-4V6.6M3.2-6.6V4', `light(${color})`, 1),
  };
}

export function buildElbow({ color }: FoodLook): Piece {
  return {
    outline: 'M-4-7.5C8-8 8 8-4 7.5Q-5.2 5-4 2.8C1.4 3 1.4-3-4-2.8Q-5.2-5-4-7.5z',
    width: 10,
    length: 15,
    depth: 1.1,
    color,
    details:
      strokePath('M-1.5-5.6C4.6-4 4.6 3 0 5', `light(${color})`, 1.2) +
      strokePath('M-3.7-6.2v2M-3.7 4.2v2', `dark(${color})`, 1.1),
  };
}

export function buildBowTie({ color }: FoodLook): Piece {
  return {
    outline: `M-12-15${'l2-2 2 2'.repeat(6)}Q11-6 4 0Q11 6 12 15${'l-2 2-2-2'.repeat(6)}Q-11 6-4 0Q-11-6-12-15z`,
    width: 24,
    length: 34,
    depth: 1,
    color,
    details:
      strokePath('M-6-10Q0 0-6 10M6-10Q0 0 6 10M0-8V8', `dark(${color})`, 1, 0.8) +
      strokePath('M-1.6-3v6M1.6-3v6', `light(${color})`, 1.3),
  };
}

export function createNoodle(width: number): PieceBuilder {
  return ({ color }) => ({
    outline: `M${-width / 2}-37c14 24-14 48 0 74h${width}c-14-26 14-50 0-74z`,
    width: width + 8,
    length: 74,
    depth: 1,
    color,
    details: strokePath('M1-35c12 23-14 46-2 70', `light(${color})`, width / 3, 0.8),
  });
}

export function createShortNoodle(width: number): PieceBuilder {
  return ({ color }) => ({
    outline: `M${-width / 2}-7.5q3.5 7.5 0 15h${width}q3.5-7.5 0-15z`,
    width,
    length: 15,
    depth: 0.7,
    color,
    details: strokePath('M.6-6.2q2.6 6.2 0 12.4', `light(${color})`, width / 3, 0.8),
  });
}
