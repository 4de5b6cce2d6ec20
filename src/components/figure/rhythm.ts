/** Each repetition is: wait, ease in, hold, release. */
export interface Rhythm {
  readonly repetitionCount: number;
  readonly waitSec: number;
  /** The length of both the ease in and the release. */
  readonly easeSec: number;
}

export interface Phase {
  /** 0 at the start pose and 1 at the end pose. */
  readonly stretch: number;
  /** The arrow hides during the release, when the body moves against it. */
  readonly arrowOpacity: number;
}

const ARROW_FADE_SEC = 0.3;
/** A long hold would look frozen, so each breath lets go of a little of the stretch. */
const BREATH_SEC = 4;
const BREATH_DEPTH = 0.08;

/** Rises smoothly from 0 at `startSec` to 1 after `durationSec`. */
function easeBetween(timeSec: number, startSec: number, durationSec: number): number {
  'worklet';
  const fraction = Math.min(1, Math.max(0, (timeSec - startSec) / durationSec));
  return (1 - Math.cos(fraction * Math.PI)) / 2;
}

export function computePhase(rhythm: Rhythm, moveDurationSec: number, elapsedSec: number): Phase {
  'worklet';
  const { repetitionCount, waitSec, easeSec } = rhythm;
  const repetitionSec = moveDurationSec / repetitionCount;
  const timeSec = elapsedSec % repetitionSec;
  const releaseStartSec = repetitionSec - easeSec;
  const easedIn = easeBetween(timeSec, waitSec, easeSec);
  const released = easeBetween(timeSec, releaseStartSec, easeSec);
  const heldSec = Math.max(0, timeSec - waitSec - easeSec);
  const breath = BREATH_DEPTH * Math.sin((heldSec / BREATH_SEC) * Math.PI) ** 2;
  return {
    stretch: (easedIn - released) * (1 - breath),
    arrowOpacity:
      1 -
      easeBetween(timeSec, releaseStartSec, ARROW_FADE_SEC) +
      easeBetween(timeSec, repetitionSec - ARROW_FADE_SEC, ARROW_FADE_SEC),
  };
}
