import { once } from 'node:events';
import path from 'node:path';
import { Worker } from 'node:worker_threads';

import { Mutex } from 'async-mutex';

import type { PoseModel } from '../../src/services/poseModel';

let modelPromise: Promise<PoseModel> | undefined;

async function startWorker(): Promise<PoseModel> {
  const worker = new Worker(path.join(__dirname, 'poseModelWorker.ts'), {
    execArgv: ['--require', require.resolve('tsx/cjs')],
  });
  await once(worker, 'message');
  // From here on, only a pending run keeps the process alive.
  worker.unref();

  const mutex = new Mutex();
  return {
    run: (input) =>
      mutex.runExclusive(async () => {
        worker.postMessage(input);
        const [result] = (await once(worker, 'message')) as [Float32Array[] | Error];
        if (!Array.isArray(result)) throw result;
        return result;
      }),
  };
}

/**
 * Runs the model in one shared worker thread, because LiteRT.js is an ES module that needs web
 * worker globals, and Jest's sandbox offers neither. A run takes real time under fake timers.
 */
export function loadNodePoseModel(): Promise<PoseModel> {
  return (modelPromise ??= startWorker());
}
