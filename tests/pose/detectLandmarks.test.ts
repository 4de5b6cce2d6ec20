import { detectLandmarks } from '../../src/pose/detectLandmarks';
import { KEYPOINT_INDEXES } from '../../src/pose/moveNet';
import { createOutputs, setKeypointCell } from '../support/modelOutputs';

const IMAGE = { data: new Uint8Array(48 * 64 * 4), widthPx: 48, heightPx: 64 };

const detectFromOutputs = (outputs) => detectLandmarks(async () => Object.values(outputs), IMAGE);

it.each([-1000, NaN])(
  'returns finite, unconfident landmarks when every logit is %d',
  async (logit) => {
    const landmark = { x: 24, y: 32, confidence: 0 };

    expect(await detectFromOutputs(createOutputs(logit))).toEqual({
      ear: landmark,
      shoulder: landmark,
      hip: landmark,
      shoulderSeparationRatio: 0,
    });
  },
);

it('clamps a landmark to the image', async () => {
  const outputs = createOutputs();
  for (const { hip } of Object.values(KEYPOINT_INDEXES)) {
    setKeypointCell(outputs, hip, { row: 63, column: 32, confidence: 0.9, offsetY: 5 });
  }

  expect((await detectFromOutputs(outputs)).hip.y).toBe(IMAGE.heightPx);
});

it('names an output tensor that has the wrong size', async () => {
  const outputs = { ...createOutputs(), heatmap: new Float32Array(10) };

  await expect(detectFromOutputs(outputs)).rejects.toThrow(
    'Model output 1 has 10 values, expected 69632.',
  );
});
