import { BUNDLED_CATALOG } from '@/data/bundledCatalog';
import { buildClip } from '../../support/builders';
import { BUILT_IN_EXERCISES } from '../../support/catalog';
import { buildCatalog, findExercise, openTestStores, PLANK, PUSH_UP } from '../../support/stores';
import { readUserData, writeUserData } from '../../support/userData';

let stores;
beforeEach(async () => {
  stores = await openTestStores({ catalog: buildCatalog('first') });
});

function restartWithCatalog(catalog) {
  return openTestStores({ connection: stores.connection, catalog });
}

test('a first launch stores the whole bundled catalog', async () => {
  const { exercises } = await openTestStores({ catalog: BUNDLED_CATALOG });
  expect(await exercises.listExercises()).toMatchObject(
    BUILT_IN_EXERCISES.map(({ clip, ...exercise }) => exercise),
  );
});

test('an unchanged catalog is not loaded again', async () => {
  const loadExercises = jest.fn();
  await restartWithCatalog({ version: 'first', loadExercises });
  expect(loadExercises).not.toHaveBeenCalled();
});

describe('a changed catalog', () => {
  test('updates an exercise by id', async () => {
    await restartWithCatalog(buildCatalog('second', [{ ...PLANK, defaultValue: 77 }]));
    expect((await findExercise(stores, PLANK.id)).defaultValue).toBe(77);
  });

  test.each([
    ['the same', PLANK.animationId],
    ['a new', 'new-animation'],
  ])('replaces a clip that has %s animation id', async (_, animationId) => {
    await restartWithCatalog(buildCatalog('second', [{ ...PLANK, animationId, clip: buildClip() }]));
    expect(await stores.animations.listVersions(PLANK.id)).toMatchObject([
      { id: animationId, data: buildClip() },
    ]);
  });

  test('keeps an exercise that it no longer lists, because programs may use it', async () => {
    await restartWithCatalog(buildCatalog('second', [PLANK]));
    expect(await findExercise(stores, PUSH_UP.id)).toBeDefined();
  });

  test('leaves user data unchanged', async () => {
    await writeUserData(stores);
    const dataBefore = await readUserData(stores);
    expect(await readUserData(await restartWithCatalog(BUNDLED_CATALOG))).toEqual(dataBefore);
  });
});
