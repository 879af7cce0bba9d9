import { and, desc, eq, getTableColumns, max } from 'drizzle-orm';
import { getElementAt } from '@/core/collections';
import {
  createPersonalExercise,
  type Exercise,
  type ExerciseFields,
  type NewExercise,
} from '@/core/exercise/exercise';
import { listItems } from '@/core/program/program';
import type { Database, Orm } from '../database';
import { aggregateRows, createTimestamp, insertRows } from '../rows';
import { animations, circuitItems, circuits, drafts, exercises, programs } from '../schema';
import { insertAnimation } from './animationStore';

const RECENT_PROGRAM_COUNT = 5;
const RECENT_EXERCISE_COUNT = 6;

/** Inserts the personal exercises that an import or an AI reply introduces. */
export async function insertNewExercises(orm: Orm, newExercises: NewExercise[], createId: () => string) {
  const now = createTimestamp();
  const rows = newExercises.map(({ id, fields }) => ({
    ...createPersonalExercise(id, fields),
    createdAt: now,
    updatedAt: now,
  }));
  await insertRows(orm, exercises, rows);
  for (const { id, clip } of newExercises) {
    if (!clip) continue;
    await insertAnimation(orm, {
      id: createId(),
      exerciseId: id,
      version: 1,
      data: clip,
      origin: 'pasted',
      feedback: null,
    });
  }
}

async function selectExercises(orm: Orm): Promise<Exercise[]> {
  const columns = { ...getTableColumns(exercises), stillPose: animations.stillPose };
  const result = await orm
    .select({ rows: aggregateRows<Exercise>(columns) })
    .from(exercises)
    .leftJoin(animations, eq(animations.id, exercises.animationId));
  return getElementAt(result, 0).rows;
}

function matchPersonalExercise(id: string) {
  return and(eq(exercises.id, id), eq(exercises.source, 'user'));
}

async function selectReferencingProgramNames(orm: Orm, exerciseId: string): Promise<string[]> {
  const savedPrograms = await orm
    .selectDistinct({ id: programs.id, name: programs.name })
    .from(circuitItems)
    .innerJoin(circuits, eq(circuits.id, circuitItems.circuitId))
    .innerJoin(programs, eq(programs.id, circuits.programId))
    .where(eq(circuitItems.exerciseId, exerciseId))
    .orderBy(programs.foldedName);
  const namesById = new Map(savedPrograms.map(({ id, name }) => [id, name]));
  for (const { programId, content } of await orm.select().from(drafts)) {
    const usesExercise = listItems(content.circuits).some((item) => item.exerciseId === exerciseId);
    if (usesExercise && !namesById.has(programId)) namesById.set(programId, content.name);
  }
  return [...namesById.values()];
}

export function createExerciseStore(database: Database) {
  return {
    listExercises: () => database.read(selectExercises),

    /** Lists the exercises of the most recently saved programs. */
    listRecentExerciseIds: () =>
      database.read(async (orm) => {
        const recentPrograms = orm
          .select({ id: programs.id, updatedAt: programs.updatedAt })
          .from(programs)
          .orderBy(desc(programs.updatedAt))
          .limit(RECENT_PROGRAM_COUNT)
          .as('recent_programs');
        const rows = await orm
          .select({ id: circuitItems.exerciseId })
          .from(recentPrograms)
          .innerJoin(circuits, eq(circuits.programId, recentPrograms.id))
          .innerJoin(circuitItems, eq(circuitItems.circuitId, circuits.id))
          .groupBy(circuitItems.exerciseId)
          .orderBy(desc(max(recentPrograms.updatedAt)), circuits.position, circuitItems.position)
          .limit(RECENT_EXERCISE_COUNT);
        return rows.map((row) => row.id);
      }),

    /** Lists the names of the saved programs and drafts that use the exercise. */
    listReferencingProgramNames: (exerciseId: string) =>
      database.read((orm) => selectReferencingProgramNames(orm, exerciseId)),

    /** Creates or updates a personal exercise. Built-in rows are never changed. */
    saveExercise: (id: string, fields: ExerciseFields) =>
      database.write(async (orm) => {
        const exercise = createPersonalExercise(id, fields);
        const now = createTimestamp();
        await orm
          .insert(exercises)
          .values({ ...exercise, createdAt: now, updatedAt: now })
          .onConflictDoUpdate({
            target: exercises.id,
            set: { ...fields, cues: exercise.cues, updatedAt: now },
            setWhere: matchPersonalExercise(id),
          });
      }),

    /** Rejects if a saved program or a draft uses the exercise. */
    deleteExercise: (id: string) =>
      database.write(async (orm) => {
        const programNames = await selectReferencingProgramNames(orm, id);
        if (programNames.length > 0) throw new Error(`a program or draft references exercise ${id}`);
        await orm.delete(exercises).where(matchPersonalExercise(id));
      }),
  };
}
