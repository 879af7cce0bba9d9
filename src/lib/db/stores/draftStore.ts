import { desc, eq } from 'drizzle-orm';
import type { ProgramContent } from '@/core/program/program';
import type { Database } from '../database';
import { createTimestamp } from '../rows';
import { drafts } from '../schema';

export type StoredDraft = typeof drafts.$inferSelect;

export function createDraftStore(database: Database) {
  return {
    listDrafts: () => database.read((orm) => orm.select().from(drafts).orderBy(desc(drafts.updatedAt))),

    findDraft: (programId: string) =>
      database.read(async (orm) => {
        const draft = await orm.select().from(drafts).where(eq(drafts.programId, programId)).get();
        return draft?.content ?? null;
      }),

    saveDraft: (programId: string, content: ProgramContent) =>
      database.write(async (orm) => {
        const row = { programId, content, updatedAt: createTimestamp() };
        await orm.insert(drafts).values(row).onConflictDoUpdate({ target: drafts.programId, set: row });
      }),

    deleteDraft: (programId: string) =>
      database.write(async (orm) => {
        await orm.delete(drafts).where(eq(drafts.programId, programId));
      }),
  };
}
