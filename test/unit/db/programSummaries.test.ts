import { PROGRAM_SORT_ORDERS } from '@/core/program/program';
import {
  buildCircuit,
  buildItem,
  buildProgram,
  buildSessionLog,
  SPECIAL_CHARACTER_TEXT,
} from '../../support/builders';
import { listProgramSummaries, openTestStores, PLANK, PUSH_UP } from '../../support/stores';
import { buildNamedProgram, savePrograms } from './support';

jest.useFakeTimers();

let stores;
beforeEach(async () => {
  stores = await openTestStores();
});

async function listNames(filter, page) {
  return (await listProgramSummaries(stores, filter, page)).map(({ name }) => name);
}

function saveLog(programId, startedAt, status = 'finished') {
  return stores.sessionLogs.saveLog(buildSessionLog({ id: startedAt, programId, startedAt, status }));
}

test('a new database has no programs', async () => {
  expect(await listNames()).toEqual([]);
});

test("each summary holds its own program's counts and muscle groups", async () => {
  const circuits = [PLANK, PUSH_UP, PLANK].map(({ id }) =>
    buildCircuit({ items: [buildItem({ exerciseId: id })] }),
  );
  await savePrograms(stores, [buildProgram({ name: 'A', circuits }), buildNamedProgram('B')]);
  expect(await listProgramSummaries(stores)).toMatchObject([
    { id: 'A', origin: 'manual', circuitCount: 3, estimatedSec: 90, muscleGroups: ['push', 'core'] },
    { id: 'B', origin: 'manual', circuitCount: 1, estimatedSec: 30, muscleGroups: ['core'] },
  ]);
});

test('lastDoneAt is the start of the latest finished workout', async () => {
  await savePrograms(stores, [buildNamedProgram('A'), buildNamedProgram('B')]);
  await saveLog('A', '2027-01-02T08:00:00.000Z');
  await saveLog('A', '2027-01-01T08:00:00.000Z');
  await saveLog('A', '2027-01-03T08:00:00.000Z', 'abandoned');
  expect(await listProgramSummaries(stores)).toMatchObject([
    { lastDoneAt: '2027-01-02T08:00:00.000Z' },
    { lastDoneAt: null },
  ]);
});

test.each([
  ['FLEXION', ['Flexión diaria']],
  [' diaria ', ['Flexión diaria']],
  ['%', [SPECIAL_CHARACTER_TEXT]],
  ['_', [SPECIAL_CHARACTER_TEXT]],
  ['mom’s', [SPECIAL_CHARACTER_TEXT]],
  [SPECIAL_CHARACTER_TEXT, [SPECIAL_CHARACTER_TEXT]],
  ['legs', []],
])('searching for %j finds %j', async (searchText, expected) => {
  await savePrograms(stores, [
    buildNamedProgram('Flexión diaria'),
    buildNamedProgram(SPECIAL_CHARACTER_TEXT),
  ]);
  expect(await listNames({ searchText })).toEqual(expected);
});

test.each([
  ['updated', ['back', 'Ángel', 'Core']],
  ['name', ['Ángel', 'back', 'Core']],
  ['duration', ['Core', 'back', 'Ángel']],
  ['lastDone', ['Core', 'Ángel', 'back']],
])('sorts by %s', async (sortOrder, expected) => {
  await savePrograms(stores, [
    buildNamedProgram('Core'),
    buildNamedProgram('Ángel', Array(3).fill(PLANK.id)),
    buildNamedProgram('back', Array(2).fill(PLANK.id)),
  ]);
  await saveLog('Ángel', '2027-01-01T08:00:00.000Z');
  await saveLog('Core', '2027-01-02T08:00:00.000Z');
  expect(await listNames({ sortOrder })).toEqual(expected);
});

test.each(PROGRAM_SORT_ORDERS)(
  'pages by %s hold each program once, even with equal timestamps',
  async (sortOrder) => {
    const names = [...'ABCDEFG'];
    await Promise.all(names.map((name) => stores.programs.saveProgram(name, buildNamedProgram(name))));
    const pages = await Promise.all(
      [0, 3, 6].map((offset) => listNames({ sortOrder }, { limit: 3, offset })),
    );
    expect(pages.flat().sort()).toEqual(names);
  },
);
