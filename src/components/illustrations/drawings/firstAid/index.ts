import type { FirstAidPosition } from '@/domain/emergency/firstAidSteps';
import { drawLyingFlat, drawLyingOnSide, drawSittingWithLegsOut } from './anaphylaxisScenes';
import {
  drawChildAbdominalThrusts,
  drawChildBackBlows,
  drawInfantBackBlows,
  drawInfantChestThrusts,
} from './chokingScenes';
import {
  drawChildBreaths,
  drawChildCompressions,
  drawInfantBreaths,
  drawInfantCompressions,
} from './cprScenes';
import type { Scene } from './scene';

export const FIRST_AID_SCENES: Record<FirstAidPosition, () => Scene> = {
  infantBackBlows: drawInfantBackBlows,
  infantChestThrusts: drawInfantChestThrusts,
  childBackBlows: drawChildBackBlows,
  childAbdominalThrusts: drawChildAbdominalThrusts,
  infantCompressions: drawInfantCompressions,
  childCompressions: drawChildCompressions,
  infantBreaths: drawInfantBreaths,
  childBreaths: drawChildBreaths,
  lyingFlat: drawLyingFlat,
  lyingOnSide: drawLyingOnSide,
  sittingWithLegsOut: drawSittingWithLegsOut,
};
