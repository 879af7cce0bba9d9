import { desc, eq, inArray } from 'drizzle-orm';
import type { Animation, AnimationDraft } from '@/core/pose/clip';
import { selectStillPose } from '@/core/pose/stillPose';
import type { Database, Orm } from '../database';
import { createTimestamp } from '../rows';
import { animations, exercises } from '../schema';

const MAX_VERSION_COUNT = 5;

async function setCurrentAnimation(orm: Orm, { id, exerciseId }: Pick<Animation, 'id' | 'exerciseId'>) {
  await orm
    .update(exercises)
    .set({ animationId: id, updatedAt: createTimestamp() })
    .where(eq(exercises.id, exerciseId));
}

/** Inserts `animation` and makes it the current one of its exercise. */
export async function insertAnimation(orm: Orm, animation: Omit<Animation, 'createdAt'>) {
  const stillPose = selectStillPose(animation.data);
  await orm.insert(animations).values({ ...animation, stillPose, createdAt: createTimestamp() });
  await setCurrentAnimation(orm, animation);
}

export function createAnimationStore(database: Database, createId: () => string) {
  return {
    findAnimation: (id: string) =>
      database.read<Animation | null>(
        async (orm) => (await orm.select().from(animations).where(eq(animations.id, id)).get()) ?? null,
      ),

    /** Lists the versions of an exercise, newest first. */
    listVersions: (exerciseId: string) =>
      database.read<Animation[]>((orm) =>
        orm
          .select()
          .from(animations)
          .where(eq(animations.exerciseId, exerciseId))
          .orderBy(desc(animations.version)),
      ),

    getCurrentClipsByExerciseId: (exerciseIds: string[]) =>
      database.read(async (orm) => {
        const rows = await orm
          .select({ exerciseId: exercises.id, clip: animations.data })
          .from(exercises)
          .innerJoin(animations, eq(animations.id, exercises.animationId))
          .where(inArray(exercises.id, exerciseIds));
        return new Map(rows.map(({ exerciseId, clip }) => [exerciseId, clip]));
      }),

    /** Stores `draft` as the next version. At the limit, deletes the oldest version that is not in use. */
    keepAnimation: (exerciseId: string, draft: AnimationDraft) =>
      database.write(async (orm) => {
        const exercise = await orm.select().from(exercises).where(eq(exercises.id, exerciseId)).get();
        if (exercise?.source !== 'user') throw new Error(`no personal exercise has id ${exerciseId}`);

        const versions = await orm
          .select({ id: animations.id, version: animations.version })
          .from(animations)
          .where(eq(animations.exerciseId, exerciseId))
          .orderBy(animations.version);
        const oldestUnused = versions.find(({ id }) => id !== exercise.animationId);
        if (oldestUnused && versions.length >= MAX_VERSION_COUNT) {
          await orm.delete(animations).where(eq(animations.id, oldestUnused.id));
        }
        const version = (versions.at(-1)?.version ?? 0) + 1;
        await insertAnimation(orm, { ...draft, id: createId(), exerciseId, version });
      }),

    restoreVersion: (animation: Animation) => database.write((orm) => setCurrentAnimation(orm, animation)),
  };
}
