import type { LocalDate } from '../domain/calendar';

// React Navigation requires a type alias here, because an interface has no index signature.
export type RootStackParamList = {
  Onboarding: undefined;
  OnboardingDisclaimer: undefined;
  OnboardingSchedule: undefined;
  Home: undefined;
  /** Opened by `useOpenSession` only; the session store holds the slot. */
  Session: undefined;
  Capture: undefined;
  Grading: undefined;
  History: { tab: 'sessions' | 'checks' } | undefined;
  PostureDetail: { date: LocalDate };
  WeeklyCard: undefined;
  Settings: undefined;
  DaysOff: undefined;
  About: undefined;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type useNavigation
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges into the library's interface
    interface RootParamList extends RootStackParamList {}
  }
}
