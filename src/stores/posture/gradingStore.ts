import { proxy, ref } from 'valtio/vanilla';

import {
  type CheckDraft,
  createDraft,
  type Exposure,
  findDraftProblem,
} from '../../domain/posture/checkDraft';
import {
  applyDetection,
  confirmPoint,
  movePoint,
  requirePlacement,
} from '../../domain/posture/editDraft';
import type { LandmarkName, Point } from '../../domain/posture/landmarks';
import type { PostureCheck } from '../../domain/posture/postureCheck';
import type { CapturedPhoto } from '../../services/cameraService';
import type { FileCleaner } from '../fileCleaner';
import type { StoreContext } from '../storeContext';
import { createPoseDetector } from './poseDetector';
import { saveCheck } from './saveCheck';

type ShutterContext = Omit<Exposure, 'imageWidthPx' | 'imageHeightPx'>;

export interface UnsavedCheck {
  readonly photo: CapturedPhoto;
  /** The latest check of an earlier date. */
  readonly previousCheck: PostureCheck | null;
  /** The check of the same date, which saving replaces. */
  readonly replacedCheck: PostureCheck | null;
  draft: CheckDraft;
  status: 'detecting' | 'editing' | 'saving' | 'save_failed';
  hasModelFailed: boolean;
  keepsPhoto: boolean;
}

/** The check between the shutter and Save. Nothing can be edited while it is detected or saved. */
export interface GradingStore {
  readonly state: { readonly unsaved: Readonly<UnsavedCheck> | null };
  preloadModel: () => void;
  /** Takes ownership of `photo`, replaces any unsaved check, and resolves when detection ends. */
  start: (photo: CapturedPhoto, shutter: ShutterContext) => Promise<void>;
  movePoint: (name: LandmarkName, offsetPx: Point) => void;
  confirmPoint: (name: LandmarkName) => void;
  placeManually: () => void;
  setKeepsPhoto: (keepsPhoto: boolean) => void;
  /** Resolves to true for the one call that saved the check. */
  save: () => Promise<boolean>;
  /** Deletes the photo. Does nothing while saving. */
  discard: () => void;
}

export function createGradingStore(context: StoreContext, fileCleaner: FileCleaner): GradingStore {
  const { checks } = context.storage;
  const state = proxy<{ unsaved: UnsavedCheck | null }>({ unsaved: null });
  const detector = createPoseDetector(context.services);

  function findEditable(): UnsavedCheck | null {
    const status = state.unsaved?.status;
    return status === 'editing' || status === 'save_failed' ? state.unsaved : null;
  }

  function editDraft(edit: (draft: CheckDraft) => CheckDraft): void {
    const unsaved = findEditable();
    if (unsaved) unsaved.draft = ref(edit(unsaved.draft));
  }

  function discard(): void {
    if (state.unsaved === null || state.unsaved.status === 'saving') return;
    fileCleaner.deleteTemporary(state.unsaved.photo);
    state.unsaved = null;
  }

  async function start(photo: CapturedPhoto, shutter: ShutterContext): Promise<void> {
    discard();
    const exposure = { ...shutter, imageWidthPx: photo.widthPx, imageHeightPx: photo.heightPx };
    const unsaved = proxy<UnsavedCheck>({
      photo: ref(photo),
      previousCheck: checks.findLatestBefore(shutter.localDate),
      replacedCheck: checks.findByDate(shutter.localDate),
      draft: ref(createDraft(exposure)),
      status: 'detecting',
      hasModelFailed: false,
      keepsPhoto: true,
    });
    state.unsaved = unsaved;
    // After a discard, `unsaved` is no longer in `state`, so a late result changes nothing.
    const detected = await detector.detect(photo, () => state.unsaved !== unsaved);
    if (detected) unsaved.draft = ref(applyDetection(unsaved.draft, detected));
    unsaved.hasModelFailed = detected === null;
    unsaved.status = 'editing';
  }

  async function save(): Promise<boolean> {
    const unsaved = findEditable();
    if (unsaved === null || findDraftProblem(unsaved.draft) !== null) return false;
    unsaved.status = 'saving';
    const isSaved = await saveCheck(context, fileCleaner, unsaved);
    if (!isSaved) unsaved.status = 'save_failed';
    else if (state.unsaved === unsaved) state.unsaved = null;
    return isSaved;
  }

  context.unsavedInput.holdWhile(() => state.unsaved !== null);

  return {
    state,
    preloadModel: detector.preloadModel,
    start,
    movePoint: (name, offsetPx) => editDraft((draft) => movePoint(draft, name, offsetPx)),
    confirmPoint: (name) => editDraft((draft) => confirmPoint(draft, name)),
    placeManually: () => editDraft(requirePlacement),
    setKeepsPhoto(keepsPhoto) {
      const unsaved = findEditable();
      if (unsaved) unsaved.keepsPhoto = keepsPhoto;
    },
    save,
    discard,
  };
}
