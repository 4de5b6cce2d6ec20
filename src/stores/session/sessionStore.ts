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
}

export interface SessionStore extends Omit<SessionRun, 'endIfExpired'> {
  readonly state: Readonly<SessionState>;
  /** Does nothing while a session runs or is paused. */
  start: (slotMinute: number | null) => void;
  retrySave: () => void;
  /** An unsaved session is saved at the next start, and whenever the app is left or resumed. */
  dismissSummary: () => void;
}

export function createSessionStore(context: StoreContext, settings: SettingsStore): SessionStore {
  const { notifications, feedback, system } = context.services;
  const state = proxy<SessionState>({ player: null, summary: null });
  const recorder = createSessionRecorder(context);
  const timer = createTimer(context);
  let run: SessionRun | null = null;
  let unsavedSession: Session | null = null;

  function showSummary(session: Session): void {
    state.summary = { session, isSaved: unsavedSession === null };
  }

  function endRun(session: Session): void {
    unsavedSession = recorder.recordEnd(session) ? null : session;
    run = null;
    state.player = null;
    showSummary(session);
  }

  /** Returns false if a session is still unsaved. */
  function retrySave(): boolean {
    if (unsavedSession === null) return true;
    if (!recorder.recordEnd(unsavedSession)) return false;
    unsavedSession = null;
    if (state.summary) showSummary(state.summary.session);
    return true;
  }

  function start(slotMinute: number | null): void {
    run?.endIfExpired();
    if (state.player || !retrySave()) return;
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
      onEnd: endRun,
    });
    Promise.all([notifications.cancel(SNOOZE_REMINDER_ID), notifications.dismissDelivered()]).catch(
      system.logError,
    );
  }

  recorder.recoverInterrupted();
  context.onBackground(() => run?.pause());
  context.onBackground(retrySave);
  context.onForeground(retrySave);
  context.onForeground(() => run?.endIfExpired());
  context.doNotDisturb.holdWhile(() => state.player !== null);
  context.unsavedWork.holdWhile(() => Boolean(state.player ?? state.summary ?? unsavedSession));

  return {
    state,
    start,
    getMoveElapsedMs: () => run?.getMoveElapsedMs() ?? 0,
    pause: () => run?.pause(),
    resume: () => run?.resume(),
    skipMove: () => run?.skipMove(),
    quit: () => run?.quit(),
    retrySave: () => void retrySave(),
    dismissSummary: () => void (state.summary = null),
  };
}
