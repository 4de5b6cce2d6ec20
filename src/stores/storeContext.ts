import type { StoreServices } from '../services/appServices';
import type { AppVisibility } from '../services/systemService';
import type { Storage } from '../storage/openStorage';
import { createSharedCondition, type SharedCondition } from './sharedCondition';
import { createToastStore, type ToastStore } from './toastStore';

/** The stored data that a commit changes. `schedule` covers versions and days off. */
export type Topic = 'settings' | 'schedule' | 'sessions' | 'checks';

interface Commit {
  readonly changes: readonly Topic[];
  /** The toast when the write fails. */
  readonly errorMessage: string;
  readonly write: () => void;
}

/** What every store shares. */
export interface StoreContext {
  readonly services: StoreServices;
  readonly storage: Storage;
  readonly toasts: ToastStore;
  /** Held while a reminder would interrupt: during a session and in front of the camera. */
  readonly doNotDisturb: SharedCondition;
  /** Held while a screen has input that is not saved: a check, work hours, onboarding. */
  readonly unsavedInput: SharedCondition;
  /** Held while reloading the app would lose something: unsaved input, a session, an import. */
  readonly unsavedWork: SharedCondition;
  /**
   * Runs `write` in one transaction, then notifies the subscribers of `changes`. On failure it shows
   * `errorMessage` and returns false with no state changed, so the user can retry.
   */
  commit: (commit: Commit) => boolean;
  /** Listeners run in subscription order, so a store sees the stores created before it up to date. */
  subscribeToCommits: (topics: readonly Topic[], listener: () => void) => void;
  onForeground: (listener: () => void) => void;
  onBackground: (listener: () => void) => void;
  /** Registers a cleanup for `dispose`. */
  onDispose: (cleanup: () => void) => void;
  dispose: () => void;
}

export function createStoreContext(services: StoreServices, storage: Storage): StoreContext {
  const toasts = createToastStore(services);
  const subscriptions: { topics: readonly Topic[]; listener: () => void }[] = [];
  const cleanups = [storage.close];
  const unsavedInput = createSharedCondition();
  const unsavedWork = createSharedCondition();
  unsavedWork.holdWhile(unsavedInput.isHeld);

  function onVisibility(expected: AppVisibility, listener: () => void): void {
    const unsubscribe = services.system.subscribeToVisibility((visibility) => {
      if (visibility === expected) listener();
    });
    cleanups.push(unsubscribe);
  }

  return {
    services,
    storage,
    toasts,
    doNotDisturb: createSharedCondition(),
    unsavedInput,
    unsavedWork,
    commit({ changes, errorMessage, write }) {
      try {
        storage.runInTransaction(write);
      } catch (error) {
        toasts.showError(errorMessage, error);
        return false;
      }
      for (const { topics, listener } of subscriptions) {
        if (topics.some((topic) => changes.includes(topic))) listener();
      }
      return true;
    },
    subscribeToCommits: (topics, listener) => void subscriptions.push({ topics, listener }),
    onForeground: (listener) => onVisibility('foreground', listener),
    onBackground: (listener) => onVisibility('background', listener),
    onDispose: (cleanup) => void cleanups.push(cleanup),
    dispose() {
      for (const cleanup of cleanups.splice(0).reverse()) cleanup();
    },
  };
}
