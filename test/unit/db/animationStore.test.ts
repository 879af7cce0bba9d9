import { selectStillPose } from '@/core/pose/stillPose';
import { buildAnimationDraft, buildClip, buildExerciseFields } from '../../support/builders';
import { findExercise, openTestStores } from '../../support/stores';

const EXERCISE_ID = 'personal';

let stores;
beforeEach(async () => {
  stores = await openTestStores();
  await stores.exercises.saveExercise(EXERCISE_ID, buildExerciseFields());
});

/** Keeps a clip for each duration, so that a clip's duration identifies it. */
async function keepClips(...durationsSec) {
  for (const durationSec of durationsSec) {
    await stores.animations.keepAnimation(
      EXERCISE_ID,
      buildAnimationDraft({ data: buildClip({ durationSec }) }),
    );
  }
}

async function restoreVersion(versionNumber) {
  const animations = await stores.animations.listVersions(EXERCISE_ID);
  await stores.animations.restoreVersion(animations.find(({ version }) => version === versionNumber));
}

async function listVersionNumbers() {
  return (await stores.animations.listVersions(EXERCISE_ID)).map(({ version }) => version);
}

test('a kept animation becomes the current one, with its origin and feedback', async () => {
  const draft = buildAnimationDraft({ origin: 'pasted', feedback: 'slower descent' });
  await keepClips(1);
  await stores.animations.keepAnimation(EXERCISE_ID, draft);
  const { animationId } = await findExercise(stores, EXERCISE_ID);
  expect(await stores.animations.findAnimation(animationId)).toMatchObject({ ...draft, version: 2 });
});

test('a kept animation gives its exercise a thumbnail pose', async () => {
  await keepClips(2);
  const { stillPose } = await findExercise(stores, EXERCISE_ID);
  expect(stillPose).toEqual(selectStillPose(buildClip({ durationSec: 2 })));
});

test('restoring makes an earlier clip the current one', async () => {
  await keepClips(1, 2);
  await restoreVersion(1);
  const clips = await stores.animations.getCurrentClipsByExerciseId([EXERCISE_ID]);
  expect(clips).toEqual(new Map([[EXERCISE_ID, buildClip({ durationSec: 1 })]]));
});

test('restoring neither adds nor deletes a version', async () => {
  await keepClips(1, 2);
  await restoreVersion(1);
  expect(await listVersionNumbers()).toEqual([2, 1]);
});

test('only the newest five versions are kept, and numbers are not reused', async () => {
  await keepClips(1, 2, 3, 4, 5, 6, 7);
  expect(await listVersionNumbers()).toEqual([7, 6, 5, 4, 3]);
});

test('a sixth version does not delete the one in use', async () => {
  await keepClips(1, 2, 3, 4, 5);
  await restoreVersion(1);
  await keepClips(6);
  expect(await listVersionNumbers()).toEqual([6, 5, 4, 3, 1]);
});
