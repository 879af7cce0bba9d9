import { formatClock } from '../../src/core/text/formatClock';
import routines from '../fixtures/routines.json';
import { importProgram, launchApp } from './support/app';
import { expect, test } from './support/fixtures';
import { playWorkout } from './support/player';
import { getPlayTime } from './support/programs';

test.use({ reducedMotion: 'reduce' });

function describeWork({ exercise, mode, value }) {
  return mode === 'timed' ? `${exercise} ${formatClock(value)}` : `${exercise} ${value} reps`;
}

for (const { name, file, playTime, publishedWork } of routines) {
  test(`${name} plays its published order and amounts`, async ({ page }) => {
    await launchApp(page);
    await importProgram(page, file);
    await expect(getPlayTime(page)).toHaveText(playTime);

    const steps = await playWorkout(page);

    const workSteps = steps.filter((step) => !/^(Rest|Switch sides) /.test(step));
    expect(workSteps).toEqual(publishedWork.map(describeWork));
  });
}
