// Reads a serialized Recording from stdin and prints the median times of detectLandmarks on it.
import { buffer } from 'node:stream/consumers';
import { deserialize } from 'node:v8';

import type { RgbaImage } from '../../src/domain/posture/image';
import { detectLandmarks } from '../../src/pose/detectLandmarks';
import { computeMedian } from '../computeMedian';
import { reportError } from './reportError';

export interface Recording {
  readonly image: RgbaImage;
  /** The model's output tensors for each run, in order. */
  readonly runOutputs: readonly (readonly Float32Array[])[];
}

const REPETITION_COUNT = 11;

/** Returns the duration of each synchronous task before, between and after the model's runs. */
async function timeTasks({ image, runOutputs }: Recording): Promise<number[]> {
  const durationsMs: number[] = [];
  let startMs = performance.now();
  await detectLandmarks(() => {
    const outputs = runOutputs[durationsMs.length] ?? [];
    durationsMs.push(performance.now() - startMs);
    startMs = performance.now();
    return Promise.resolve(outputs);
  }, image);
  return [...durationsMs, performance.now() - startMs];
}

function formatMedian(valuesMs: readonly number[]): string {
  return `${computeMedian(valuesMs).toFixed(0)} ms`;
}

async function timeRecording(): Promise<void> {
  const recording = deserialize(await buffer(process.stdin)) as Recording;
  const totalsMs: number[] = [];
  const maximaMs: number[] = [];
  for (let repetition = 0; repetition < REPETITION_COUNT; repetition++) {
    const durationsMs = await timeTasks(recording);
    totalsMs.push(durationsMs.reduce((sum, durationMs) => sum + durationMs, 0));
    maximaMs.push(Math.max(...durationsMs));
  }
  console.log(`Pre- and post-processing per photo: ${formatMedian(totalsMs)}`);
  console.log(`Longest synchronous task: ${formatMedian(maximaMs)}`);
}

timeRecording().catch(reportError);
