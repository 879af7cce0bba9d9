import { desc, eq, getTableColumns } from 'drizzle-orm';
import type { HistoryEntry, SessionLog } from '@/core/workout/sessionLog';
import type { Database } from '../database';
import type { Page } from '../rows';
import { programs, sessionLogs } from '../schema';

export function createSessionLogStore(database: Database) {
  return {
    /** Lists logs newest first, of one program if `programId` is given. */
    listHistory: ({ limit, offset }: Page, programId?: string) =>
      database.read<HistoryEntry[]>((orm) =>
        orm
          .select({ ...getTableColumns(sessionLogs), programName: programs.name })
          .from(sessionLogs)
          .leftJoin(programs, eq(programs.id, sessionLogs.programId))
          .where(programId ? eq(sessionLogs.programId, programId) : undefined)
          .orderBy(desc(sessionLogs.startedAt))
          .limit(limit)
          .offset(offset),
      ),

    saveLog: (log: SessionLog) =>
      database.write(async (orm) => {
        await orm.insert(sessionLogs).values(log).onConflictDoUpdate({ target: sessionLogs.id, set: log });
      }),
  };
}
