import { eq, getTableColumns } from 'drizzle-orm';
import { estimateDurationSec } from '@/core/program/duration';
import type { Circuit, Program, ProgramContent, ProgramOrigin } from '@/core/program/program';
import { foldText } from '@/core/text/foldText';
import type { Orm } from '../database';
import { createTimestamp, insertRows } from '../rows';
import { circuitItems, circuits, programs } from '../schema';

interface ProgramWrite {
  id: string;
  /** Ignored when the program already exists. */
  origin: ProgramOrigin;
  content: ProgramContent;
}

async function selectCircuits(orm: Orm, programId: string): Promise<Circuit[]> {
  const { name, rounds, restBetweenRoundsSec, restAfterCircuitSec } = circuits;
  const circuitRows = await orm
    .select({ id: circuits.id, circuit: { name, rounds, restBetweenRoundsSec, restAfterCircuitSec } })
    .from(circuits)
    .where(eq(circuits.programId, programId))
    .orderBy(circuits.position);

  const { id, circuitId, position, ...itemColumns } = getTableColumns(circuitItems);
  const itemRows = await orm
    .select({ circuitId, item: itemColumns })
    .from(circuitItems)
    .innerJoin(circuits, eq(circuits.id, circuitId))
    .where(eq(circuits.programId, programId))
    .orderBy(position);

  const circuitsById = new Map<string, Circuit>(
    circuitRows.map((row) => [row.id, { ...row.circuit, items: [] }]),
  );
  for (const row of itemRows) circuitsById.get(row.circuitId)?.items.push(row.item);
  return [...circuitsById.values()];
}

export async function selectProgram(orm: Orm, id: string): Promise<Program | null> {
  const { foldedName, estimatedSec, ...programColumns } = getTableColumns(programs);
  const program = await orm.select(programColumns).from(programs).where(eq(programs.id, id)).get();
  return program ? { ...program, circuits: await selectCircuits(orm, id) } : null;
}

/** Inserts or updates the program row and replaces its circuits and items. */
export async function upsertProgram(orm: Orm, { id, origin, content }: ProgramWrite, createId: () => string) {
  const now = createTimestamp();
  const columns = {
    name: content.name,
    foldedName: foldText(content.name),
    notes: content.notes,
    estimatedSec: estimateDurationSec(content.circuits),
    updatedAt: now,
  };
  await orm
    .insert(programs)
    .values({ ...columns, id, origin, createdAt: now })
    .onConflictDoUpdate({ target: programs.id, set: columns });

  const circuitRows = content.circuits.map((circuit, position) => ({
    ...circuit,
    id: createId(),
    programId: id,
    position,
  }));
  const itemRows = circuitRows.flatMap((circuit) =>
    circuit.items.map((item, position) => ({ ...item, id: createId(), circuitId: circuit.id, position })),
  );
  await orm.delete(circuits).where(eq(circuits.programId, id));
  await insertRows(orm, circuits, circuitRows);
  await insertRows(orm, circuitItems, itemRows);
}
