import { drawShape } from '@shared/drawing/primitives';
import {
  ABDOMEN_INSET,
  BREASTBONE_INSET,
  CLASPED_FIST_INSET,
  drawTarget,
  HAND_HEEL_INSET,
  IN_AND_UP_ARROW,
  SHOULDER_BLADES_INSET,
  STRAIGHT_ARROW,
} from './annotations';
import {
  ADULT_SIDE_TORSO,
  CHILD_FOOT,
  CHILD_SIDE_TORSO,
  drawAdultArm,
  drawBabyLeg,
  drawChildArm,
  drawChildLeg,
  drawLimb,
  drawPart,
  mirrorShape,
  PAINTS,
} from './bodyParts';
import { CLASPED_FIST, CRADLING_HAND, JAW_HOLDING_HAND, PRESSING_HAND } from './hands';
import { ADULT_PROFILE, drawChildProfile } from './heads';
import { buildScene, type Scene } from './scene';

const { adultPants, adultSkin, childShirt, childSkin, floor, furniture } = PAINTS;

function drawInsets(upperInset: string, lowerInset: string): string {
  return drawShape(upperInset, [286, 56]) + drawShape(lowerInset, [286, 150]);
}

function drawSeatedAdult(): string {
  return [
    drawPart('M24 220L18 262H28L36 220ZM92 220L98 262H108L104 220Z', furniture),
    drawLimb(furniture, [20, 217, 5], [108, 217, 5]),
    drawLimb(adultPants, [52, 187, 25], [152, 208, 17], [180, 290, 12]),
    drawShape(ADULT_SIDE_TORSO, [80, 90, 17]),
    drawShape(ADULT_PROFILE, [103, 46, 26]),
  ].join('');
}

function drawBabyTorso(): string {
  return (
    drawLimb(childSkin, [160, 161, 9], [180, 168, 9]) +
    drawLimb(childShirt, [116, 143, 16], [134, 150, 17], [154, 158, 16])
  );
}

export function drawInfantBackBlows(): Scene {
  return buildScene(250, [
    drawAdultArm([92, 90], [144, 74], [154, 121]),
    drawSeatedAdult(),
    drawAdultArm([80, 94], [88, 160], [148, 182]),
    drawBabyLeg([113, 146], [101, 174], [76, 168]),
    drawShape(CHILD_FOOT, [76, 168, 104]),
    drawBabyTorso(),
    drawShape(drawChildProfile('infant', 'open'), [190, 174, 98]),
    drawShape(JAW_HOLDING_HAND, [148, 182, 20]),
    drawChildArm([152, 159], [138, 182], [138, 203]),
    drawTarget(153, 141),
    drawShape(PRESSING_HAND, [154, 121, -10]),
    drawShape(STRAIGHT_ARROW, [153, 115, -12, 0.8]),
    drawInsets(SHOULDER_BLADES_INSET, HAND_HEEL_INSET),
  ]);
}

export function drawInfantChestThrusts(): Scene {
  return buildScene(250, [
    drawAdultArm([92, 90], [145, 77], [151, 127]),
    drawSeatedAdult(),
    drawAdultArm([80, 94], [92, 162], [160, 187]),
    drawBabyLeg([114, 144], [88, 134], [68, 150]),
    drawShape(mirrorShape(CHILD_FOOT), [68, 150, 52]),
    drawBabyTorso(),
    drawShape(mirrorShape(drawChildProfile('infant', 'open')), [189, 172, 110]),
    drawShape(CRADLING_HAND, [160, 187, 18]),
    drawChildArm([156, 162], [134, 172], [114, 170]),
    drawTarget(150, 141),
    drawShape(PRESSING_HAND, [151, 127, -5]),
    drawShape(STRAIGHT_ARROW, [150.5, 122, -7, 0.8]),
    drawInsets(BREASTBONE_INSET, HAND_HEEL_INSET),
  ]);
}

function drawKneelingLegs(): string {
  return (
    drawPart('M22 268C12 266 4 272-8 279C-12 283-8 285-2 285L24 284Z', adultSkin) +
    drawLimb(adultPants, [66, 208, 25], [106, 268, 17], [26, 275, 10])
  );
}

function drawStandingLegs(hipX: number): string {
  return [
    drawShape(CHILD_FOOT, [hipX + 18, 274, 0, 1.2], [hipX - 2, 275, 0, 1.2]),
    drawChildLeg([hipX + 3, 206], [hipX + 18, 238], [hipX + 18, 268]),
    drawChildLeg([hipX - 1, 206], [hipX + 3, 239], [hipX - 2, 269]),
  ].join('');
}

function drawKneelingScene(layers: string[], insets: string): Scene {
  return buildScene(250, [
    drawPart('M-2 216H342V252H-2Z', floor),
    drawShape(layers.join(''), [2, -23, 0, 0.91]),
    insets,
  ]);
}

export function drawChildBackBlows(): Scene {
  return drawKneelingScene(
    [
      drawAdultArm([112, 120], [166, 106], [181, 151]),
      drawKneelingLegs(),
      drawShape(ADULT_SIDE_TORSO, [104, 119, 23]),
      drawShape(ADULT_PROFILE, [130, 77, 28]),
      drawStandingLegs(146),
      drawShape(CHILD_SIDE_TORSO, [196, 184, 70]),
      drawShape(drawChildProfile('child', 'open'), [229, 178, 70]),
      drawAdultArm([106, 126], [120, 190], [168, 208]),
      drawShape(CRADLING_HAND, [168, 208, 2, 0.92]),
      drawChildArm([198, 185], [213, 210], [224, 231]),
      drawTarget(186, 171),
      drawShape(PRESSING_HAND, [181, 151, -18]),
      drawShape(STRAIGHT_ARROW, [179.5, 146, -18, 0.85]),
    ],
    drawInsets(SHOULDER_BLADES_INSET, HAND_HEEL_INSET),
  );
}

export function drawChildAbdominalThrusts(): Scene {
  return drawKneelingScene(
    [
      drawKneelingLegs(),
      drawShape(ADULT_SIDE_TORSO, [106, 120, 24]),
      drawShape(ADULT_PROFILE, [131, 77, 22]),
      drawStandingLegs(138),
      drawShape(CHILD_SIDE_TORSO, [152, 148, 14]),
      drawShape(drawChildProfile('child', 'open'), [166, 117, 20]),
      drawChildArm([153, 147], [180, 155], [203, 150]),
      drawAdultArm([104, 122], [96, 178], [146, 183]),
      drawShape(CLASPED_FIST, [146, 183, 4, 0.92]),
      drawShape(IN_AND_UP_ARROW, [181, 177, -22]),
    ],
    drawInsets(ABDOMEN_INSET, CLASPED_FIST_INSET),
  );
}
