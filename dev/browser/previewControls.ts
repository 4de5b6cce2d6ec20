import type { FakePhone } from '../fakes/fakePhone';

/** What the control panel, the browser tests and the screenshot script drive. */
export interface PreviewControls {
  readonly phone: FakePhone;
  /** Kills the app and launches it again on the same phone. `whileClosed` runs in between. */
  relaunch: (whileClosed?: () => void) => void;
}

declare global {
  interface Window {
    /** Set in the window that shows the app, once the app has launched. */
    preview: PreviewControls;
  }
}
