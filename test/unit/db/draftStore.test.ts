import { buildCircuit, buildProgram, SPECIAL_CHARACTER_TEXT } from '../../support/builders';
import { openTestStores } from '../../support/stores';
import { buildNamedProgram } from './support';

const SAVED_CONTENT = buildNamedProgram('Core');
const INVALID_CONTENT = buildProgram({ name: '', circuits: [buildCircuit({ rounds: 0, items: [] })] });

jest.useFakeTimers();

let stores;
beforeEach(async () => {
  stores = await openTestStores();
  await stores.programs.saveProgram('core', SAVED_CONTENT);
  await stores.drafts.saveDraft('core', INVALID_CONTENT);
  await stores.drafts.saveDraft('other', INVALID_CONTENT);
});

const listDraftIds = async () => (await stores.drafts.listDrafts()).map((draft) => draft.programId);

test('an invalid draft survives a restart', async () => {
  const restarted = await openTestStores({ connection: stores.connection });
  expect(await restarted.drafts.findDraft('core')).toEqual(INVALID_CONTENT);
});

test('a draft leaves its saved program unchanged', async () => {
  expect(await stores.programs.findProgram('core')).toMatchObject(SAVED_CONTENT);
});

test('lists one draft for each program, most recently changed first', async () => {
  jest.advanceTimersByTime(1000);
  await stores.drafts.saveDraft('other', SAVED_CONTENT);
  expect(await listDraftIds()).toEqual(['other', 'core']);
});

test.each([
  ['discarding', () => stores.drafts.deleteDraft('core')],
  ['saving the program', () => stores.programs.saveProgram('core', SAVED_CONTENT)],
  ['deleting the program', () => stores.programs.deleteProgram('core')],
])("%s deletes only that program's draft", async (_, runOperation) => {
  await runOperation();
  expect(await listDraftIds()).toEqual(['other']);
});

test.each([SPECIAL_CHARACTER_TEXT, '{"a": 1}', '100'])(
  'renaming a program to %s renames its draft',
  async (name) => {
    await stores.programs.renameProgram('core', name);
    expect(await stores.drafts.findDraft('core')).toEqual({ ...INVALID_CONTENT, name });
  },
);
