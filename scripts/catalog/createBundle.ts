import { createHash } from 'node:crypto';
import { selectStillPose } from '@/core/pose/stillPose';
import type { PackedExercise } from '@/data/bundledCatalog';
import { packClip } from '@/data/packedClip';
import { listSlugs, readCatalogFile, type CatalogFile } from './catalogFile';

interface Bundle {
  /** A JSON array of `PackedExercise` with one element a line, so that diffs show which ones changed. */
  json: string;
  /** The SHA-256 hash of `json`. */
  version: string;
}

function toPackedExercise(file: CatalogFile, filesBySlug: ReadonlyMap<string, CatalogFile>): PackedExercise {
  function resolveSlug(slug: string): string {
    const relative = filesBySlug.get(slug);
    if (!relative) throw new Error(`traits of "${file.name.en}" refer to the unknown slug "${slug}"`);
    return relative.id;
  }

  const { easier, harder, ...traits } = file.traits;
  return {
    id: file.id,
    source: 'builtin',
    name: file.name,
    aliases: file.aliases,
    muscleGroup: file.muscleGroup,
    defaultMode: file.defaultMode,
    defaultValue: file.defaultValue,
    description: file.description,
    cues: file.cues,
    traits: { ...traits, easierIds: easier.map(resolveSlug), harderIds: harder.map(resolveSlug) },
    animationId: file.animationId,
    stillPose: selectStillPose(file.clip, file.stillTimeSec),
    clip: packClip(file.clip),
  };
}

/** Bundles the catalog files of `sourceDirectory`. Throws if a file is invalid. */
export function createBundle(sourceDirectory: string): Bundle {
  const filesBySlug = new Map(
    listSlugs(sourceDirectory).map((slug) => [slug, readCatalogFile(sourceDirectory, slug)]),
  );
  const lines = [...filesBySlug.values()].map((file) => JSON.stringify(toPackedExercise(file, filesBySlug)));
  const json = `[\n${lines.join(',\n')}\n]\n`;
  return { json, version: createHash('sha256').update(json).digest('hex') };
}
