import Move from 'lucide-react-native/icons/move';
import { type ReactElement, useState } from 'react';

import { LandmarkOverlay } from '../../components/posture/LandmarkOverlay';
import { LandmarkTags } from '../../components/posture/LandmarkTags';
import { PhotoFrame } from '../../components/posture/PhotoFrame';
import { Pill } from '../../components/posture/Pill';
import { usePhotoFrameSize } from '../../components/posture/usePhotoFrameSize';
import type { CheckDraft } from '../../domain/posture/checkDraft';
import { LANDMARK_NAMES, type LandmarkName } from '../../domain/posture/landmarks';
import {
  areLandmarksVisible,
  fitTorso,
  fitWholePhoto,
  type FrameSize,
  toFramePoint,
  type Viewport,
} from '../../domain/posture/viewport';
import { useStores } from '../appContext';
import { describePoint } from './describePoint';
import { Magnifier } from './Magnifier';
import { PointHandle } from './PointHandle';

interface EditablePhotoProps {
  readonly uri: string;
  readonly draft: CheckDraft;
  readonly mode: 'detecting' | 'fixed' | 'editable';
  readonly selectedName: LandmarkName | null;
  readonly onSelect: (name: LandmarkName) => void;
  readonly onConfirm: (name: LandmarkName) => void;
}

interface Drag {
  readonly name: LandmarkName;
  /** The zoom must not change under the finger. */
  readonly viewport: Viewport;
}

/** Zooms to the torso, unless that would hide a point or the points are still to be placed. */
function chooseViewport(draft: CheckDraft, frame: FrameSize): Viewport {
  const zoomed = draft.zoomTarget && fitTorso(draft.zoomTarget, draft, frame);
  return zoomed && areLandmarksVisible(draft, zoomed) ? zoomed : fitWholePhoto(draft, frame);
}

export function EditablePhoto({
  uri,
  draft,
  mode,
  selectedName,
  onSelect,
  onConfirm,
}: EditablePhotoProps): ReactElement {
  const { grading } = useStores();
  const frame = usePhotoFrameSize();
  const [drag, setDrag] = useState<Drag | null>(null);
  const viewport = drag?.viewport ?? chooseViewport(draft, frame);

  return (
    <PhotoFrame uri={uri} image={draft} viewport={viewport} label="Your photo">
      {mode !== 'detecting' && (
        <>
          <LandmarkOverlay
            landmarks={draft}
            cameraRollDeg={draft.cameraRollDeg}
            viewport={viewport}
            isEditable={mode === 'editable'}
            selectedName={drag?.name ?? selectedName}
          />
          <LandmarkTags landmarks={draft} viewport={viewport} />
        </>
      )}
      {mode === 'editable' && (
        <>
          {!drag && !selectedName && (
            <Pill icon={Move} text="Drag to adjust" position="bottomRight" fill="mintTint" />
          )}
          {LANDMARK_NAMES.map((name) => (
            <PointHandle
              key={name}
              label={describePoint(draft, name)}
              position={toFramePoint(draft[name], viewport)}
              isSelected={name === selectedName}
              onPressIn={() => {
                onSelect(name);
                setDrag({ name, viewport });
              }}
              onMove={({ x, y }) =>
                grading.movePoint(name, { x: x / viewport.scale, y: y / viewport.scale })
              }
              onDrop={() => onConfirm(name)}
              onPressOut={() => setDrag(null)}
            />
          ))}
          <Magnifier uri={uri} image={draft} viewport={viewport} point={drag && draft[drag.name]} />
        </>
      )}
    </PhotoFrame>
  );
}
