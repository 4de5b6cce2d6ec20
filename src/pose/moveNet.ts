export const INPUT_SIDE_PX = 256;
export const INPUT_CHANNEL_COUNT = 3;
export const INPUT_SHAPE = [1, INPUT_SIDE_PX, INPUT_SIDE_PX, INPUT_CHANNEL_COUNT];

/** Every output tensor is a square grid with this many cells a side. */
export const GRID_SIZE = 64;
export const KEYPOINT_COUNT = 17;

/** Indexes in COCO keypoint order. */
export const KEYPOINT_INDEXES = {
  left: { ear: 3, shoulder: 5, hip: 11 },
  right: { ear: 4, shoulder: 6, hip: 12 },
};

/** Each tensor is laid out as [row, column, channel]. Vectors are (y, x) pairs in cells. */
export interface ModelOutputs {
  /** One logit: the cell is the center of a person. */
  readonly center: Float32Array;
  /** One logit per keypoint: the cell contains it. */
  readonly heatmap: Float32Array;
  /** Per keypoint, a coarse vector from a center cell to it. */
  readonly regression: Float32Array;
  /** Per keypoint, a precise vector from a nearby cell to it. */
  readonly offset: Float32Array;
}

export function parseModelOutputs(tensors: readonly Float32Array[]): ModelOutputs {
  const getTensor = (index: number, channelCount: number): Float32Array => {
    const tensor = tensors[index];
    const expectedLength = GRID_SIZE * GRID_SIZE * channelCount;
    if (tensor?.length === expectedLength) return tensor;
    throw new Error(
      `Model output ${index} has ${tensor?.length ?? 0} values, expected ${expectedLength}.`,
    );
  };
  return {
    center: getTensor(0, 1),
    heatmap: getTensor(1, KEYPOINT_COUNT),
    regression: getTensor(2, KEYPOINT_COUNT * 2),
    offset: getTensor(3, KEYPOINT_COUNT * 2),
  };
}
