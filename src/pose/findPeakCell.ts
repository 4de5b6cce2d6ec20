import { clamp } from '../domain/math';
import { GRID_SIZE } from './moveNet';

export interface Cell {
  readonly row: number;
  readonly column: number;
}

/** MoveNet's own decoder adds this to the distance, in cells, before it divides. */
const DISTANCE_BIAS = 1.8;

export function computeSigmoid(logit: number): number {
  return 1 / (1 + Math.exp(-logit));
}

function clampToGrid(position: number): number {
  return clamp(Math.round(position), 0, GRID_SIZE - 1);
}

/**
 * Returns the cell of `channel` with the highest confidence divided by its distance from `origin`,
 * which selects one person among several. `origin` may be fractional or outside the grid.
 */
export function findPeakCell(logits: Float32Array, channel: number, origin: Cell): Cell {
  const channelCount = logits.length / (GRID_SIZE * GRID_SIZE);
  const computeScore = (row: number, column: number): number => {
    const logit = logits[(row * GRID_SIZE + column) * channelCount + channel] ?? 0;
    const distance = Math.hypot(row - origin.row, column - origin.column);
    return computeSigmoid(logit) / (distance + DISTANCE_BIAS);
  };

  // The cell at the origin usually scores well, so starting there excludes most of the grid.
  let peak = { row: clampToGrid(origin.row), column: clampToGrid(origin.column) };
  let peakScore = computeScore(peak.row, peak.column);
  for (let row = 0; row < GRID_SIZE; row++) {
    // No cell of this row is nearer than the row itself, which bounds the logit that can win.
    const minConfidence = peakScore * (Math.abs(row - origin.row) + DISTANCE_BIAS);
    if (minConfidence >= 1) continue;
    const minLogit = Math.log(minConfidence / (1 - minConfidence));
    let index = row * GRID_SIZE * channelCount + channel;
    for (let column = 0; column < GRID_SIZE; column++, index += channelCount) {
      if ((logits[index] ?? 0) <= minLogit) continue;
      const score = computeScore(row, column);
      if (score > peakScore) {
        peak = { row, column };
        peakScore = score;
      }
    }
  }
  return peak;
}
