import fc from 'fast-check';
import { createProgramArbitrary } from '../../support/arbitraries';
import { buildCircuit, buildItem, buildProgram, SPECIAL_CHARACTER_TEXT } from '../../support/builders';
import {
  countRows,
  dumpTables,
  listProgramSummaries,
  openTestStores,
  PLANK,
  PUSH_UP,
} from '../../support/stores';
import { buildNamedProgram } from './support';

const CONTENT = buildNamedProgram('Core', [PLANK.id, PUSH_UP.id]);

jest.useFakeTimers();

let stores;
beforeEach(async () => {
  stores = await openTestStores();
  await stores.programs.saveProgram('core', CONTENT);
});

describe('saving', () => {
  test('any valid program loads back equal', async () => {
    await fc.assert(
      fc.asyncProperty(createProgramArbitrary([PLANK.id, PUSH_UP.id]), async (content) => {
        await stores.programs.saveProgram('core', content);
        const { name, notes, circuits } = await stores.programs.findProgram('core');
        expect({ name, notes, circuits }).toEqual(content);
      }),
    );
  });

  test('a program of 1,000 items loads back in order', async () => {
    const items = Array.from({ length: 1000 }, (_, index) =>
      buildItem({ exerciseId: PLANK.id, note: `${index}` }),
    );
    await stores.programs.saveProgram('core', buildProgram({ circuits: [buildCircuit({ items })] }));
    expect((await stores.programs.findProgram('core')).circuits[0].items).toEqual(items);
  });

  test('twice at once under one id makes one program', async () => {
    await Promise.all([
      stores.programs.saveProgram('new', CONTENT),
      stores.programs.saveProgram('new', CONTENT),
    ]);
    expect(await countRows(stores.connection)).toMatchObject({ programs: 2, circuits: 2, circuit_items: 4 });
  });

  test('an edit keeps the origin and the creation time', async () => {
    const [createdAt, updatedAt] = ['2027-01-01T00:00:00.000Z', '2027-02-01T00:00:00.000Z'];
    jest.setSystemTime(new Date(createdAt));
    const id = await stores.programs.createProgram({ origin: 'ai', content: CONTENT, newExercises: [] });
    jest.setSystemTime(new Date(updatedAt));
    await stores.programs.saveProgram(id, CONTENT);
    expect(await stores.programs.findProgram(id)).toMatchObject({ origin: 'ai', createdAt, updatedAt });
  });

  test('an unknown exercise id rejects and changes nothing', async () => {
    const tablesBefore = await dumpTables(stores.connection);
    const content = buildNamedProgram('Legs', ['unknown']);
    await expect(stores.programs.saveProgram('core', content)).rejects.toHaveProperty(
      'cause.message',
      'FOREIGN KEY constraint failed',
    );
    expect(await dumpTables(stores.connection)).toEqual(tablesBefore);
  });
});

describe('a duplicate', () => {
  test('has the same content under a suffixed name', async () => {
    const copyId = await stores.programs.duplicateProgram('core');
    expect(await stores.programs.findProgram(copyId)).toMatchObject({ ...CONTENT, name: 'Core (2)' });
  });

  test('is edited without changing its original', async () => {
    await stores.programs.saveProgram(
      await stores.programs.duplicateProgram('core'),
      buildNamedProgram('Legs'),
    );
    expect(await stores.programs.findProgram('core')).toMatchObject(CONTENT);
  });
});

test('a renamed program is found by its new name', async () => {
  await stores.programs.renameProgram('core', SPECIAL_CHARACTER_TEXT);
  expect(await listProgramSummaries(stores, { searchText: 'mom' })).toMatchObject([
    { name: SPECIAL_CHARACTER_TEXT },
  ]);
});

describe('a deleted program', () => {
  test('is not found', async () => {
    await stores.programs.deleteProgram('core');
    expect(await stores.programs.findProgram('core')).toBeNull();
  });

  test('cascades to its own circuits and items only', async () => {
    await stores.programs.saveProgram('other', buildNamedProgram('Other'));
    await stores.programs.deleteProgram('core');
    expect(await countRows(stores.connection)).toMatchObject({ circuits: 1, circuit_items: 1, exercises: 2 });
  });
});
