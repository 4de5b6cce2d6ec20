import { render } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Path } from 'react-native-svg';

import { createFakeAppServices } from '../../../dev/fakes/createFakeAppServices';
import type { FakePhone } from '../../../dev/fakes/fakePhone';
import { App } from '../../../src/App';
import { drawBody } from '../../../src/components/figure/drawBody';
import { SEATED_MOTIONS } from '../../../src/components/figure/seatedMotions';
import { STANDING_MOTIONS } from '../../../src/components/figure/standingMotions';
import { createPhone, type PhoneOptions } from '../../support/createPhone';
import { actOnPhone, killApp, pressButton } from '../../support/renderApp';

const FRAME_MS = 50;

// Path does not pass Reanimated's `jestAnimatedProps` to its host element, so the tests read them here.
const renderPath = jest.spyOn(Path.prototype, 'render');

/** Advances the phone's clock and the animation frames together. */
async function playSeconds(phone: FakePhone, seconds: number) {
  for (let frame = 0; frame < (seconds * 1000) / FRAME_MS; frame++) {
    await actOnPhone(() => {
      jest.advanceTimersByTime(FRAME_MS);
      phone.clock.advance(FRAME_MS);
    });
  }
}

async function renderProfiledSession(options?: PhoneOptions) {
  const phone = await createPhone(options);
  const onCommit = jest.fn();
  renderPath.mockClear();
  await render(
    <Profiler id="app" onRender={onCommit}>
      <App services={createFakeAppServices(phone)} />
    </Profiler>,
  );
  await pressButton('Start reset now');
  return { phone, onCommit };
}

/** The paths that Reanimated last gave the figure, without the arrow that follows them. */
function listFigurePaths() {
  const paths = [...new Set(renderPath.mock.contexts)]
    .flatMap(({ props }) => props.jestAnimatedProps?.value.d ?? [])
    .slice(0, -1);
  if (paths.length === 0) throw new Error('No animated Path was rendered');
  return paths;
}

const listPosePaths = (pose) => drawBody(pose).map((layer) => layer.d);

beforeEach(() =>
  jest.useFakeTimers({
    doNotFake: ['setTimeout', 'clearTimeout', 'nextTick', 'setImmediate', 'queueMicrotask'],
  }),
);
afterEach(() => jest.useRealTimers());

it('commits to React once a second while the timer runs', async () => {
  const { phone, onCommit } = await renderProfiledSession();
  onCommit.mockClear();

  await playSeconds(phone, 10);

  expect(onCommit).toHaveBeenCalledTimes(10);
});

it('moves the figure between two commits', async () => {
  const { phone, onCommit } = await renderProfiledSession();
  await playSeconds(phone, 1.2);
  const earlierPaths = listFigurePaths();
  onCommit.mockClear();

  await playSeconds(phone, 0.5);

  expect(listFigurePaths()).not.toEqual(earlierPaths);
  expect(onCommit).not.toHaveBeenCalled();
});

it('stops the figure on Pause', async () => {
  const { phone } = await renderProfiledSession();
  await playSeconds(phone, 1.5);
  await pressButton('Pause');
  await playSeconds(phone, 0.2);
  const pausedPaths = listFigurePaths();

  await playSeconds(phone, 1);

  expect(listFigurePaths()).toEqual(pausedPaths);
});

it('resumes the figure in phase', async () => {
  const uninterrupted = await renderProfiledSession();
  await playSeconds(uninterrupted.phone, 1.5);
  const expected = listFigurePaths();
  await killApp();

  const { phone } = await renderProfiledSession();
  await playSeconds(phone, 1);
  await pressButton('Pause');
  await playSeconds(phone, 0.7);
  await pressButton('Resume');
  await playSeconds(phone, 0.5);

  expect(listFigurePaths()).toEqual(expected);
});

it.each([
  { usesSeatedMoves: false, expected: STANDING_MOTIONS.chin_tuck.end },
  { usesSeatedMoves: true, expected: SEATED_MOTIONS.chin_tuck.end },
])(
  'holds the end pose with Reduce Motion (seated: $usesSeatedMoves)',
  async ({ usesSeatedMoves, expected }) => {
    const { phone } = await renderProfiledSession({
      settings: { usesSeatedMoves },
      prepare: ({ system }) => system.setPreferences({ isReduceMotionEnabled: true }),
    });

    await playSeconds(phone, 0.5);

    expect(listFigurePaths()).toEqual(listPosePaths(expected));
  },
);
