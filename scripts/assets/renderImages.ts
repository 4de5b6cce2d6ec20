import sharp, { type Sharp } from 'sharp';

import { DARK_COLORS, LIGHT_COLORS } from '../../src/theme/colors';
import { drawMark, drawSilhouetteMark, MARK_RADIUS } from './drawMark';

const ICON_SIZE_PX = 1024;
const NOTIFICATION_SIZE_PX = 96;
const SPLASH_SIZE_PX = 768;

// The mark's diameter as a fraction of the image's side.
const IOS_MARK_FRACTION = 0.84;
/** A launcher shows the central 72 of 108 dp and guarantees a circle of 66 dp. */
const ADAPTIVE_MARK_FRACTION = 60 / 108;
/** A notification icon is 24 dp with a 1 dp margin. */
const NOTIFICATION_MARK_FRACTION = 22 / 24;

const MARK_ON_DARK = drawMark({
  disc: LIGHT_COLORS.peachTint,
  track: DARK_COLORS.track,
  progress: DARK_COLORS.primary,
});
const MARK_ON_LIGHT = drawMark({
  disc: LIGHT_COLORS.peachTint,
  track: LIGHT_COLORS.track,
  progress: LIGHT_COLORS.primary,
});

function renderMark(mark: string, sizePx: number, markFraction: number): Sharp {
  const halfSide = MARK_RADIUS / markFraction;
  const viewBox = [-halfSide, -halfSide, 2 * halfSide, 2 * halfSide].join(' ');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="${viewBox}">${mark}</svg>`;
  return sharp(Buffer.from(svg)).png({ compressionLevel: 9 });
}

/** Returns the images that app.json names, by file name. */
export function renderImages(): Record<string, Sharp> {
  const silhouette = drawSilhouetteMark();
  return {
    // The App Store rejects an icon with an alpha channel; iOS supplies the dark one's background.
    'icon.png': renderMark(MARK_ON_DARK, ICON_SIZE_PX, IOS_MARK_FRACTION).flatten({
      background: LIGHT_COLORS.primary,
    }),
    'icon-dark.png': renderMark(MARK_ON_DARK, ICON_SIZE_PX, IOS_MARK_FRACTION),
    'icon-tinted.png': renderMark(silhouette, ICON_SIZE_PX, IOS_MARK_FRACTION).flatten({
      background: 'black',
    }),
    'adaptive-foreground.png': renderMark(MARK_ON_DARK, ICON_SIZE_PX, ADAPTIVE_MARK_FRACTION),
    'adaptive-monochrome.png': renderMark(silhouette, ICON_SIZE_PX, ADAPTIVE_MARK_FRACTION),
    'notification.png': renderMark(silhouette, NOTIFICATION_SIZE_PX, NOTIFICATION_MARK_FRACTION),
    'splash.png': renderMark(MARK_ON_LIGHT, SPLASH_SIZE_PX, 1),
    'splash-dark.png': renderMark(MARK_ON_DARK, SPLASH_SIZE_PX, 1),
  };
}
