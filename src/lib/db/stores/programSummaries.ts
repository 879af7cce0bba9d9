import { and, asc, desc, eq, max, sql } from 'drizzle-orm';
import { MUSCLE_GROUPS } from '@/core/exercise/exercise';
import type { ProgramFilter, ProgramSummary } from '@/core/program/program';
import { foldText } from '@/core/text/foldText';
import type { Orm } from '../database';
import type { Page } from '../rows';
import { circuitItems, circuits, exercises, programs, sessionLogs } from '../schema';

export async function selectProgramSummaries(
  orm: Orm,
  { searchText, sortOrder }: ProgramFilter,
  { limit, offset }: Page,
): Promise<ProgramSummary[]> {
  const lastDoneAt = orm
    .select({ startedAt: max(sessionLogs.startedAt) })
    .from(sessionLogs)
    .where(and(eq(sessionLogs.programId, programs.id), eq(sessionLogs.status, 'finished')));
  const muscleGroupCsv = orm
    .select({ csv: sql`group_concat(distinct ${exercises.muscleGroup})` })
    .from(circuits)
    .innerJoin(circuitItems, eq(circuitItems.circuitId, circuits.id))
    .innerJoin(exercises, eq(exercises.id, circuitItems.exerciseId))
    .where(eq(circuits.programId, programs.id));
  const sortKeys = {
    updated: [],
    name: [asc(programs.foldedName)],
    duration: [asc(programs.estimatedSec)],
    lastDone: [desc(lastDoneAt)],
  };

  const rows = await orm
    .select({
      id: programs.id,
      name: programs.name,
      origin: programs.origin,
      estimatedSec: programs.estimatedSec,
      circuitCount: orm.$count(circuits, eq(circuits.programId, programs.id)),
      lastDoneAt: sql<string | null>`${lastDoneAt}`,
      muscleGroups: sql<string>`${muscleGroupCsv}`,
    })
    .from(programs)
    // Unlike LIKE, instr has no wildcard characters.
    .where(sql`instr(${programs.foldedName}, ${foldText(searchText)}) > 0`)
    .orderBy(...sortKeys[sortOrder], desc(programs.updatedAt))
    .limit(limit)
    .offset(offset);

  return rows.map((row) => ({
    ...row,
    muscleGroups: MUSCLE_GROUPS.filter((group) => row.muscleGroups.split(',').includes(group)),
  }));
}
