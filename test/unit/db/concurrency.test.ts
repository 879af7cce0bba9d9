import { listProgramSummaries, openTestStores, PUSH_UP } from '../../support/stores';
import { buildNamedProgram } from './support';

const CONTENT = buildNamedProgram('Core');

let stores;
beforeEach(async () => {
  stores = await openTestStores();
  await stores.programs.saveProgram('core', CONTENT);
});

const listNames = async () => (await listProgramSummaries(stores)).map(({ name }) => name);

test('concurrent duplicates get distinct names', async () => {
  await Promise.all([stores.programs.duplicateProgram('core'), stores.programs.duplicateProgram('core')]);
  expect(await listNames()).toEqual(['Core', 'Core (2)', 'Core (3)']);
});

test('a failed write rolls back neither the write before it nor the one after it', async () => {
  await Promise.allSettled([
    stores.programs.saveProgram('before', buildNamedProgram('Before')),
    stores.programs.saveProgram('failed', buildNamedProgram('Failed', ['unknown'])),
    stores.programs.saveProgram('after', buildNamedProgram('After')),
  ]);
  expect(await listNames()).toEqual(['After', 'Before', 'Core']);
});

test('a read sees exactly the writes that were requested before it', async () => {
  const newContent = buildNamedProgram('Push', [PUSH_UP.id, PUSH_UP.id]);
  const [programBefore, , programAfter] = await Promise.all([
    stores.programs.findProgram('core'),
    stores.programs.saveProgram('core', newContent),
    stores.programs.findProgram('core'),
  ]);
  expect([programBefore, programAfter]).toMatchObject([CONTENT, newContent]);
});

test('a pending autosave leaves no draft after Save', async () => {
  await Promise.all([stores.drafts.saveDraft('core', CONTENT), stores.programs.saveProgram('core', CONTENT)]);
  expect(await stores.drafts.findDraft('core')).toBeNull();
});
