/** The haptics and screen reader output that a screen passes to the schedule controls. */
export interface ScheduleFeedback {
  readonly playSelectionHaptic: () => void;
  readonly announce: (message: string) => void;
}
