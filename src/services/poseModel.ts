export interface PoseModel {
  /**
   * Runs MoveNet Thunder on a 1×256×256×3 tensor and returns its center, heatmap, regression and
   * offset tensors. The next run reuses the output buffers, and runs must not overlap.
   */
  run: (input: Float32Array) => Promise<readonly Float32Array[]>;
}
