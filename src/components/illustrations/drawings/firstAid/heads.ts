import { drawLine, drawPart, mirrorShape, PAINTS } from './bodyParts';

const { adultSkin, adultHair, childSkin, childHair } = PAINTS;
const EYE_COLOR = '#47291D';
const LIP_COLOR = '#A8493C';

function drawCheek(x: number, y: number): string {
  return `<circle cx="${x}" cy="${y}" r="5.5" fill="glow(#F59A86)"/>`;
}

function drawOpenEye(x: number, y: number): string {
  return `<ellipse cx="${x}" cy="${y}" rx="1.4" ry="1.9" fill="${EYE_COLOR}"/>`;
}

function addMirrorImage(markup: string): string {
  return markup + mirrorShape(markup);
}

/** Each head is centered on the origin, and each profile faces right. */
export const ADULT_PROFILE = [
  drawPart('M-17-21C-24-28-35-22-34-12C-33-3-22-1-17-8Z', adultHair),
  drawPart(
    'M-16-8C-16-22-6-26 3-25C13-24 18-17 18.5-8C18.6-5 18-4 19-2L22.6 4.6C23.4 6.6 21.5 7.8 19.3 8C19.8 10 19.8 11 18.8 12.6C19.2 14 18.8 15.4 18 16.4C18.2 20 17 23.5 12 23.5C6 23 0 20-4 14C-12 11-16 2-16-8Z',
    adultSkin,
  ),
  drawPart(
    'M18-14C17-24 7-29-3-28C-16-27-23-17-22-5C-21 5-16 12-9 14C-7 10-5 6-2 0C4-3 8-9 9-15C12-13 15-13 18-14Z',
    adultHair,
  ),
  drawLine('M5-20C0-13-8-10-17-11M-2-23C-6-19-11-17-16-17', '#8A5A43'),
  drawPart('M0 0C-2-4-8-3-7.5 2.5C-7 7-3 9-.5 7', adultSkin),
  drawLine('M-2.5 1C-4.5 0-5 3-3 4.5', adultSkin.line, 0.8),
  drawOpenEye(13, -1.5),
  drawLine('M9.5-6.5Q13-8.2 16.5-7', EYE_COLOR, 1.2),
  drawLine('M18.5 12.6L14 12.8', '#8A3B30', 1.2),
].join('');

const ADULT_FACE_BASE = [
  drawPart('M-10-25C-13-40 13-40 10-25Z', adultHair),
  addMirrorImage(drawPart('M17-2C23-5 23 7 16 9', adultSkin)),
  drawPart('M-18-8C-18-28 18-28 18-8C19 10 11 24 0 24C-11 24-19 10-18-8Z', adultSkin),
  drawPart('M-18 2C-25-16-15-29 0-29C15-29 25-16 18 2C16-6 4-7-4-14C-8-8-16-6-18 2Z', adultHair),
  drawLine('M-2-21C3-15 10-13 15-10M-8-20C-10-16-13-13-16-11', '#8A5A43'),
  addMirrorImage(drawLine('M4-1.5Q8-3 12.5-.5M4.5 4.5Q8 7.2 11.8 4.2', EYE_COLOR, 1.2)),
  drawLine('M-2.6 11.5Q0 13.6 2.6 11.5', adultSkin.line),
].join('');

/** Looks down at the child. */
export const ADULT_FACE = ADULT_FACE_BASE + drawLine('M-3.8 17.4Q0 18.2 3.8 17.4', '#8A3B30', 1.3);

export const EXHALING_ADULT_FACE = `${ADULT_FACE_BASE}<ellipse cy="18.2" rx="3.6" ry="2.8" fill="#6B2A24" stroke="${LIP_COLOR}" stroke-width="1.2"/>`;

const PROFILE_SKIN =
  drawPart(
    'M-2-20C9-21 18-14 18.5-4C18.6-1.5 18 0 19 2C20 3.5 22 5 21 6.8C20.5 7.6 19.3 7.8 19 8.6C19.5 10.5 18.8 11.5 18 12.3C18.5 15 17 19 11 19.8C5 20.5-2 19-7 16C-15 14-21 7-21-2C-21-12-13-19.5-2-20Z',
    childSkin,
  ) +
  drawCheek(8.5, 8.5) +
  drawLine('M17.8 12.3L14.6 12.8', LIP_COLOR, 1.1);

const PROFILE_EAR =
  drawPart('M-1 2C-3-2-8.5-1-8 4C-7.5 8-4 9.5-1.5 8', childSkin) +
  drawLine('M-3.5 3C-5.5 2-6 5-4 6', childSkin.line, 0.7);

const PROFILE_HAIR = {
  infant:
    'M13-15.5C9-22-1-22.5-8-20C-17-17-22.5-9-21.5 0C-19 0-16-3-15-7C-10-7-5-9-3-13C2-11 9-12 13-15.5Z',
  child:
    'M19-9C20-18 10-24-1-23C-14-23-24-14-23-2C-22.5 6-18 13-11 14C-9 9-6 4-1 2C2 0 4-4 4-9C9-7 15-7 19-9Z',
};

const PROFILE_EYES = {
  open: drawOpenEye(12.5, 0.5) + drawLine('M10-4Q12.5-5.6 15.5-5', childHair.fill, 0.9),
  closed: drawLine('M9.5 .5Q12.2 3 15 1', EYE_COLOR, 1.1),
};

const FRONT_HAIR = {
  infant: 'M-15-12C-12-23 12-23 15-12C10-12 6-13 3-15C0-10-8-10-15-12Z',
  child: 'M-19 1C-24-14-14-23 0-23C14-23 24-14 19 1C17-3 15-6 14-10C6-6-6-6-13-9C-15-6-17-3-19 1Z',
};

type HairStyle = keyof typeof PROFILE_HAIR;

export function drawChildProfile(hairStyle: HairStyle, eyes: keyof typeof PROFILE_EYES): string {
  return (
    PROFILE_SKIN + drawPart(PROFILE_HAIR[hairStyle], childHair) + PROFILE_EAR + PROFILE_EYES[eyes]
  );
}

/** The eyes are closed. */
export function drawChildFace(hairStyle: HairStyle): string {
  return [
    addMirrorImage(drawPart('M17-1C24-3 24 8 16 9', childSkin)),
    drawPart(
      'M0-20C12-20 19-12 19-1C20 12 11 20 0 20C-11 20-20 12-19-1C-19-12-12-20 0-20Z',
      childSkin,
    ),
    drawPart(FRONT_HAIR[hairStyle], childHair),
    addMirrorImage(drawCheek(11.5, 8) + drawLine('M5 0Q8.2 2.8 11.5 0', EYE_COLOR, 1.1)),
    drawLine('M-2.4 6.5Q0 8.6 2.4 6.5', childSkin.line),
    `<ellipse cy="13" rx="2.8" ry="1.4" fill="${LIP_COLOR}"/>`,
  ].join('');
}
