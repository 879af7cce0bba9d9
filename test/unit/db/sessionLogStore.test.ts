import { buildSessionLog } from '../../support/builders';
import { FIRST_PAGE, openTestStores } from '../../support/stores';
import { buildNamedProgram } from './support';

const LOG = buildSessionLog();

let stores;
beforeEach(async () => {
  stores = await openTestStores();
  await stores.programs.saveProgram(LOG.programId, buildNamedProgram('Core'));
});

test('each save of a workout updates its one log', async () => {
  await stores.sessionLogs.saveLog({ ...LOG, status: 'abandoned', completedCount: 0, skippedCount: 0 });
  await stores.sessionLogs.saveLog(LOG);
  expect(await stores.sessionLogs.listHistory(FIRST_PAGE)).toEqual([{ ...LOG, programName: 'Core' }]);
});

test('the log of a deleted program stays, without a program name', async () => {
  await stores.sessionLogs.saveLog(LOG);
  await stores.programs.deleteProgram(LOG.programId);
  expect(await stores.sessionLogs.listHistory(FIRST_PAGE)).toEqual([{ ...LOG, programName: null }]);
});

test.each([
  ['lists the newest log first', FIRST_PAGE, undefined, ['newest', 'middle', 'oldest']],
  ['lists one page', { limit: 1, offset: 1 }, undefined, ['middle']],
  ['lists the logs of one program', FIRST_PAGE, LOG.programId, ['newest', 'oldest']],
])('%s', async (_, page, programId, expectedIds) => {
  await stores.sessionLogs.saveLog({ ...LOG, id: 'middle', programId: 'other' });
  await stores.sessionLogs.saveLog({ ...LOG, id: 'newest', startedAt: '2027-01-04T08:01:00.000Z' });
  await stores.sessionLogs.saveLog({ ...LOG, id: 'oldest', startedAt: '2027-01-04T07:59:00.000Z' });
  const history = await stores.sessionLogs.listHistory(page, programId);
  expect(history.map(({ id }) => id)).toEqual(expectedIds);
});
