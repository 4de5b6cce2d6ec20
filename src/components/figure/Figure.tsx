import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { FIGURE_COLORS as COLORS } from './figureColors';
import { type Joint, offsetJoint } from './geometry';
import type { LimbAngles, Pose } from './poses';
import { Segment } from './Segment';

interface LimbProps {
  readonly origin: Joint;
  readonly angles: LimbAngles;
  readonly isFar?: boolean;
}

function Leg({ origin, angles: [thighDeg, shinDeg, footDeg], isFar }: LimbProps): ReactElement {
  const knee = offsetJoint(origin, thighDeg, 92);
  const ankle = offsetJoint(knee, shinDeg, 88);
  const fill = isFar ? COLORS.legsFar : COLORS.legs;
  return (
    <G>
      <Segment
        start={offsetJoint(knee, shinDeg, 74)}
        end={ankle}
        radii={[7, 7, 6.5]}
        fill={isFar ? COLORS.skinFar : COLORS.skin}
      />
      <Segment start={origin} end={knee} radii={[23, 24, 13.5]} fill={fill} />
      <Segment
        start={knee}
        end={offsetJoint(knee, shinDeg, 68)}
        radii={[13.5, 16, 8.5]}
        fill={fill}
      />
      <G transform={`translate(${ankle.x} ${ankle.y}) rotate(${footDeg})`}>
        <Path
          fill={isFar ? COLORS.shoeFar : COLORS.shoe}
          d="M-9 -3 Q-1 1 7 -4 Q14 4 28 7 Q37 9 37 16 L-11 16 Q-13 6 -9 -3Z"
        />
        <Rect
          x={-11.5}
          y={13.5}
          width={49}
          height={4}
          rx={2}
          fill={isFar ? COLORS.topFar : COLORS.top}
        />
      </G>
    </G>
  );
}

function Arm({ origin, angles: [upperDeg, forearmDeg, handDeg], isFar }: LimbProps): ReactElement {
  const elbow = offsetJoint(origin, upperDeg, 60);
  const wrist = offsetJoint(elbow, forearmDeg, 52);
  const skin = isFar ? COLORS.skinFar : COLORS.skin;
  return (
    <G>
      <Segment start={origin} end={elbow} radii={[10, 11, 7.5]} fill={skin} />
      <Segment start={elbow} end={wrist} radii={[7.5, 9, 5]} fill={skin} />
      <Segment start={wrist} end={offsetJoint(wrist, handDeg, 15)} radii={[5, 9, 4]} fill={skin} />
      <Segment
        start={origin}
        end={offsetJoint(origin, upperDeg, 24)}
        radii={[13, 13.5, 12]}
        fill={isFar ? COLORS.topFar : COLORS.sleeve}
      />
    </G>
  );
}

function Head(): ReactElement {
  return (
    <G>
      <Circle cx={-23} cy={-27} r={11.5} fill={COLORS.hair} />
      <Path
        fill={COLORS.skin}
        d="M-18 -8 C-18 -24 -6 -30 5 -29 C17 -28 24 -20 24.5 -9 Q24.5 -5 26 -2 L29.5 4.5 Q30.3 7 27.5 7.8 L25 8.5 Q25.5 15 23.5 20 Q22 25.5 15 24.5 Q4 22.5 -2 14 C-12 10 -18 2 -18 -8Z"
      />
      <Path
        fill={COLORS.hair}
        d="M-8 14 C-19 8 -24 -3 -22 -14 C-19 -29 -6 -34 6 -33 C18 -32 26 -25 25.5 -16 C19 -18 15 -18 12 -16 C9 -11 6 -7 3 -3 L-3 2 Q-3 10 -8 14Z"
      />
      <Ellipse cy={1} rx={4.3} ry={5.8} fill={COLORS.skin} />
      <Circle cx={13.5} cy={7} r={4} fill={COLORS.cheek} opacity={0.4} />
      <G fill="none" strokeLinecap="round" strokeWidth={1.3}>
        <Path d="M1 -1.5 Q-2 0 0.5 3.5" stroke={COLORS.skinFar} />
        <Path d="M15 -3 Q18 -0.5 21 -2.5 M14.5 -9 Q18 -10.5 22 -9" stroke={COLORS.hair} />
        <Path d="M19 13 Q21.5 15 24.5 14.2" stroke={COLORS.lips} />
      </G>
    </G>
  );
}

function buildTorsoPath(lift: number): string {
  return [
    `M-10 -122 C-22 -114 ${-25 + lift * 0.5} -98 ${-23 + lift * 0.6} -80`,
    `C${-21 + lift * 0.6} -62 ${-15 + lift * 0.3} -48 -17 -34 C-18 -24 -23 -16 -24 -8 Q0 0 23 -8`,
    `C22 -26 20 -40 ${21 + lift * 0.4} -54 C${23 + lift} -66 ${30 + lift} -74 ${28 + lift} -87`,
    `C${26 + lift} -98 17 -108 11 -116 Q0 -115 -10 -122Z`,
  ].join(' ');
}

/** The figure as an SVG group, about 380 units tall with her feet at the origin. */
export function Figure({ pose }: { readonly pose: Pose }): ReactElement {
  const hip = { x: pose.hipX, y: pose.hipY };
  const shoulder = offsetJoint(hip, 180 - pose.trunkAngleDeg, 104);
  const neckBase = offsetJoint(hip, 180 - pose.trunkAngleDeg, 114);
  const ear = { x: neckBase.x + pose.headX, y: neckBase.y - 35 + pose.headY };
  return (
    <G>
      <Arm origin={shoulder} angles={pose.farArm} isFar />
      <Leg origin={hip} angles={pose.farLeg} isFar />
      <Leg origin={hip} angles={pose.nearLeg} />
      <Segment
        start={{ x: neckBase.x, y: neckBase.y + 4 }}
        end={{ x: ear.x + 1, y: ear.y + 10 }}
        radii={[10, 8, 8.5]}
        fill={COLORS.skinFar}
      />
      <Path
        transform={`translate(${hip.x} ${hip.y}) rotate(${pose.trunkAngleDeg})`}
        d={buildTorsoPath(pose.chestLift)}
        fill={COLORS.top}
      />
      <G transform={`translate(${ear.x} ${ear.y}) rotate(${pose.headTiltDeg})`}>
        <Head />
      </G>
      <Arm
        origin={{ x: shoulder.x - 2 + pose.shoulderX, y: shoulder.y + 2 }}
        angles={pose.nearArm}
      />
    </G>
  );
}
