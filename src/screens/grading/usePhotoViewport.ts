import { useWindowDimensions } from 'react-native';

import { usePhotoFrameSize } from '../../components/posture/usePhotoFrameSize';
import type { CheckDraft } from '../../domain/posture/checkDraft';
import {
  areLandmarksVisible,
  fitTorso,
  fitWholePhoto,
  type Viewport,
} from '../../domain/posture/viewport';
import { useTheme } from '../../theme/ThemeProvider';

const EXPANDED_HEIGHT_FRACTION = 0.555;

/**
 * Zooms to the torso, unless the points are still to be placed or the zoom would hide one.
 * When only a notice follows the photo, the photo takes more of the screen.
 */
export function usePhotoViewport(draft: CheckDraft, hasControls: boolean): Viewport {
  const window = useWindowDimensions();
  const { hasLargeText } = useTheme();
  const frame = usePhotoFrameSize();
  if (draft.zoomTarget === null && !hasControls && !hasLargeText) {
    const fullHeight = (frame.width * draft.imageHeightPx) / draft.imageWidthPx;
    const height = Math.min(fullHeight, window.height * EXPANDED_HEIGHT_FRACTION);
    return fitWholePhoto(draft, { ...frame, height });
  }
  const zoomed = draft.zoomTarget && fitTorso(draft.zoomTarget, draft, frame);
  return zoomed && areLandmarksVisible(draft, zoomed) ? zoomed : fitWholePhoto(draft, frame);
}
