import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import * as v from 'valibot';

const ManifestSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.array(
    v.object({
      file: v.string(),
      view: v.picklist(['side', 'oblique', 'front', 'none']),
      isRepeatabilitySample: v.optional(v.boolean(), false),
    }),
  ),
);

export type ManifestEntry = v.InferOutput<typeof ManifestSchema>[number];

export function readManifest(directory: string): ManifestEntry[] {
  const manifestPath = path.join(directory, 'manifest.json');
  if (!existsSync(manifestPath)) {
    throw new Error(`${manifestPath} does not exist. docs/posture-grading.md gives its format.`);
  }
  const result = v.safeParse(ManifestSchema, readFileSync(manifestPath, 'utf8'));
  if (!result.success)
    throw new Error(`${manifestPath} is invalid:\n${v.summarize(result.issues)}`);
  return result.output;
}
