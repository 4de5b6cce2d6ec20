import { useWindowDimensions } from 'react-native';

import { usePhotoFrameSize } from '../../components/posture/usePhotoFrameSize';
import { clamp } from '../../domain/math';
import { type CheckDraft, findDraftProblem } from '../../domain/posture/checkDraft';
import {
  areLandmarksVisible,
  fitTorso,
  fitWholePhoto,
  type Viewport,
} from '../../domain/posture/viewport';
import { useTheme } from '../../theme/ThemeProvider';

/** The header, a notice and the buttons. */
const RESERVED_HEIGHT = 280;

/**
 * Zooms to the torso, unless the points are still to be placed or the zoom would hide one.
 * When only a notice follows the photo, the photo takes more of the screen.
 */
export function usePhotoViewport(draft: CheckDraft, hasControls: boolean): Viewport {
  const window = useWindowDimensions();
  const { hasLargeText } = useTheme();
  const frame = usePhotoFrameSize();
  const hasOnlyNotice = !hasControls && findDraftProblem(draft) !== null;
  if (hasOnlyNotice && draft.zoomTarget === null && !hasLargeText) {
    const fullHeight = (frame.width * draft.imageHeightPx) / draft.imageWidthPx;
    const height = clamp(window.height - RESERVED_HEIGHT, frame.height, fullHeight);
    return fitWholePhoto(draft, { ...frame, height });
  }
  const zoomed = draft.zoomTarget && fitTorso(draft.zoomTarget, draft, frame);
  return zoomed && areLandmarksVisible(draft, zoomed) ? zoomed : fitWholePhoto(draft, frame);
}
