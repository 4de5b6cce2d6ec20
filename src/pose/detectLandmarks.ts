import { clamp } from '../domain/math';
import type { RgbaImage } from '../domain/posture/image';
import type { DetectedLandmarks, Landmark } from '../domain/posture/landmarks';
import { decodeKeypoint, findPersonCell } from './decodeKeypoint';
import { KEYPOINT_INDEXES, parseModelOutputs } from './moveNet';
import { averagePoses, createPose, mirrorPose, type Pose } from './pose';
import { computeTorsoRegion, getFullRegion, type Region, toImagePixels } from './region';
import { sampleRegion } from './sampleRegion';
import { selectLandmarks } from './selectLandmarks';

type RunModel = (input: Float32Array) => Promise<readonly Float32Array[]>;

/** The longer side of the image that `detectLandmarks` is designed for. */
export const DETECTION_SIDE_PX = 768;

/** Each crop is placed on the previous result, so the first is wide enough to correct an error. */
const CROP_SIDES_IN_TORSO_LENGTHS = [4, 3.1, 2.4];

function decodePose(tensors: readonly Float32Array[], region: Region): Pose {
  const outputs = parseModelOutputs(tensors);
  const personCell = findPersonCell(outputs);
  return createPose((side, name) =>
    toImagePixels(decodeKeypoint(outputs, personCell, KEYPOINT_INDEXES[side][name]), region),
  );
}

/** Averages a plain and a mirrored run, so that the direction the person faces has no effect. */
async function detectPose(runModel: RunModel, image: RgbaImage, region: Region): Promise<Pose> {
  const { plain, mirrored } = sampleRegion(image, region);
  // A run overwrites the previous run's outputs, so each is decoded before the next starts.
  const plainPose = decodePose(await runModel(plain), region);
  const mirroredPose = decodePose(await runModel(mirrored), region);
  return averagePoses([plainPose, mirrorPose(mirroredPose, region.centerX)]);
}

function clampToImage({ x, y, confidence }: Landmark, { widthPx, heightPx }: RgbaImage): Landmark {
  return {
    x: clamp(x, 0, widthPx),
    y: clamp(y, 0, heightPx),
    confidence,
  };
}

/** Returns finite landmarks inside `image`, in its pixels. Calls to `runModel` never overlap. */
export async function detectLandmarks(
  runModel: RunModel,
  image: RgbaImage,
): Promise<DetectedLandmarks> {
  let pose = await detectPose(runModel, image, getFullRegion(image));
  const cropPoses: Pose[] = [];
  for (const sideInTorsoLengths of CROP_SIDES_IN_TORSO_LENGTHS) {
    pose = await detectPose(runModel, image, computeTorsoRegion(pose, sideInTorsoLengths));
    cropPoses.push(pose);
  }

  const { ear, shoulder, hip, shoulderSeparationRatio } = selectLandmarks(averagePoses(cropPoses));
  return {
    ear: clampToImage(ear, image),
    shoulder: clampToImage(shoulder, image),
    hip: clampToImage(hip, image),
    shoulderSeparationRatio,
  };
}
