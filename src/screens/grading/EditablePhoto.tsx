import Move from 'lucide-react-native/icons/move';
import { type ReactElement, useState } from 'react';

import { LandmarkOverlay } from '../../components/posture/LandmarkOverlay';
import { LandmarkTags } from '../../components/posture/LandmarkTags';
import { PhotoFrame } from '../../components/posture/PhotoFrame';
import { Pill } from '../../components/posture/Pill';
import type { CheckDraft } from '../../domain/posture/checkDraft';
import { LANDMARK_NAMES, type LandmarkName } from '../../domain/posture/landmarks';
import { toFramePoint } from '../../domain/posture/viewport';
import { useStores } from '../appContext';
import { describePoint } from './describePoint';
import { Magnifier } from './Magnifier';
import { PointHandle } from './PointHandle';
import { usePhotoViewport } from './usePhotoViewport';

interface EditablePhotoProps {
  readonly uri: string;
  readonly draft: CheckDraft;
  readonly mode: 'detecting' | 'fixed' | 'editable';
  /** Null while the arrow buttons are hidden. */
  readonly selectedName: LandmarkName | null;
  readonly onSelect: (name: LandmarkName) => void;
  readonly onConfirm: (name: LandmarkName) => void;
}

/**
 * The state at touch-down. It fixes the zoom, which must not change under the finger, and the order
 * of the handles, because iOS cancels the touch of a view whose `zIndex` changes.
 */
interface Drag {
  readonly name: LandmarkName;
  readonly draft: CheckDraft;
  readonly selectedName: LandmarkName | null;
}

/** In a narrower frame the full hint would cover the hip. */
const MIN_WIDTH_FOR_FULL_HINT = 330;

export function EditablePhoto({
  uri,
  draft,
  mode,
  selectedName,
  onSelect,
  onConfirm,
}: EditablePhotoProps): ReactElement {
  const { grading } = useStores();
  const [drag, setDrag] = useState<Drag | null>(null);
  const layoutState = drag ?? { draft, selectedName };
  const hasControls = layoutState.selectedName !== null;
  const viewport = usePhotoViewport(layoutState.draft, hasControls);
  const hint = viewport.width >= MIN_WIDTH_FOR_FULL_HINT ? 'Drag to adjust' : 'Drag';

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
      {/* A drag can change `mode`, and its handle must stay mounted until the finger lifts. */}
      {(mode === 'editable' || drag) && (
        <>
          {!drag && !hasControls && <Pill icon={Move} text={hint} isInCorner />}
          {LANDMARK_NAMES.map((name) => (
            <PointHandle
              key={name}
              label={describePoint(draft, name)}
              position={toFramePoint(draft[name], viewport)}
              isSelected={name === layoutState.selectedName}
              onPressIn={() => {
                onSelect(name);
                setDrag({ name, draft, selectedName });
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
