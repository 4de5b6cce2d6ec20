import type { Foot, Hand, Pose } from './poses';

/** Returns the pose `amount` of the way from `start` to `end`. */
export function blendPoses(start: Pose, end: Pose, amount: number): Pose {
  'worklet';
  const blend = (from: number, to: number): number => from + (to - from) * amount;
  const blendHand = (from: Hand, to: Hand): Hand => ({
    x: blend(from.x, to.x),
    y: blend(from.y, to.y),
    rotationDeg: blend(from.rotationDeg, to.rotationDeg),
  });
  const blendFoot = (from: Foot, to: Foot): Foot => ({
    toeX: blend(from.toeX, to.toeX),
    heelLiftDeg: blend(from.heelLiftDeg, to.heelLiftDeg),
  });
  return {
    hipX: blend(start.hipX, end.hipX),
    hipY: blend(start.hipY, end.hipY),
    trunkAngleDeg: blend(start.trunkAngleDeg, end.trunkAngleDeg),
    chestLift: blend(start.chestLift, end.chestLift),
    shoulderX: blend(start.shoulderX, end.shoulderX),
    headX: blend(start.headX, end.headX),
    headY: blend(start.headY, end.headY),
    headTiltDeg: blend(start.headTiltDeg, end.headTiltDeg),
    nearHand: blendHand(start.nearHand, end.nearHand),
    farHand: blendHand(start.farHand, end.farHand),
    areHandsLinked: start.areHandsLinked,
    nearFoot: blendFoot(start.nearFoot, end.nearFoot),
    farFoot: blendFoot(start.farFoot, end.farFoot),
  };
}
