/** The phone's own settings that change how the app is displayed. */
export interface SystemPreferences {
  /** The text size multiplier; 1 is the default size. */
  readonly fontScale: number;
  readonly uses24HourClock: boolean;
  readonly isReduceMotionEnabled: boolean;
}

export const DEFAULT_SYSTEM_PREFERENCES: SystemPreferences = {
  fontScale: 1,
  uses24HourClock: true,
  isReduceMotionEnabled: false,
};
