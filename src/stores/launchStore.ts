import { proxy, ref } from 'valtio/vanilla';

import type { StoreServices } from '../services/appServices';
import { NewerSchemaError } from '../storage/migrate';
import { openStorage } from '../storage/openStorage';
import { createStores, type Stores } from './createStores';
import { createStoreContext, type StoreContext } from './storeContext';

export type LaunchProblem = 'cannot_open' | 'newer_version';

interface LaunchState {
  stores: Stores | null;
  problem: LaunchProblem | null;
}

/** Owns the database connection and the lifetime of the other stores. */
export interface LaunchStore {
  readonly state: Readonly<LaunchState>;
  /** Opens the database and creates the stores. Call it again to retry after a problem. */
  launch: () => void;
  dispose: () => void;
}

export function createLaunchStore(services: StoreServices): LaunchStore {
  const state = proxy<LaunchState>({ stores: null, problem: null });
  let context: StoreContext | undefined;

  function dispose(): void {
    context?.dispose();
    state.stores = null;
  }

  return {
    state,
    dispose,
    launch() {
      dispose();
      try {
        context = createStoreContext(services, openStorage(services.openDatabase()));
        state.stores = ref(createStores(context));
        state.problem = null;
      } catch (error) {
        dispose();
        services.system.logError(error);
        state.problem = error instanceof NewerSchemaError ? 'newer_version' : 'cannot_open';
      }
    },
  };
}
