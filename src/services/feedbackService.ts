/** `tick` and `shutter` belong to the camera's self-timer; the others to a session. */
export type Cue = 'nextMove' | 'switchSides' | 'finish' | 'tick' | 'shutter';

/** Sound, haptics and screen reader output. None of these calls throws. */
export interface FeedbackService {
  /** Plays the cue's haptic, and its chime over any music if `isSoundOn`. */
  playCue: (cue: Cue, isSoundOn: boolean) => void;
  playSelectionHaptic: () => void;
  announce: (message: string) => void;
}
