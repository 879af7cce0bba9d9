import { eq, sql } from 'drizzle-orm';
import type { NewExercise } from '@/core/exercise/exercise';
import { LIMITS } from '@/core/limits';
import type { ProgramContent, ProgramFilter, ProgramOrigin } from '@/core/program/program';
import { foldText } from '@/core/text/foldText';
import { createUniqueName } from '@/core/text/uniqueName';
import type { Database, Orm } from '../database';
import { createTimestamp, type Page } from '../rows';
import { drafts, programs } from '../schema';
import { insertNewExercises } from './exerciseStore';
import { selectProgram, upsertProgram } from './programRows';
import { selectProgramSummaries } from './programSummaries';

interface NewProgram {
  origin: ProgramOrigin;
  content: ProgramContent;
  newExercises: NewExercise[];
}

export function createProgramStore(database: Database, createId: () => string) {
  async function insertProgram(orm: Orm, { origin, content, newExercises }: NewProgram): Promise<string> {
    const rows = await orm.select({ foldedName: programs.foldedName }).from(programs);
    const foldedNames = new Set(rows.map((row) => row.foldedName));
    const name = createUniqueName(content.name, foldedNames, LIMITS.programNameLength.max);
    const id = createId();
    await insertNewExercises(orm, newExercises, createId);
    await upsertProgram(orm, { id, origin, content: { ...content, name } }, createId);
    return id;
  }

  return {
    listSummaries: (filter: ProgramFilter, page: Page) =>
      database.read((orm) => selectProgramSummaries(orm, filter, page)),

    findProgram: (id: string) => database.read((orm) => selectProgram(orm, id)),

    /** Stores the editor's content under `id` and deletes its draft. */
    saveProgram: (id: string, content: ProgramContent) =>
      database.write(async (orm) => {
        await upsertProgram(orm, { id, origin: 'manual', content }, createId);
        await orm.delete(drafts).where(eq(drafts.programId, id));
      }),

    /** Stores a program and its new exercises, suffixing a name that clashes. Resolves with the new id. */
    createProgram: (newProgram: NewProgram) => database.write((orm) => insertProgram(orm, newProgram)),

    duplicateProgram: (id: string) =>
      database.write(async (orm) => {
        const program = await selectProgram(orm, id);
        if (!program) throw new Error(`no program has id ${id}`);
        return insertProgram(orm, { origin: program.origin, content: program, newExercises: [] });
      }),

    /** Also renames the program's draft, which would otherwise restore the old name when saved. */
    renameProgram: (id: string, name: string) =>
      database.write(async (orm) => {
        await orm
          .update(programs)
          .set({ name, foldedName: foldText(name), updatedAt: createTimestamp() })
          .where(eq(programs.id, id));
        await orm
          .update(drafts)
          .set({ content: sql`json_set(${drafts.content}, '$.name', ${name})` })
          .where(eq(drafts.programId, id));
      }),

    deleteProgram: (id: string) =>
      database.write(async (orm) => {
        await orm.delete(programs).where(eq(programs.id, id));
        await orm.delete(drafts).where(eq(drafts.programId, id));
      }),
  };
}
