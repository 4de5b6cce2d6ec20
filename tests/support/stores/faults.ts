import type { FakePhone } from '../../../dev/fakes/fakePhone';
import type { LaunchedApp } from '../launchStores';

const MAX_WRITE_COUNT = 100;

/** Lets the automatic retry of a failed file deletion run. */
export function advancePastCleanupRetry(phone: FakePhone) {
  phone.clock.advance(5000);
}

/** Calls `run` on a new app once for each of its writes, with that write failing. Yields the app. */
export async function* injectEachFault(
  launch: () => Promise<LaunchedApp>,
  run: (app: LaunchedApp) => unknown,
) {
  for (let skipCount = 0; skipCount < MAX_WRITE_COUNT; skipCount++) {
    const app = await launch();
    app.phone.faults.failNextWrite(skipCount);
    await run(app);
    if (app.phone.faults.isArmed()) {
      if (skipCount === 0) throw new Error('run made no write, so no fault was injected');
      return;
    }
    yield app;
  }
  throw new Error(`run made ${MAX_WRITE_COUNT} writes or more`);
}
