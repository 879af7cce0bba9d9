import { writeFileSync } from 'node:fs';
import { version } from '../../package.json';
import { openTestStores } from './stores';
import { readUserData, writeUserData } from './userData';

const PATH_STEM = `test/fixtures/databases/${version}`;
// A released fixture is never overwritten.
const WRITE_OPTIONS = { flag: 'wx' };

/** Writes this version's database file, and beside it the data that later versions must read from it. */
async function writeDatabaseFixture() {
  const stores = await openTestStores();
  await writeUserData(stores);
  writeFileSync(`${PATH_STEM}.json`, `${JSON.stringify(await readUserData(stores))}\n`, WRITE_OPTIONS);
  writeFileSync(`${PATH_STEM}.db`, stores.connection.exportFile(), WRITE_OPTIONS);
}

void writeDatabaseFixture();
