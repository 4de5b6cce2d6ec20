import { proxy } from 'valtio/vanilla';

import { SNOOZE_REMINDER_ID } from '../../domain/reminders/createReminder';
import type { Session } from '../../domain/session/session';
import type { SettingsStore } from '../settingsStore';
import type { StoreContext } from '../storeContext';
import { createTimer } from '../timer';
import { createSessionRecorder } from './sessionRecorder';
import { type PlayerState, type SessionRun, startSessionRun } from './sessionRun';

export interface SessionSummary {
  readonly session: Session;
  readonly isSaved: boolean;
}

/** At most one of `player` and `summary` is set. */
interface SessionState {
  player: PlayerState | null;
  summary: SessionSummary | null;
  /** True while either is set. */
  readonly isOpen: boolean;
}

export interface SessionStore extends Omit<SessionRun, 'endIfExpired'> {
  readonly state: Readonly<SessionState>;
  /** Does nothing while a session runs or is paused. */
  start: (slotMinute: number | null) => void;
  retrySave: () => void;
  /** An unsaved session keeps its last checkpoint, which the next start or launch finalizes. */
  dismissSummary: () => void;
}

export function createSessionStore(context: StoreContext, settings: SettingsStore): SessionStore {
  const { notifications, feedback, system } = context.services;
  const state = proxy<SessionState>({
    player: null,
    summary: null,
    get isOpen() {
      return this.player !== null || this.summary !== null;
    },
  });
  const recorder = createSessionRecorder(context);
  const timer = createTimer(context);
  let run: SessionRun | null = null;

  function saveAndShowSummary(session: Session): boolean {
    const isSaved = recorder.recordEnd(session);
    run = null;
    state.player = null;
    state.summary = { session, isSaved };
    return isSaved;
  }

  function saveUnsavedSummary(): boolean {
    return state.summary?.isSaved === false ? saveAndShowSummary(state.summary.session) : true;
  }

  function start(slotMinute: number | null): void {
    run?.endIfExpired();
    if (state.player || !saveUnsavedSummary()) return;
    const session = recorder.recordStart(slotMinute);
    if (!session) return;
    state.summary = null;
    run = startSessionRun(context, {
      session,
      isSeated: settings.state.settings.usesSeatedMoves,
      timer,
      playCue: (cue) => feedback.playCue(cue, settings.state.settings.isSoundOn),
      onChange: (player) => (state.player = player),
      onCheckpoint: recorder.recordCheckpoint,
      onEnd: saveAndShowSummary,
    });
    Promise.all([notifications.cancel(SNOOZE_REMINDER_ID), notifications.dismissDelivered()]).catch(
      system.logError,
    );
  }

  recorder.recoverInterrupted();
  context.onBackground(() => run?.pause());
  context.onForeground(() => run?.endIfExpired());
  context.doNotDisturb.holdWhile(() => state.player !== null);
  context.unsavedWork.holdWhile(() => state.isOpen);

  return {
    state,
    start,
    getMoveElapsedMs: () => run?.getMoveElapsedMs() ?? 0,
    pause: () => run?.pause(),
    resume: () => run?.resume(),
    skipMove: () => run?.skipMove(),
    quit: () => run?.quit(),
    retrySave: () => void saveUnsavedSummary(),
    dismissSummary: () => void (state.summary = null),
  };
}
