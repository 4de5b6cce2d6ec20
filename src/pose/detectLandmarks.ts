import type { RgbaImage } from '../domain/posture/image';
import type { DetectedLandmarks, Landmark } from '../domain/posture/landmarks';
import { decodeKeypoint, findPersonCell } from './decodeKeypoint';
import { parseModelOutputs } from './moveNet';
import { averagePoses, collectPose, mirrorPose, type Pose } from './pose';
import { findPersonRegion, getFullRegion, type Region, toImagePixels } from './region';
import { sampleRegion } from './sampleRegion';
import { selectLandmarks } from './selectLandmarks';

/** The longer side of the image that `detectLandmarks` is designed for. */
export const DETECTION_SIDE_PX = 768;

const CROP_SCALES = [1, 1.2];

/** The returned function reads `tensors`, so it is valid only until the model's next run. */
function createKeypointDecoder(
  tensors: readonly Float32Array[],
  region: Region,
): (keypointIndex: number) => Landmark {
  const outputs = parseModelOutputs(tensors);
  const personCell = findPersonCell(outputs);
  return (keypointIndex) =>
    toImagePixels(decodeKeypoint(outputs, personCell, keypointIndex), region);
}

function clampToImage({ x, y, confidence }: Landmark, { widthPx, heightPx }: RgbaImage): Landmark {
  return {
    x: Math.min(Math.max(x, 0), widthPx),
    y: Math.min(Math.max(y, 0), heightPx),
    confidence,
  };
}

/**
 * Returns the landmarks in pixels of `image`. One run locates the person; the runs on the crop, at
 * each scale both plain and mirrored, are averaged. Runs never overlap.
 */
export async function detectLandmarks(
  runModel: (input: Float32Array) => Promise<readonly Float32Array[]>,
  image: RgbaImage,
): Promise<DetectedLandmarks> {
  const fullRegion = getFullRegion(image);
  const fullOutputs = await runModel(sampleRegion(image, fullRegion).plain);
  const personRegion =
    findPersonRegion(createKeypointDecoder(fullOutputs, fullRegion)) ?? fullRegion;

  const poses: Pose[] = [];
  for (const scale of CROP_SCALES) {
    const region = { ...personRegion, sidePx: personRegion.sidePx * scale };
    const input = sampleRegion(image, region);
    poses.push(collectPose(createKeypointDecoder(await runModel(input.plain), region)));
    const mirroredOutputs = await runModel(input.mirrored);
    const mirroredPose = collectPose(createKeypointDecoder(mirroredOutputs, region));
    poses.push(mirrorPose(mirroredPose, region.centerX));
  }

  const { ear, shoulder, hip, shoulderSeparationRatio } = selectLandmarks(averagePoses(poses));
  return {
    ear: clampToImage(ear, image),
    shoulder: clampToImage(shoulder, image),
    hip: clampToImage(hip, image),
    shoulderSeparationRatio,
  };
}
