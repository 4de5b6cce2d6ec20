import { flushSync } from 'react-dom';
import type { Root } from 'react-dom/client';

import { App } from '../../src/App';
import { createFakeAppServices } from '../fakes/createFakeAppServices';
import type { FakeClock } from '../fakes/fakeClock';
import { createFakePhone, type FakePhone } from '../fakes/fakePhone';
import { type ScenarioName, SCENARIOS } from '../scenarios/scenarios';
import { seedPhone } from '../scenarios/seedPhone';
import { loadBrowserHost } from './browserHost';
import { persistPhone, restorePhone } from './phonePersistence';
import { showSharedFiles } from './shareSheet';

const CLOCK_STEP_MS = 50;

function runClockInRealTime(clock: FakeClock): void {
  let previousMs = Math.round(performance.now());
  setInterval(() => {
    const nowMs = Math.round(performance.now());
    clock.advance(nowMs - previousMs);
    previousMs = nowMs;
  }, CLOCK_STEP_MS);
}

function applyScenario(phone: FakePhone, name: string): void {
  if (!(name in SCENARIOS)) {
    throw new Error(`Unknown scenario "${name}"; use one of ${Object.keys(SCENARIOS).join(', ')}`);
  }
  const seed = SCENARIOS[name as ScenarioName](phone.clock.getLocalNow());
  if (seed) seedPhone(phone, seed);
}

/**
 * Renders the real `App` on a fake phone. URL parameters: `scenario`, `now` (a local time), and
 * `frozen`, which stops the clock except for explicit advances.
 */
export async function startPreviewApp(root: Root): Promise<void> {
  const url = new URL(window.location.href);
  const scenario = url.searchParams.get('scenario');
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const localTime = url.searchParams.get('now') ?? undefined;
  const phone = await createFakePhone(await loadBrowserHost(), timeZone, localTime);

  if (scenario === null) await restorePhone(phone);
  else applyScenario(phone, scenario);
  // A reload then restores what the user did instead of seeding again.
  url.searchParams.delete('scenario');
  window.history.replaceState(null, '', url);
  persistPhone(phone);
  showSharedFiles(phone.sharing);
  if (!url.searchParams.has('frozen')) runClockInRealTime(phone.clock);

  const services = createFakeAppServices(phone);
  function relaunch(whileClosed?: () => void): void {
    flushSync(() => root.render(null));
    whileClosed?.();
    phone.system.startProcess();
    root.render(<App services={services} />);
  }
  phone.system.subscribeToReloads(relaunch);
  relaunch();
  window.preview = { phone, relaunch };
}
