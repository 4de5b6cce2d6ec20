import { proxy, ref } from 'valtio/vanilla';

import type { LocalDate } from '../../domain/calendar';
import type { PostureCheck } from '../../domain/posture/postureCheck';
import type { Unsubscribe } from '../../services/unsubscribe';
import type { StoreContext } from '../storeContext';
import type { CheckStore } from './checkStore';

export interface CheckWithPhoto {
  readonly check: PostureCheck;
  readonly photoUri: string | null;
}

export interface CheckDetail extends CheckWithPhoto {
  readonly previousCheck: PostureCheck | null;
  /** Null when `check` is the first. */
  readonly first: CheckWithPhoto | null;
}

export interface CheckDetailStore {
  readonly state: { readonly detail: CheckDetail | null };
  /** Keeps the check of `date` in `state` until the returned function is called. */
  open: (date: LocalDate) => Unsubscribe;
}

export function createCheckDetailStore(
  context: StoreContext,
  { findPhotoUri }: CheckStore,
): CheckDetailStore {
  const { checks } = context.storage;
  const state = proxy<{ detail: CheckDetail | null }>({ detail: null });

  function loadDetail(date: LocalDate): CheckDetail | null {
    const check = checks.findByDate(date);
    if (check === null) return null;
    const previousCheck = checks.findLatestBefore(date);
    const firstCheck = previousCheck && checks.findEarliest();
    return ref({
      check,
      photoUri: findPhotoUri(check),
      previousCheck,
      first: firstCheck && { check: firstCheck, photoUri: findPhotoUri(firstCheck) },
    });
  }

  context.subscribeToCommits(['checks'], () => {
    state.detail &&= loadDetail(state.detail.check.localDate);
  });

  return {
    state,
    open(date) {
      state.detail = loadDetail(date);
      return () => (state.detail = null);
    },
  };
}
