import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { BUNDLED_CATALOG } from '@/data/bundledCatalog';
import packageJson from '../../../package.json';
import { openSqlJsConnection } from '../../stand-ins/sqlJsConnection';
import { openTestStores } from '../../support/stores';
import { readUserData } from '../../support/userData';

const FIXTURE_DIRECTORY = path.dirname(require.resolve('../../fixtures/databases/1.0.0.json'));

const versions = readdirSync(FIXTURE_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.db'))
  .map((fileName) => path.basename(fileName, '.db'));

test('the current version has a fixture, which `npm run db:fixture` writes', () => {
  expect(versions).toContain(packageJson.version);
});

describe.each(versions)('the database written by version %s', (version) => {
  const readFixture = (extension) => readFileSync(path.join(FIXTURE_DIRECTORY, `${version}.${extension}`));
  const expectedData = JSON.parse(readFixture('json'));

  let stores;
  beforeEach(async () => {
    const connection = await openSqlJsConnection(readFixture('db'));
    stores = await openTestStores({ connection, catalog: BUNDLED_CATALOG });
  });

  test('opens with all its user data', async () => {
    expect(await readUserData(stores)).toMatchObject(expectedData);
  });

  test('accepts new writes', async () => {
    const [{ id, circuits }] = expectedData.programs;
    const copyId = await stores.programs.duplicateProgram(id);
    expect(await stores.programs.findProgram(copyId)).toMatchObject({ circuits });
  });
});
