import { FIGURE_COLORS as COLORS } from './figureColors';
import { buildEllipse, type Layer } from './pathData';

const BUN = buildEllipse(-23, -27, 11.5, 11.5);
const HAIR =
  'M-8,14 C-19,8 -24,-3 -22,-14 C-19,-29 -6,-34 6,-33 C18,-32 26,-25 25.5,-16 C19,-18 15,-18 12,-16 C9,-11 6,-7 3,-3 L-3,2 Q-3,10 -8,14Z';
const FACE =
  'M-18,-8 C-18,-24 -6,-30 5,-29 C17,-28 24,-20 24.5,-9 Q24.5,-5 26,-2 L29.5,4.5 Q30.3,7 27.5,7.8 L25,8.5 Q25.5,15 23.5,20 Q22,25.5 15,24.5 Q4,22.5 -2,14 C-12,10 -18,2 -18,-8Z';

/** The head from back to front, with the ear at the origin. */
export const HEAD_LAYERS: readonly Layer[] = [
  { d: FACE, fill: COLORS.skin },
  { d: `${BUN} ${HAIR}`, fill: COLORS.hair },
  { d: buildEllipse(0, 1, 4.3, 5.8), fill: COLORS.skin },
  { d: buildEllipse(13.5, 7, 4, 4), fill: COLORS.cheek, opacity: 0.4 },
  { d: 'M1,-1.5 Q-2,0 0.5,3.5', stroke: COLORS.skinFar },
  { d: 'M15,-3 Q18,-0.5 21,-2.5 M14.5,-9 Q18,-10.5 22,-9', stroke: COLORS.hair },
  { d: 'M19,13 Q21.5,15 24.5,14.2', stroke: COLORS.lips },
];
