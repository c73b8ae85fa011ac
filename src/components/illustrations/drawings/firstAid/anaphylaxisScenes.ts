import { drawShape } from '@shared/drawing/primitives';
import {
  CHILD_FOOT,
  CHILD_SIDE_TORSO,
  drawChildArm,
  drawChildLeg,
  drawPart,
  mirrorShape,
  PAINTS,
} from './bodyParts';
import { drawChildProfile } from './heads';
import { buildScene, type Scene } from './scene';

const HALF_SCENE_WIDTH = 165;

export function drawLyingFlat(): Scene {
  const child = [
    drawShape(mirrorShape(CHILD_FOOT), [17, 57, 84, 1.1]),
    drawChildLeg([86, 53], [52, 54], [23, 57]),
    drawShape(mirrorShape(CHILD_FOOT), [12, 62, 76, 1.1]),
    drawChildLeg([84, 55], [48, 59], [18, 62]),
    drawShape(mirrorShape(CHILD_SIDE_TORSO), [140, 53, 90]),
    drawShape(mirrorShape(drawChildProfile('child', 'open')), [174, 48, 90]),
    drawChildArm([139, 56], [111, 63], [86, 64]),
  ];
  return buildScene(112, [
    drawPart('M-2 76H342V114H-2Z', PAINTS.floor),
    drawShape(child.join(''), [30, -4, 0, 1.4]),
  ]);
}

/** Seen from above: the upper knee is bent forward, and the upper hand is under the cheek. */
export function drawLyingOnSide(): Scene {
  const child = [
    drawShape(CHILD_FOOT, [12, 50, 110, 1.1]),
    drawChildLeg([84, 48], [48, 52], [18, 50]),
    drawChildArm([138, 58], [150, 86], [162, 108]),
    drawShape(CHILD_FOOT, [40, 82, 104, 1.1]),
    drawChildLeg([82, 49], [76, 86], [46, 82]),
    drawShape(CHILD_SIDE_TORSO, [138, 50, 92]),
    drawChildArm([136, 49], [128, 76], [153, 74]),
    drawShape(drawChildProfile('child', 'closed'), [171, 53, 76]),
  ];
  return buildScene(
    124,
    [drawPart('M-2-2H167V126H-2Z', PAINTS.floor), drawShape(child.join(''), [7, 4, 0, 0.78])],
    HALF_SCENE_WIDTH,
  );
}

export function drawSittingWithLegsOut(): Scene {
  const child = [
    drawShape(CHILD_FOOT, [114, 115, -84, 1.1]),
    drawChildLeg([46, 112], [80, 112], [108, 115]),
    drawShape(CHILD_FOOT, [119, 121, -76, 1.1]),
    drawChildLeg([42, 114], [82, 118], [113, 121]),
    drawShape(CHILD_SIDE_TORSO, [41, 60, -3, 0.95]),
    drawShape(drawChildProfile('child', 'open'), [45, 28]),
    drawChildArm([41, 61], [50, 88], [72, 102]),
  ];
  return buildScene(
    124,
    [drawPart('M-2 100H167V126H-2Z', PAINTS.floor), drawShape(child.join(''), [20, 5, 0, 0.84])],
    HALF_SCENE_WIDTH,
  );
}
