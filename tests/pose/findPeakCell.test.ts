import fc from 'fast-check';

import { computeSigmoid, findPeakCell } from '../../src/pose/findPeakCell';

const position = fc.double({ min: -10, max: 74, noNaN: true });
const peak = fc.record({ index: fc.nat(64 * 64 - 1), logit: fc.integer({ min: -12, max: 6 }) });

it('finds a cell that scores as high as the best of an exhaustive search', () => {
  const property = fc.property(fc.array(peak), position, position, (peaks, row, column) => {
    const logits = new Float32Array(64 * 64).fill(-8);
    for (const { index, logit } of peaks) logits[index] = logit;
    const scores = Array.from(logits, (logit, index) => {
      const distance = Math.hypot(Math.floor(index / 64) - row, (index % 64) - column);
      return computeSigmoid(logit) / (distance + 1.8);
    });

    const cell = findPeakCell(logits, 0, { row, column });

    expect(scores[cell.row * 64 + cell.column]).toBeCloseTo(Math.max(...scores), 12);
  });
  fc.assert(property, { seed: 1, numRuns: 50 });
});
