import { GRID_SIZE, KEYPOINT_COUNT } from '../../src/pose/moveNet';

const CELL_COUNT = GRID_SIZE * GRID_SIZE;

/** Returns the outputs for an image without a person, in the model's order. */
export function createOutputs(backgroundLogit = -20) {
  return {
    center: new Float32Array(CELL_COUNT).fill(backgroundLogit),
    heatmap: new Float32Array(CELL_COUNT * KEYPOINT_COUNT).fill(backgroundLogit),
    regression: new Float32Array(CELL_COUNT * KEYPOINT_COUNT * 2),
    offset: new Float32Array(CELL_COUNT * KEYPOINT_COUNT * 2),
  };
}

export function setKeypointCell(
  outputs,
  keypointIndex,
  { row, column, confidence, offsetX = 0, offsetY = 0 },
) {
  const index = (row * GRID_SIZE + column) * KEYPOINT_COUNT + keypointIndex;
  outputs.heatmap[index] = Math.log(confidence / (1 - confidence));
  outputs.offset.set([offsetY, offsetX], index * 2);
}
