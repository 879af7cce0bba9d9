import { readModelClip } from '../fixtures/clips/modelClips';
import { getControl, getField, tapControl } from './support/app';
import { copyPrompt, launchWithKey, pasteResult } from './support/generator';
import { createExercise, expectFigureToMove, getVisibleText, launchLibrary } from './support/library';
import { expect, parsePromptRequest, test } from './support/provider';

test.use({ reducedMotion: 'reduce' });

const DESCRIPTION = 'On all fours, lift one bent leg out to the side.';
const CLIP = JSON.parse(readModelClip('fire-hydrant'));

async function openStudio(page) {
  await createExercise(page, { Name: 'Fire hydrant', Description: DESCRIPTION });
  await tapControl(page, 'Animation studio');
}

function getVersions(page) {
  return page.getByTestId('studio.version');
}

async function keepDraft(page) {
  await tapControl(page, 'Keep');
  await expect(getControl(page, 'Keep')).toBeHidden();
}

test.describe('with no key', () => {
  test.beforeEach(async ({ page }) => {
    await launchLibrary(page);
    await openStudio(page);
  });

  test('invalid pasted text shows an error, and a valid clip then plays and can be kept', async ({
    page,
  }) => {
    const prompt = await copyPrompt(page);
    expect(prompt).toContain('humanoid-v1');
    expect(parsePromptRequest(prompt).description).toBe(DESCRIPTION);

    await pasteResult(page, 'Sorry, I cannot draw.');
    await expect(page.getByTestId('studio.error')).toContainText('No program or animation was found');

    await pasteResult(page, `\`\`\`json\n${JSON.stringify(CLIP)}\n\`\`\``);
    await expectFigureToMove(page.getByTestId('studio.figure'));
    await keepDraft(page);
    await expect(getVersions(page)).toHaveText([/Version 1 · in use/]);
  });

  test('Generate with AI offers the outside chat, which copies the prompt', async ({ page }) => {
    await tapControl(page, 'Generate with AI');
    await tapControl(page, 'Use another AI chat');

    await expect(page.getByText('Prompt copied')).toBeVisible();
  });

  test('a description edited in the studio goes into the prompt', async ({ page }) => {
    await tapControl(page, 'Edit exercise');
    await getField(page, 'Description').fill('Lift the knee to hip height.');
    await tapControl(page, 'Save');
    await expect(page.getByRole('dialog')).toBeHidden();

    expect(parsePromptRequest(await copyPrompt(page)).description).toBe('Lift the knee to hip height.');
  });

  test('Discard returns to the kept version', async ({ page }) => {
    await pasteResult(page, CLIP);
    await keepDraft(page);
    await pasteResult(page, { ...CLIP, durationSec: 5 });
    await expect(getVersions(page)).toHaveText([/^Draft.*Playing$/, /^Version 1/]);

    await tapControl(page, 'Discard');

    await expect(getVersions(page)).toHaveText([/^Version 1.*3 sPlaying$/]);
  });

  test('leaving with a draft asks first and keeps nothing', async ({ page }) => {
    await pasteResult(page, CLIP);
    await expect(getControl(page, 'Keep')).toBeVisible();

    await tapControl(page, 'Back');
    await tapControl(page.getByRole('dialog'), 'Discard');

    await expect(page.getByTestId('exercise.figure').getByText('No animation')).toBeVisible();
  });

  test('a sixth Keep leaves the five latest versions', async ({ page }) => {
    for (let keepCount = 0; keepCount < 6; keepCount++) {
      await pasteResult(page, CLIP);
      await keepDraft(page);
    }

    await expect(getVersions(page)).toHaveText([
      /^Version 6 · in use/,
      /^Version 5/,
      /^Version 4/,
      /^Version 3/,
      /^Version 2/,
    ]);
  });

  test('a clip beyond 10 s and 180° is clamped, and the user is told', async ({ page }) => {
    const keys = [
      { t: 0, rot: [0, 0, 0] },
      { t: 6, rot: [0, 0, 250] },
      { t: 12, rot: [0, 0, 0] },
    ];

    await pasteResult(page, { ...CLIP, durationSec: 12, tracks: [{ joint: 'l_shoulder', keys }] });

    await expect(page.getByRole('status')).toContainText(['longer than 10 s', 'past ±180°']);
    await expect(getVersions(page)).toContainText(['Pasted · 10 s']);
  });
});

test.describe('with a key', () => {
  test.beforeEach(async ({ page }) => {
    await launchWithKey(page);
    await tapControl(page, 'Library', 'tab');
    await openStudio(page);
  });

  test('after Refine, both versions are listed and a restored version 1 plays again', async ({
    page,
    provider,
  }) => {
    await tapControl(page, 'Generate with AI');
    await provider.sendReply(CLIP);
    await keepDraft(page);

    await getField(page, 'Feedback').fill('slower descent');
    await tapControl(page, 'Refine');
    const request = await provider.sendReply({ ...CLIP, durationSec: 5 });
    await keepDraft(page);
    await expect(getVersions(page)).toHaveText([/^Version 2.*slower descentPlaying$/, /^Version 1/]);
    await tapControl(page, 'Restore');

    await expect(getVersions(page)).toHaveText([/^Version 2.*Restore$/, /^Version 1 · in use.*Playing$/]);
    await expectFigureToMove(page.getByTestId('studio.figure'));
    expect(parsePromptRequest(request.body.input)).toMatchObject({
      feedback: 'slower descent',
      currentClip: { tracks: CLIP.tracks },
    });
  });

  test('three clips with an unknown joint end in an error that names it', async ({ page, provider }) => {
    const invalidClip = { ...CLIP, tracks: [{ joint: 'tail', keys: [{ t: 0, rot: [0, 0, 0] }] }] };

    await tapControl(page, 'Generate with AI');
    for (let attempt = 1; attempt <= 3; attempt++) await provider.sendReply(invalidClip);

    await expect(page.getByTestId('studio.error')).toContainText('Could not read the result');
    await expect(page.getByTestId('studio.error')).toContainText('no joint called “tail”');
  });

  test('offline, the AI buttons are disabled and pasting still works', async ({ page, context }) => {
    await context.setOffline(true);

    await pasteResult(page, CLIP);

    await expect(getControl(page, 'Keep')).toBeEnabled();
    await expect(getControl(page, 'Generate with AI')).toBeDisabled();
    await expect(getControl(page, 'Refine')).toBeDisabled();
    await expect(getVisibleText(page, 'Needs internet')).toBeVisible();
  });
});
