import { drawShape } from '@shared/drawing/primitives';
import {
  BREASTBONE_INSET,
  HAND_HEEL_INSET,
  MOUTH_AND_NOSE_INSET,
  MOUTH_INSET,
  STRAIGHT_ARROW,
} from './annotations';
import {
  ADULT_FRONT_TORSO,
  CHILD_FOOT,
  drawAdultArm,
  drawBabyLeg,
  drawChildArm,
  drawChildLeg,
  drawLimb,
  drawPart,
  mirrorShape,
  PAINTS,
} from './bodyParts';
import { OPEN_HAND, PINCHING_HAND, TWO_FINGER_HAND } from './hands';
import { ADULT_FACE, drawChildFace, drawChildProfile, EXHALING_ADULT_FACE } from './heads';
import { buildScene, type Scene } from './scene';

const { adultPants, childShirt, childSkin, floor } = PAINTS;

function drawCompressionScene(childLayers: string[]): Scene {
  return buildScene(250, [
    drawPart('M-2 140H342V252H-2Z', floor),
    drawLimb(adultPants, [146, 128, 17], [138, 152, 15]),
    drawLimb(adultPants, [176, 128, 17], [184, 152, 15]),
    drawShape(ADULT_FRONT_TORSO, [161, 72]),
    drawShape(ADULT_FACE, [159, 43, 6]),
    drawAdultArm([191, 73], [208, 112], [192, 138]),
    drawShape(OPEN_HAND, [192, 138, 118, 0.8]),
    drawShape(childLayers.join(''), [-3, 0]),
    drawAdultArm([131, 73], [131.5, 134], [132, 190]),
    drawShape(`<g transform="scale(.72 1)">${OPEN_HAND}</g>`, [132, 191, 90]),
    drawShape(STRAIGHT_ARROW, [131.5, 158]),
    drawShape(BREASTBONE_INSET, [286, 56]),
    drawShape(HAND_HEEL_INSET, [286, 150]),
  ]);
}

export function drawInfantCompressions(): Scene {
  return drawCompressionScene([
    drawBabyLeg([96, 187], [70, 179], [47, 186]),
    drawShape(mirrorShape(CHILD_FOOT), [47, 186, 72]),
    drawBabyLeg([96, 205], [70, 214], [47, 208]),
    drawShape(CHILD_FOOT, [47, 208, 104]),
    drawLimb(childSkin, [150, 196, 8], [170, 196, 8]),
    drawPart(
      'M158 186C158 178 152 174 144 175C130 177 114 174 100 177C98 185 92 190 85 191V201C92 202 98 207 100 215C114 218 130 215 144 217C152 218 158 214 158 206Q152 196 158 186Z',
      childShirt,
    ),
    drawChildArm([148, 182], [128, 169], [108, 168]),
    drawChildArm([148, 210], [134, 230], [113, 233]),
    drawShape(drawChildFace('infant'), [180, 196, 90]),
  ]);
}

export function drawChildCompressions(): Scene {
  return drawCompressionScene([
    drawShape(mirrorShape(CHILD_FOOT), [18, 184, 80, 1.1]),
    drawShape(CHILD_FOOT, [18, 209, 100, 1.1]),
    drawChildLeg([88, 189], [54, 185], [24, 184]),
    drawChildLeg([88, 204], [54, 208], [24, 209]),
    drawLimb(childSkin, [150, 196, 8], [176, 196, 8]),
    drawPart(
      'M164 186C163 177 158 172 149 173C130 176 110 174 90 173Q86 196 90 219C110 218 130 216 149 219C158 220 163 215 164 206Q156 196 164 186Z',
      childShirt,
    ),
    drawChildArm([153, 180], [126, 167], [99, 165]),
    drawChildArm([153, 212], [131, 232], [104, 234]),
    drawShape(drawChildFace('child'), [188, 196, 90, 1.05]),
  ]);
}

/** A close view from the side of the child, with the adult behind. */
function drawBreathScene(layers: string[], inset: string): Scene {
  const closeView = [
    drawShape(ADULT_FRONT_TORSO, [82, 50]),
    drawPart('M-2 116H200V150H-2Z', floor),
    drawLimb(childSkin, [62, 115, 8], [90, 114, 8]),
    drawLimb(childShirt, [-10, 113, 17], [26, 112, 18], [57, 114, 15.5]),
    drawChildArm([57, 118], [36, 125], [20, 126]),
    ...layers,
    drawShape(EXHALING_ADULT_FACE, [82, 42]),
  ];
  return buildScene(250, [
    drawShape(closeView.join(''), [0, 0, 0, 1.8]),
    drawShape(inset, [286, 56]),
  ]);
}

export function drawInfantBreaths(): Scene {
  return drawBreathScene(
    [
      drawShape(mirrorShape(drawChildProfile('infant', 'closed')), [94, 109, 92]),
      drawAdultArm([52, 51], [20, 66], [46, 76]),
      drawShape(TWO_FINGER_HAND, [46, 76, 38, 0.92]),
      drawAdultArm([112, 51], [158, 84], [139, 93]),
      drawShape(mirrorShape(OPEN_HAND), [139, 93, -8, 0.85]),
      drawShape(STRAIGHT_ARROW, [83, 85, 0, 0.45]),
    ],
    MOUTH_AND_NOSE_INSET,
  );
}

export function drawChildBreaths(): Scene {
  return drawBreathScene(
    [
      drawShape(mirrorShape(drawChildProfile('child', 'closed')), [90, 108, 112]),
      drawAdultArm([52, 51], [18, 66], [45, 72]),
      drawShape(TWO_FINGER_HAND, [45, 72, 32, 0.92]),
      drawAdultArm([112, 51], [152, 88], [117, 91]),
      drawShape(mirrorShape(PINCHING_HAND), [117, 91, 20, 0.92]),
      drawShape(STRAIGHT_ARROW, [81, 82, 0, 0.4]),
    ],
    MOUTH_INSET,
  );
}
