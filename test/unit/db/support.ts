import { buildCircuit, buildItem, buildProgram } from '../../support/builders';
import { PLANK } from '../../support/stores';

/** Builds a program of one circuit with an item for each of `exerciseIds`. */
export function buildNamedProgram(name, exerciseIds = [PLANK.id]) {
  const items = exerciseIds.map((exerciseId) => buildItem({ exerciseId }));
  return buildProgram({ name, circuits: [buildCircuit({ items })] });
}

/** Saves each program with its name as its id, one fake-timer second after the previous one. */
export async function savePrograms({ programs }, contents) {
  for (const content of contents) {
    jest.advanceTimersByTime(1000);
    await programs.saveProgram(content.name, content);
  }
}
