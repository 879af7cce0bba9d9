import { readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

export interface NativeBundle {
  platform: Platform;
  /** Hermes bytecode if `isBytecode`, otherwise JavaScript. */
  code: Buffer;
  isBytecode: boolean;
  /** The bundled modules and assets, relative to the project root. */
  modulePaths: string[];
}

const metadataSchema = z.object({
  fileMetadata: z.record(z.enum(PLATFORMS), z.object({ bundle: z.string() })),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

export function readJsonFile(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** Reads one platform's bundle from the output of `expo export --source-maps`. */
export function readNativeBundle(exportDirectory: string, platform: Platform): NativeBundle {
  const { fileMetadata } = metadataSchema.parse(readJsonFile(path.join(exportDirectory, 'metadata.json')));
  const bundlePath = path.join(exportDirectory, fileMetadata[platform].bundle);
  const { sources } = sourceMapSchema.parse(readJsonFile(`${bundlePath}.map`));
  return {
    platform,
    code: readFileSync(bundlePath),
    isBytecode: bundlePath.endsWith('.hbc'),
    modulePaths: sources.map((source) => source.replace(/^\//, '')),
  };
}
