import type { CatalogExercise } from '@/core/exercise/exercise';
import type { Database } from './database';
import { createTimestamp } from './rows';
import { animations, catalogState, exercises, SINGLETON_ID } from './schema';

export interface Catalog {
  version: string;
  loadExercises(): CatalogExercise[];
}

/** Upserts the built-in exercises by id, unless `catalog.version` is already stored. */
export async function syncCatalog(database: Database, catalog: Catalog): Promise<void> {
  const { version } = catalog;
  const stored = await database.read((orm) => orm.select().from(catalogState).get());
  if (stored?.version === version) return;

  await database.write(async (orm) => {
    const now = createTimestamp();
    for (const { clip, stillPose, ...exercise } of catalog.loadExercises()) {
      await orm
        .insert(exercises)
        .values({ ...exercise, createdAt: now, updatedAt: now })
        .onConflictDoUpdate({ target: exercises.id, set: { ...exercise, updatedAt: now } });
      const animation = { id: exercise.animationId, stillPose, data: clip };
      await orm
        .insert(animations)
        .values({ ...animation, exerciseId: exercise.id, version: 1, origin: 'builtin', createdAt: now })
        .onConflictDoUpdate({ target: [animations.exerciseId, animations.version], set: animation });
    }
    await orm
      .insert(catalogState)
      .values({ id: SINGLETON_ID, version })
      .onConflictDoUpdate({ target: catalogState.id, set: { version } });
  });
}
