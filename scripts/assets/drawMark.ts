import { FIGURE_COLORS as COLORS } from '../../src/components/figure/figureColors';

/** The mark is the figure's portrait inside the session's timer ring, centered on the origin. */
export const MARK_RADIUS = 100;

const DISC_RADIUS = 83;
const RING_WIDTH = 10;
const RING_RADIUS = MARK_RADIUS - RING_WIDTH / 2;
const RING_PROGRESS = 0.7;

// The portrait is redrawn from the app's figure with fewer, heavier details, to stay legible at
// 48 px. Its origin is the ear.
const PORTRAIT_TRANSFORM = 'translate(1 -11) scale(1.42)';
const BUN = '<circle cx="-22" cy="-26.5" r="11.5"/>';
const NECK = '<path d="M-9 6 Q-6 22 -11 36 L12 42 Q8 30 12 18Z"/>';
const FACE =
  '<path d="M-16 -10 C-14 -34 22 -34 24.2 -11 Q24.4 -6 26 -2.6 L29.6 4.2 Q30.6 6.8 27.8 7.8 L25.2 8.7 C25.6 13 25 17 23.6 20.4 C22.4 24 19 25.2 15 24.4 C7 22.8 1 19 -3 13 C-11 9 -16 0 -16 -10Z"/>';
const HAIR =
  '<path d="M-8 15 C-19 9 -24.5 -3 -22 -14.5 C-19 -28 -7 -34 6 -33.2 C18 -32.4 26 -25 24.2 -14.6 Q19.5 -18.8 13 -17.5 C11 -11 7 -6.5 2.5 -4.2 C-1.5 -6.5 -5 -3.5 -4.6 1 Q-4.2 5 -2.6 6.4 Q-3.4 11.5 -8 15Z"/>';
const TOP =
  '<path d="M-10 31 C-20 37 -27 50 -26.5 80 L33 80 C33 60 22 48 11 37.5 Q-1 38.5 -10 31Z"/>';
const SLEEVE = '<path d="M-15 80 L-15 59 A12.5 13.5 0 0 1 10 59 L10 80Z"/>';
const EYE = '<path d="M14 -3.4 Q17.4 0 21 -2.8"/>';
const SMILE = '<path d="M17.8 12.6 Q20.4 15.2 23.8 14.4"/>';

export interface MarkColors {
  readonly disc: string;
  readonly track: string;
  readonly progress: string;
}

function drawRing(trackColor: string, progressColor: string): string {
  const circumference = 2 * Math.PI * RING_RADIUS;
  return `
    <g fill="none" stroke-width="${RING_WIDTH}" stroke-linecap="round" transform="rotate(-90)">
      <circle r="${RING_RADIUS}" stroke="${trackColor}"/>
      <circle r="${RING_RADIUS}" stroke="${progressColor}"
        stroke-dasharray="${circumference * RING_PROGRESS} ${circumference}"/>
    </g>`;
}

function drawInsideDisc(portrait: string): string {
  return `
    <clipPath id="disc"><circle r="${DISC_RADIUS}"/></clipPath>
    <g clip-path="url(#disc)">
      <g transform="${PORTRAIT_TRANSFORM}" stroke-linecap="round">${portrait}</g>
    </g>`;
}

export function drawMark({ disc, track, progress }: MarkColors): string {
  const portrait = `
    <rect x="-80" y="-80" width="160" height="160" fill="${disc}"/>
    <g fill="${COLORS.skinFar}">${NECK}</g>
    <g fill="${COLORS.top}">${TOP}</g>
    <g fill="${COLORS.sleeve}">${SLEEVE}</g>
    <g fill="${COLORS.skin}">${FACE}</g>
    <g fill="${COLORS.hair}">${BUN}${HAIR}</g>
    <circle cx="13" cy="7" r="4.4" fill="${COLORS.cheek}" opacity="0.55"/>
    <g fill="none" stroke-width="1.6">
      <path d="M1 -1.2 Q-2 0.4 0.4 3.4" stroke="${COLORS.skinFar}"/>
      <g stroke="${COLORS.hair}">${EYE}<path d="M14.6 -9.4 Q18 -11.2 21.6 -9.6"/></g>
      <g stroke="${COLORS.lips}">${SMILE}</g>
    </g>`;
  return drawRing(track, progress) + drawInsideDisc(portrait);
}

/** Draws the mark in white with transparency, for icons that the system colors. */
export function drawSilhouetteMark(): string {
  const portrait = `
    <mask id="features" maskUnits="userSpaceOnUse" x="-80" y="-80" width="160" height="160">
      <g fill="white">${BUN}${NECK}${FACE}${HAIR}${TOP}</g>
      <g fill="none" stroke="black" stroke-width="2.4">
        ${EYE}${SMILE}
        <path d="M-12 29.5 Q-1 38.5 13 37.2"/>
        <path d="M26 -15.2 Q19 -19 13 -17.5 C11 -11 7 -6.5 2.5 -4.2 C-5 -7 -7.5 4 -1.5 7"/>
      </g>
    </mask>
    <rect x="-80" y="-80" width="160" height="160" fill="white" mask="url(#features)"/>`;
  return drawRing('rgba(255, 255, 255, 0.35)', 'white') + drawInsideDisc(portrait);
}
