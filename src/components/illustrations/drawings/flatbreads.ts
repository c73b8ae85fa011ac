import { drawPlatter, drawSlab, drawSpecks } from './preparedShapes';
import { drawShape, drawTube, extrudeShape, scatterSegments } from '@shared/drawing/primitives';
import { drawCube, drawSphere } from './sharedShapes';

const DISC_PATH = 'M-24 0a24 15 0 1 0 48 0 24 15 0 1 0-48 0';
const BROWNING_COLOR = '#9A5526';

function drawGriddledDisc(depth: number, marks: string): string {
  return drawSlab(DISC_PATH, depth) + marks;
}

const SCORCH_MARKS =
  drawSpecks(6, [19, 11], 4, BROWNING_COLOR) + drawSpecks(17, [21, 12], 1.5, BROWNING_COLOR);

const BLISTER = `
  <ellipse rx="10" ry="7" fill="glow(#C8772C)"/>
  <ellipse rx="6" ry="3.6" fill="glow(#6B3414)"/>`;

const GRILL_MARKS = `<path d="M-17 2-7-9M-9 8 5-10M2 9 14-6M13 7l6-7" stroke="#B06A2A" stroke-width="2.6" opacity=".75"/>`;

const QUESADILLA_WEDGE = `
  ${drawShape(drawSlab('M-24 6 8-16Q24-8 25 8z', 2), [0, 7])}
  ${drawTube('M-21 9 23 11M-6 10v5M11 11v6', 5, '#F9B52E')}
  ${drawSlab('M-24 6 8-16Q24-8 25 8z', 1.5)}
  ${drawShape(drawSpecks(8, [13, 7], 2.8, BROWNING_COLOR), [7, -2])}`;

const TOAST_SLICE = `
  ${extrudeShape('<path d="M-17 15V-5C-26-20 26-20 17-5V15z" fill="shade(tint)" stroke="#BE7A35" stroke-width="2.6"/>', 4, '#9F5F28')}
  <circle r="15" fill="glow(#B8651F)"/>${drawSpecks(9, [13, 11], 3, '#B06A2A')}`;

const RYE_SLICE = `
  ${extrudeShape('<path d="M-19 12C-28-20 28-20 19 12z" fill="light(tint)" stroke="#5F3A26" stroke-width="3"/>', 3, '#4E2E1E')}
  ${drawSpecks(24, [15, 9], 1.4)}`;

export const FLATBREAD_DRAWINGS = {
  roti: () =>
    drawPlatter('#BFC5D2') + drawShape(drawGriddledDisc(1, SCORCH_MARKS), [-1, 6], [2, -3, -8]),
  naan: () => `
    ${drawSlab('M27-24C30-6 22 22-4 26-28 28-35 4-20-8-6-18 12-18 27-24z', 3)}
    ${drawShape(drawShape(BLISTER, [-16, -4, 30], [-7, 10, -10, 1.2], [1, -7, 0, 0.9], [11, 6, 40, 0.8], [22, -5, -20, 0.8]) + drawSpecks(15, [22, 14], 1.6, '#3F9440'), [0, 4, -35])}`,
  paratha: () => `
    ${drawShape(drawSlab('M-26 19Q-18-8 0-24 18-8 26 19 0 27-26 19z', 2), [1, 3, 6], [0, -1, -4])}
    <path d="M-19 14Q-12-5-1-17 12-5 19 12 0 19-19 14" stroke="light(tint)" stroke-width="1.6"/>
    ${drawShape(drawSpecks(13, [16, 13], 3.4, BROWNING_COLOR), [0, 5])}
    ${drawShape(drawCube('#FBE591'), [0, 0, 0, 0.5])}`,
  dosa: () => `
    ${drawPlatter('#5FAE4C')}
    ${drawShape(
      `${drawTube('M-23 0h46', 17)}<ellipse rx="19" ry="7" fill="glow(#A8551B)"/>
      <ellipse cx="-26" rx="4.5" ry="7.5" fill="#9A5526" stroke="#F6DFA8" stroke-width="2"/>`,
      [0, -5, -20],
    )}
    <ellipse cx="-3" cy="17" rx="7" ry="4.6" fill="#FFFBF0" stroke="#C3C8D6" stroke-width="2"/>
    <ellipse cx="15" cy="12" rx="7" ry="4.6" fill="#DE7A2C" stroke="#C3C8D6" stroke-width="2"/>`,
  injera: () => `
    <ellipse cy="3" rx="31.5" ry="25" fill="shade(#C8503C)"/>
    ${drawSlab('M-28 0a28 21 0 1 0 56 0 28 21 0 1 0-56 0', 1.5)}
    ${drawSpecks(90, [26, 19], 1.5, '#8A6B4C')}
    ${drawShape(
      `${drawTube('M-14 0h28', 13)}${drawSpecks(20, [16, 4], 1.3, '#8A6B4C')}
      <path d="M-15 0c3-1 2 4-1 4-5-1-4-9 1-9" stroke="#8A6B4C" stroke-width="1.2"/>`,
      [5, 14, -18],
    )}`,
  arepa: () => drawShape(drawGriddledDisc(7, GRILL_MARKS), [-5, -12, -8, 0.95], [5, 7, 4]),
  pupusa: () => `
    ${drawPlatter('#4F8FD9')}
    ${drawShape(drawGriddledDisc(4, SCORCH_MARKS), [-3, 5, 0, 0.92], [-4, -5, -8, 0.92])}
    ${drawShape(drawTube(scatterSegments(14, 8, 5, 7), 2, '#D5E6A4') + drawTube(scatterSegments(4, 7, 4, 6), 1.8, '#F58A33'), [17, 13])}`,
  quesadilla: () => drawShape(QUESADILLA_WEDGE, [-3, -12, -8], [3, 10, 4]),
  matzo: () =>
    drawShape(
      `${drawSlab('M-23-23h46v46h-46z', 2)}
    <path d="M-20-16h40M-17-8h37M-20 0h40M-16 8h36M-20 16h40" stroke="#B06A2A" stroke-width="2.8" stroke-dasharray="3 6 1 4 5 7" opacity=".7"/>
    <path d="M-20-20h41M-20-12h41M-20-4h41M-20 4h41M-20 12h41M-20 20h41" stroke="#A8834E" stroke-dasharray=".4 2.6"/>`,
      [0, -1, -9],
    ),
  rice_paper: () =>
    drawShape(
      `<circle r="25" fill="shade(tint)" stroke="#CFC5AC" opacity=".9"/>
    <path d="M-19-15h38M-24-5h48M-24 5h48M-19 15h38M-15-19v38M-5-24v48M5-24v48M15-19v38" stroke="#CFC5AC" stroke-width="1.4" stroke-dasharray="6 4"/>`,
      [-5, -4, 20],
      [5, 4, 45],
    ),
  french_toast: () =>
    drawShape(TOAST_SLICE, [-8, -9, -16], [7, 7, 10]) +
    drawShape(drawSphere(5, '#E5384F'), [-20, 21], [-12, 25]),
  rye_bread: () => `
    <path d="M-29 4C-34-30 30-32 27 0 20 12-22 14-29 4z" fill="shade(#7A4B30)"/>
    <path d="M-19-7q2-7 8-10M-7-8q2-8 8-11M6-8q2-6 7-8" stroke="#E3CBA8" stroke-width="2.4"/>
    ${drawShape(RYE_SLICE, [8, 11, 6])}`,
};
