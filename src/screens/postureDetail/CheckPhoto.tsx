import type { PropsWithChildren, ReactElement } from 'react';

import { LandmarkOverlay } from '../../components/posture/LandmarkOverlay';
import { PhotoFrame } from '../../components/posture/PhotoFrame';
import { formatDate } from '../../domain/formatting';
import type { Viewport } from '../../domain/posture/viewport';
import type { CheckWithPhoto } from '../../stores/posture/checkDetailStore';

interface CheckPhotoProps extends CheckWithPhoto, PropsWithChildren {
  readonly viewport: Viewport;
  readonly radius?: number;
}

/** A saved check's points, over its photo or a plain background. */
export function CheckPhoto({
  check,
  photoUri,
  viewport,
  radius,
  children,
}: CheckPhotoProps): ReactElement {
  const content = photoUri === null ? 'Points without a photo' : 'Photo with points';
  return (
    <PhotoFrame
      uri={photoUri}
      image={check}
      viewport={viewport}
      radius={radius}
      label={`${content}, ${formatDate(check.localDate, 'full')}`}
    >
      <LandmarkOverlay landmarks={check} cameraRollDeg={check.cameraRollDeg} viewport={viewport} />
      {children}
    </PhotoFrame>
  );
}
