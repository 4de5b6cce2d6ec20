import { runInNewContext } from 'node:vm';

import { blendPoses } from '../../../src/components/figure/blendPoses';
import { drawBody } from '../../../src/components/figure/drawBody';
import { computePhase } from '../../../src/components/figure/rhythm';
import { STANDING_MOTIONS } from '../../../src/components/figure/standingMotions';

/**
 * Rebuilds a worklet as the UI runtime does, from its source text and captured values alone. Jest
 * and the preview have one runtime, so they would hide a missing directive or an uncaptured name.
 */
function copyToNewRuntime(value) {
  if (typeof value !== 'function') return value;
  const captured = Object.entries(value.__closure);
  const __closure = Object.fromEntries(
    captured.map(([name, item]) => [name, copyToNewRuntime(item)]),
  );
  return runInNewContext(`(${value.__initData.code})`).bind({ __closure });
}

const { start, end, rhythm } = STANDING_MOTIONS.chest_opener;

it.each([
  { name: 'computePhase', worklet: computePhase, args: [rhythm, 30, 3] },
  { name: 'blendPoses', worklet: blendPoses, args: [start, end, 0.5] },
  { name: 'drawBody', worklet: drawBody, args: [end] },
])('$name gives the same result in a separate runtime', ({ worklet, args }) => {
  expect(copyToNewRuntime(worklet)(...args)).toEqual(worklet(...args));
});
