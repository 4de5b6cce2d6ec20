import { FIGURE_COLORS as COLORS } from './figureColors';
import { aimAt, measureDistance, placePoint } from './geometry';
import { HEAD_LAYERS } from './headLayers';
import { buildCapsule, type Layer, placePath } from './pathData';
import type { Pose } from './poses';
import { ARM, LEG, type Limb, SOLE, solveSkeleton } from './skeleton';

const NEAR_COLORS = {
  skin: COLORS.skin,
  sleeve: COLORS.sleeve,
  legs: COLORS.legs,
  shoe: COLORS.shoe,
  sole: COLORS.top,
};

const FAR_COLORS: SideColors = {
  skin: COLORS.skinFar,
  sleeve: COLORS.topFar,
  legs: COLORS.legsFar,
  shoe: COLORS.shoeFar,
  sole: COLORS.topFar,
};

type SideColors = typeof NEAR_COLORS;

/** Each part starts at its joint and points along +x. */
const PARTS = {
  thigh: buildCapsule(0, LEG.upperLength, [23, 24, 13.5]),
  shin: buildCapsule(0, 68, [13.5, 16, 8.5]),
  ankle: buildCapsule(74, LEG.lowerLength, [7, 7, 6.5]),
  shoe: 'M-9,-3 Q-1,1 7,-4 Q14,4 28,7 Q37,9 37,16 L-11,16 Q-13,6 -9,-3Z',
  sole: placePath(
    { x: 0, y: SOLE.y, rotationDeg: 0 },
    buildCapsule(SOLE.heelX, SOLE.toeX, [SOLE.radius, SOLE.radius, SOLE.radius]),
  ),
  upperArm: buildCapsule(0, ARM.upperLength, [10, 11, 7.5]),
  forearm: buildCapsule(0, ARM.lowerLength, [7.5, 9, 5]),
  hand: buildCapsule(0, 15, [5, 9, 4]),
  sleeve: buildCapsule(0, 24, [13, 13.5, 12]),
};

/** The far hand's fingers, laced over the back of the near hand. */
const LACED_FINGERS = [7, 11.5, 16]
  .map((x) => placePath({ x, y: 5, rotationDeg: -100 }, buildCapsule(0, 6, [1.7, 1.7, 1.5])))
  .join(' ');

function drawLeg({ root, middle, end }: Limb, colors: SideColors): Layer[] {
  'worklet';
  const thigh = aimAt(root, middle);
  const shin = aimAt(middle, end);
  return [
    { d: placePath(shin, PARTS.ankle), fill: colors.skin },
    { d: placePath(thigh, PARTS.thigh) + placePath(shin, PARTS.shin), fill: colors.legs },
    { d: placePath(end, PARTS.shoe), fill: colors.shoe },
    { d: placePath(end, PARTS.sole), fill: colors.sole },
  ];
}

function drawArm({ root, middle, end }: Limb, colors: SideColors): Layer[] {
  'worklet';
  const upperArm = aimAt(root, middle);
  const skin =
    placePath(upperArm, PARTS.upperArm) +
    placePath(aimAt(middle, end), PARTS.forearm) +
    placePath(end, PARTS.hand);
  return [
    { d: skin, fill: colors.skin },
    { d: placePath(upperArm, PARTS.sleeve), fill: colors.sleeve },
  ];
}

function buildTorso(lift: number): string {
  'worklet';
  return [
    `M-10,-122 C-22,-114 ${-25 + lift * 0.5},-98 ${-23 + lift * 0.6},-80`,
    `C${-21 + lift * 0.6},-62 ${-15 + lift * 0.3},-48 -17,-34 C-18,-24 -23,-16 -24,-8 Q0,0 23,-8`,
    `C22,-26 20,-40 ${21 + lift * 0.4},-54 C${23 + lift},-66 ${30 + lift},-74 ${28 + lift},-87`,
    `C${26 + lift},-98 17,-108 11,-116 Q0,-115 -10,-122Z`,
  ].join(' ');
}

/** Returns the figure's paths from back to front. Blending a pose changes only their `d`. */
export function drawBody(pose: Pose): Layer[] {
  'worklet';
  const { trunk, neckBase, head, nearArm, farArm, nearLeg, farLeg } = solveSkeleton(pose);
  const neckStart = { x: neckBase.x, y: neckBase.y + 4 };
  const neckEnd = placePoint(head, 1, 10);
  const neck = buildCapsule(0, measureDistance(neckStart, neckEnd), [10, 8, 8.5]);
  return [
    ...drawArm(farArm, FAR_COLORS),
    ...drawLeg(farLeg, FAR_COLORS),
    ...drawLeg(nearLeg, NEAR_COLORS),
    { d: placePath(aimAt(neckStart, neckEnd), neck), fill: COLORS.skinFar },
    { d: placePath(trunk, buildTorso(pose.chestLift)), fill: COLORS.top },
    ...HEAD_LAYERS.map((layer) => ({ ...layer, d: placePath(head, layer.d) })),
    ...drawArm(nearArm, NEAR_COLORS),
    ...(pose.areHandsLinked
      ? [{ d: placePath(nearArm.end, LACED_FINGERS), fill: COLORS.skinFar }]
      : []),
  ];
}
