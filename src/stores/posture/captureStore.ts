import { proxy } from 'valtio/vanilla';

import { isCheckDate } from '../../domain/posture/checkDays';
import type { CameraFacing, CameraShutter } from '../../services/cameraService';
import type { Unsubscribe } from '../../services/unsubscribe';
import type { FileCleaner } from '../fileCleaner';
import { getCurrentInstant } from '../getCurrentInstant';
import type { SettingsStore } from '../settingsStore';
import type { StoreContext } from '../storeContext';
import { createCountdown } from './countdown';
import type { GradingStore } from './gradingStore';

const NEXT_TIMER_SEC = { 10: 3, 3: 0, 0: 10 } as const;

interface CaptureState {
  facing: CameraFacing;
  timerSec: keyof typeof NEXT_TIMER_SEC;
  status: 'starting' | 'ready' | 'taking_photo' | 'failed';
  /** Null unless the self-timer is counting. */
  remainingSec: number | null;
  /** Null without an accelerometer. */
  rollDeg: number | null;
}

/** The camera and its self-timer. A photo goes to the grading store. */
export interface CaptureStore {
  readonly state: Readonly<CaptureState>;
  /** Reads the sensor until the returned function is called, which also cancels the photo. */
  connectCamera: (facing: CameraFacing) => Unsubscribe;
  handleCameraReady: (shutter: CameraShutter) => void;
  handleCameraError: (error: unknown) => void;
  clearError: () => void;
  switchCamera: () => void;
  cycleTimer: () => void;
  /** Starts the self-timer. `onCaptured` runs once the grading store has the photo. */
  takePhoto: (onCaptured: () => void) => void;
  cancelPhoto: () => void;
}

export function createCaptureStore(
  context: StoreContext,
  fileCleaner: FileCleaner,
  settings: SettingsStore,
  grading: GradingStore,
): CaptureStore {
  const { camera, clock, feedback, system } = context.services;
  const state = proxy<CaptureState>({
    // From 2 m, the countdown can be read only on the screen side.
    facing: 'front',
    timerSec: 10,
    status: 'starting',
    remainingSec: null,
    rollDeg: null,
  });
  const countdown = createCountdown(context, (remainingSec) => {
    state.remainingSec = remainingSec;
    if (remainingSec !== null) feedback.playCue('tick', settings.state.settings.isSoundOn);
  });
  let shutter: CameraShutter | null = null;
  let cancelCount = 0;

  function cancelPhoto(): void {
    cancelCount += 1;
    countdown.cancel();
    if (state.status === 'taking_photo') state.status = 'ready';
  }

  function handleCameraError(error: unknown): void {
    system.logError(error);
    cancelPhoto();
    state.status = 'failed';
  }

  async function releaseShutter(source: CameraShutter, onCaptured: () => void): Promise<void> {
    const localDate = clock.getLocalNow().date;
    if (!isCheckDate(localDate)) {
      context.toasts.showError('Posture checks are on Mondays and Fridays.');
      return;
    }
    const capturedAt = getCurrentInstant(clock);
    const cameraRollDeg = state.rollDeg ?? 0;
    const initialCancelCount = cancelCount;
    state.status = 'taking_photo';
    const photo = await source.takePhoto().catch((error: unknown) => {
      if (cancelCount === initialCancelCount) handleCameraError(error);
      return null;
    });
    if (photo === null) return;
    if (cancelCount !== initialCancelCount) {
      fileCleaner.deleteTemporary(photo);
      return;
    }
    // The cue tells the user to move again, so it follows the exposure.
    feedback.playCue('shutter', settings.state.settings.isSoundOn);
    state.status = 'ready';
    void grading.start(photo, { capturedAt, localDate, cameraRollDeg });
    onCaptured();
  }

  context.onBackground(cancelPhoto);
  context.unsavedWork.holdWhile(() => state.status === 'taking_photo');

  return {
    state,
    connectCamera(facing) {
      const unsubscribe = camera.subscribeToRoll(facing, (rollDeg) => (state.rollDeg = rollDeg));
      return () => {
        unsubscribe();
        cancelPhoto();
        state.rollDeg = null;
        if (state.status !== 'failed') state.status = 'starting';
      };
    },
    handleCameraReady(readyShutter) {
      shutter = readyShutter;
      if (state.status === 'starting') state.status = 'ready';
    },
    handleCameraError,
    clearError() {
      if (state.status === 'failed') state.status = 'starting';
    },
    switchCamera: () => (state.facing = state.facing === 'front' ? 'back' : 'front'),
    cycleTimer: () => (state.timerSec = NEXT_TIMER_SEC[state.timerSec]),
    takePhoto(onCaptured) {
      const source = shutter;
      if (source === null || state.status !== 'ready' || state.remainingSec !== null) return;
      if (state.timerSec > 0) feedback.announce(`Photo in ${state.timerSec} seconds`);
      countdown.start(state.timerSec, () => void releaseShutter(source, onCaptured));
    },
    cancelPhoto,
  };
}
