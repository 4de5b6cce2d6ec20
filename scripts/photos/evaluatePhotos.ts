import path from 'node:path';

import { createVariants } from './createVariants';
import { gradePhoto } from './gradePhoto';
import { listMetrics, type Measurement, type Metric } from './listMetrics';
import { type ManifestEntry, readManifest } from './manifest';
import { getDirectoryArgument } from './photoDirectory';
import { reportError } from './reportError';

async function measurePhoto(directory: string, entry: ManifestEntry): Promise<Measurement> {
  const filePath = path.join(directory, entry.file);
  const { status } = await gradePhoto(filePath);
  const variants = entry.view === 'side' ? await createVariants(filePath) : [];
  const variantScores: number[] = [];
  for (const variant of variants) variantScores.push((await gradePhoto(variant)).score);
  console.error(entry.file, status, ...variantScores);
  return { ...entry, isGraded: status === 'graded', variantScores };
}

function formatMetric({ name, value, target }: Metric): string {
  if (!target) return `${name}: ${value}`;
  return `${name}: ${value}; target ${target.description} ${target.isMet ? 'met' : 'MISSED'}`;
}

async function evaluatePhotos(): Promise<void> {
  const directory = getDirectoryArgument('evaluate:photos');
  const measurements: Measurement[] = [];
  for (const entry of readManifest(directory)) {
    try {
      measurements.push(await measurePhoto(directory, entry));
    } catch (error) {
      reportError(error, entry.file);
    }
  }

  const metrics = listMetrics(measurements);
  console.log(metrics.map(formatMetric).join('\n'));
  if (metrics.some(({ target }) => target?.isMet === false)) process.exitCode = 1;
}

evaluatePhotos().catch(reportError);
