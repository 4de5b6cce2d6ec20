import { computePhase } from '../../../src/components/figure/rhythm';
import { STANDING_MOTIONS } from '../../../src/components/figure/standingMotions';
import { listMoves } from '../../../src/domain/session/moves';

const FRAMES_PER_SECOND = 60;
const [CHIN_TUCK, CHEST_OPENER, HIP_FLEXOR] = listMoves(false);

const getPhase = ({ key, durationSec }, elapsedSec: number) =>
  computePhase(STANDING_MOTIONS[key].rhythm, durationSec, elapsedSec);

const listStretches = (move) =>
  Array.from(
    { length: move.durationSec * FRAMES_PER_SECOND + 1 },
    (_, frame) => getPhase(move, frame / FRAMES_PER_SECOND).stretch,
  );

it.each([
  { move: CHIN_TUCK, expected: 3 },
  { move: CHEST_OPENER, expected: 2 },
  { move: HIP_FLEXOR, expected: 2 },
])('holds the $move.title $expected times', ({ move, expected }) => {
  const holdStarts = listStretches(move).filter(
    (stretch, frame, stretches) => stretch >= 0.9 && stretches[frame - 1] < 0.9,
  );

  expect(holdStarts).toHaveLength(expected);
});

it.each(listMoves(false))('never jumps between two frames of the $title', (move) => {
  const stretches = listStretches(move);
  const steps = stretches.slice(1).map((stretch, frame) => Math.abs(stretch - stretches[frame]));

  expect(Math.max(...steps)).toBeLessThan(0.02);
});

it('is back at the start pose when the sides switch', () => {
  expect(getPhase(HIP_FLEXOR, 19.99).stretch).toBeCloseTo(0);
});

it('hides the arrow during the release', () => {
  expect(getPhase(CHEST_OPENER, 14).arrowOpacity).toBe(0);
});
