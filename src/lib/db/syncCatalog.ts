import { getTableColumns, sql, type Column } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { splitIntoChunks } from '@/core/collections';
import type { CatalogExercise } from '@/core/exercise/exercise';
import type { Database, Orm } from './database';
import { createTimestamp, INSERT_BATCH_SIZE } from './rows';
import { animations, catalogState, exercises, SINGLETON_ID } from './schema';

export interface Catalog {
  version: string;
  loadExercises(): CatalogExercise[];
}

/** Returns the assignments with which an upsert copies `columns` from the row that it could not insert. */
function copyExcludedValues(columns: Record<string, Column>) {
  return Object.fromEntries(
    Object.keys(columns).map((key) => [key, sql`excluded.${sql.identifier(toSnakeCase(key))}`]),
  );
}

async function upsertExercises(orm: Orm, catalogExercises: CatalogExercise[]): Promise<void> {
  const now = createTimestamp();
  const { id, createdAt, ...updatedColumns } = getTableColumns(exercises);
  await orm
    .insert(exercises)
    .values(catalogExercises.map((exercise) => ({ ...exercise, createdAt: now, updatedAt: now })))
    .onConflictDoUpdate({ target: id, set: copyExcludedValues(updatedColumns) });

  const animationRows = catalogExercises.map((exercise): typeof animations.$inferInsert => ({
    id: exercise.animationId,
    exerciseId: exercise.id,
    version: 1,
    origin: 'builtin',
    createdAt: now,
    stillPose: exercise.stillPose,
    data: exercise.clip,
  }));
  await orm
    .insert(animations)
    .values(animationRows)
    .onConflictDoUpdate({
      target: [animations.exerciseId, animations.version],
      set: copyExcludedValues({ id: animations.id, stillPose: animations.stillPose, data: animations.data }),
    });
}

/** Upserts the built-in exercises by id, unless `catalog.version` is already stored. */
export async function syncCatalog(database: Database, catalog: Catalog): Promise<void> {
  const { version } = catalog;
  const stored = await database.read((orm) => orm.select().from(catalogState).get());
  if (stored?.version === version) return;

  await database.write(async (orm) => {
    for (const batch of splitIntoChunks(catalog.loadExercises(), INSERT_BATCH_SIZE)) {
      await upsertExercises(orm, batch);
    }
    await orm
      .insert(catalogState)
      .values({ id: SINGLETON_ID, version })
      .onConflictDoUpdate({ target: catalogState.id, set: { version } });
  });
}
