import { proxy, ref } from 'valtio/vanilla';

import type { StoreContext, Topic } from '../storeContext';

/** Stored data that is loaded, and kept up to date, only while a screen shows it. */
export interface LiveQuery<Result> {
  /** `result` is null while the query is closed. */
  readonly state: { readonly result: Result | null };
  /** Loads the result, and reloads it after each commit until the returned function is called. */
  open: () => () => void;
}

interface UpdatableLiveQuery<Result> extends LiveQuery<Result> {
  /** Does nothing while the query is closed. */
  update: (getNext: (current: Result) => Result) => void;
}

/** `load` receives the result that it replaces, so a reload can keep the user's position. */
export function createLiveQuery<Result extends object>(
  context: StoreContext,
  topics: readonly Topic[],
  load: (previous?: Result) => Result,
): UpdatableLiveQuery<Result> {
  const state = proxy<{ result: Result | null }>({ result: null });
  // The stack can hold a screen twice.
  let openCount = 0;

  function update(getNext: (current: Result) => Result): void {
    if (state.result) state.result = ref(getNext(state.result));
  }

  context.subscribeToCommits(topics, () => update(load));

  return {
    state,
    update,
    open() {
      if (openCount++ === 0) state.result = ref(load());
      return () => {
        if (--openCount === 0) state.result = null;
      };
    },
  };
}
