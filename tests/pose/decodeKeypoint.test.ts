import { decodeKeypoint, findPersonCell } from '../../src/pose/decodeKeypoint';
import { createOutputs, setKeypointCell } from '../support/modelOutputs';

const KEYPOINT_INDEX = 5;
const PERSON_CELL = { row: 32, column: 32 };

const createExpected = (column, row, confidence) => ({
  x: expect.closeTo(column / 64, 5),
  y: expect.closeTo(row / 64, 5),
  confidence: expect.closeTo(confidence, 5),
});

it("adds the peak cell's offset to its position", () => {
  const outputs = createOutputs();
  setKeypointCell(outputs, KEYPOINT_INDEX, {
    row: 10,
    column: 20,
    confidence: 0.8,
    offsetX: 0.25,
    offsetY: 0.5,
  });

  expect(decodeKeypoint(outputs, PERSON_CELL, KEYPOINT_INDEX)).toEqual(
    createExpected(20.25, 10.5, 0.8),
  );
});

it('averages neighboring cells by their squared confidence', () => {
  const outputs = createOutputs();
  setKeypointCell(outputs, KEYPOINT_INDEX, { row: 10, column: 20, confidence: 0.8 });
  setKeypointCell(outputs, KEYPOINT_INDEX, { row: 10, column: 21, confidence: 0.4 });

  expect(decodeKeypoint(outputs, PERSON_CELL, KEYPOINT_INDEX)).toEqual(
    createExpected(20.2, 10, 0.8),
  );
});

it('does not wrap around the edge of the grid', () => {
  const outputs = createOutputs();
  setKeypointCell(outputs, KEYPOINT_INDEX, { row: 10, column: 0, confidence: 0.8 });
  setKeypointCell(outputs, KEYPOINT_INDEX, { row: 9, column: 63, confidence: 0.4 });

  expect(decodeKeypoint(outputs, PERSON_CELL, KEYPOINT_INDEX)).toEqual(createExpected(0, 10, 0.8));
});

it("prefers the peak that the person's regression vector points to over a stronger one", () => {
  const outputs = createOutputs();
  outputs.regression.set([10, 50], KEYPOINT_INDEX * 2);
  setKeypointCell(outputs, KEYPOINT_INDEX, { row: 10, column: 50, confidence: 0.5 });
  setKeypointCell(outputs, KEYPOINT_INDEX, { row: 10, column: 10, confidence: 0.9 });

  expect(decodeKeypoint(outputs, { row: 0, column: 0 }, KEYPOINT_INDEX)).toEqual(
    createExpected(50, 10, 0.5),
  );
});

it('selects the person who is nearer to the middle', () => {
  const outputs = createOutputs();
  outputs.center[30 * 64 + 5] = 2;
  outputs.center[30 * 64 + 36] = 2;

  expect(findPersonCell(outputs)).toEqual({ row: 30, column: 36 });
});
