import { expect } from '@playwright/test';
import { TEST_AI_KEY } from '../../../dev/testAiKey';
import { buildFileItem, buildProgramFile, getControl, getField, tapControl } from './app';

const LONG_PROGRAM_NAME = 'Monday, Wednesday and Friday full-body strength and mobility';
const LONG_EXERCISE_NAME = 'Rear-foot-elevated split squat with a pause at the very base';

const PROGRAM_FILE = buildProgramFile(LONG_PROGRAM_NAME, [
  {
    name: 'Strength block for the days when there is time to go slowly',
    rounds: 1,
    restBetweenRoundsSec: 600,
    items: [
      buildFileItem(LONG_EXERCISE_NAME, 'reps', 12, 600, {
        note: 'Keep the front heel down and pause for two breaths.',
      }),
      buildFileItem('Side plank', 'timed', 600, 10),
    ],
  },
  {
    rounds: 2,
    restBetweenRoundsSec: 0,
    items: [buildFileItem('Squat', 'reps', 20, 0, { stepPerRound: -2 })],
  },
]);

async function importLongProgram({ page, t }) {
  await tapControl(page, t('transfer.import'));
  await page.getByTestId('import.text').fill(JSON.stringify(PROGRAM_FILE));
  await page.getByTestId('import.submit').tap();
  await expect(getControl(page, t('programs.start'))).toBeVisible();
}

function getTopDialog(page) {
  return page.getByRole('dialog').last();
}

async function visitEmptyStates({ page, t, inspect }) {
  await inspect(getControl(page, t('programs.create')));
  await tapControl(page, t('ai.generateWithAi'));
  await inspect(getControl(page, t('ai.openSettings')));
  await tapControl(page, t('common.cancel'));
  await tapControl(page, t('history.title'));
  await inspect(page.getByText(t('history.emptyTitle')));
  await tapControl(page, t('common.back'));
  await tapControl(page, t('transfer.import'));
  await page.getByTestId('import.text').fill('{"format":');
  await page.getByTestId('import.submit').tap();
  await inspect(page.getByTestId('import.error'));
  await page.goto('/programs/unknown');
  await inspect(page.getByText(t('faults.notFound.title')));
}

async function visitEditor({ page, t, inspect }) {
  await tapControl(page, t('programs.create'));
  await tapControl(page, t('common.save'));
  await inspect(page.getByTestId('editor.error').first());
  await tapControl(page, t('editor.startFromTemplate'));
  await inspect(getControl(page, t('common.close')));
  await tapControl(page, t('common.close'));
  await tapControl(page, t('editor.addExercises'));
  await page.getByRole('checkbox').nth(0).tap();
  await page.getByRole('checkbox').nth(2).tap();
  await inspect(getControl(page, t('picker.add', { count: 2 })));
  await tapControl(page, t('picker.add', { count: 2 }));
  await page.getByTestId('editor.item').last().getByRole('button').first().tap();
  await inspect(getField(page, t('timing.restAfter')));
  await tapControl(page, t('editor.timingForAll'));
  await inspect(page.getByText(t('timing.presets.tabata')));
  await tapControl(page, t('editor.nameCircuit'));
  await inspect(getField(page, t('editor.circuitName')));
  await tapControl(page, t('common.back'));
  await inspect(getControl(page, t('common.keepEditing')));
  await page.goto('/');
  await inspect(page.getByText(t('programs.resumeDraft')));
}

async function visitProgram({ page, t, inspect }) {
  await importLongProgram({ page, t });
  await inspect(page.getByText(t('transfer.imported')));
  await page.getByText(t('history.noneForProgram')).scrollIntoViewIfNeeded();
  await inspect(page.getByText(t('history.noneForProgram')));
  await tapControl(page, t('common.edit'));
  await inspect(getControl(page, t('editor.undo')));
  await page.goto('/');
  await inspect(page.getByTestId('programs.card'));
  await tapControl(page, t('common.optionsFor', { name: LONG_PROGRAM_NAME }));
  await inspect(getControl(page, t('programs.rename')));
  await tapControl(page, t('programs.rename'));
  await inspect(getField(page, t('common.name')));
}

async function visitWorkout({ page, t, inspect }) {
  await importLongProgram({ page, t });
  await tapControl(page, t('programs.start'));
  await inspect(getControl(page, t('player.done')));
  await tapControl(page, t('player.done'));
  await inspect(page.getByTestId('player.rest'));
  await tapControl(page, t('player.pause'));
  await inspect(getControl(page, t('player.resume')));
  // The player ignores a tap that follows another too closely, so the number of taps varies.
  const skipButton = page.getByRole('button', { name: t('player.skip') });
  await expect(async () => {
    if (await skipButton.isVisible()) await skipButton.tap();
    expect(await page.getByTestId('summary.completed').isVisible()).toBe(true);
  }).toPass();
  await inspect(page.getByTestId('summary.completed'));
  await tapControl(page, t('summary.finish'));
  await tapControl(page, t('common.back'));
  await tapControl(page, t('history.title'));
  await inspect(page.getByTestId('history.row'));
}

async function visitGenerator({ page, t, inspect }) {
  await tapControl(page, t('settings.title'), 'tab');
  await inspect(getField(page, t('settings.defaultRest')));
  await tapControl(page, 'Anthropic', 'radio');
  await page.getByLabel(t('settings.apiKey')).fill(TEST_AI_KEY);
  await tapControl(page, t('settings.testKey'));
  await inspect(page.getByRole('status'));
  await tapControl(page, t('programs.title'), 'tab');
  await tapControl(page, t('ai.generateWithAi'));
  await inspect(getField(page, t('generator.goal')));
  await tapControl(page, t('generator.restrictions.noJumps'), 'checkbox');
  await tapControl(page, t('generator.generate'));
  await page.getByTestId('generator.changes').scrollIntoViewIfNeeded();
  await inspect(page.getByTestId('generator.changes'));
  await tapControl(page, t('ai.refine'));
  await tapControl(page, t('generator.suggestions.moreCore'));
  await tapControl(page, t('ai.useOutsideChat'));
  await tapControl(page, t('ai.copyPrompt'));
  await inspect(page.getByText(t('ai.promptCopied')));
}

async function visitLibrary({ page, t, inspect }) {
  await tapControl(page, t('library.title'), 'tab');
  await inspect(page.getByTestId('library.row').first());
  await page.getByTestId('library.row').first().tap();
  await inspect(page.getByTestId('exercise.figure'));
  await tapControl(page, t('common.back'));
  await tapControl(page, t('library.sources.user'), 'radio');
  await inspect(page.getByText(t('library.noneOwned.title')));
  await tapControl(page, t('library.create'));
  await getField(page, t('common.name')).fill(LONG_EXERCISE_NAME);
  await inspect(getTopDialog(page));
  await tapControl(page, t('common.save'));
  await tapControl(page, t('common.delete'));
  await inspect(getControl(page, t('common.cancel')));
  await tapControl(page, t('common.cancel'));
  await tapControl(page, t('studio.title'));
  await inspect(page.getByTestId('studio.figure'));
  const keys = [{ t: 0, rot: [0, 0, 200] }];
  const clip = {
    skeleton: 'humanoid-v1',
    fps: 30,
    durationSec: 2,
    loop: true,
    tracks: [{ joint: 'l_shoulder', keys }],
  };
  await getField(page, t('ai.resultText')).fill(JSON.stringify(clip));
  await tapControl(page, t('ai.useText'));
  await inspect(getControl(page, t('studio.keep')));
}

/**
 * Each tour starts on an empty Programs screen and walks through the states of one area. It calls
 * `inspect` in each state, with a locator that becomes visible once that state is drawn.
 */
export const SCREEN_TOURS = {
  'empty states': visitEmptyStates,
  editor: visitEditor,
  program: visitProgram,
  workout: visitWorkout,
  generator: visitGenerator,
  library: visitLibrary,
};
