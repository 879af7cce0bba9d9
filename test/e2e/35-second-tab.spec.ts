import { tapControl } from './support/app';
import { expect, test } from './support/fixtures';
import { getProgramCards, launchWithProgram, PLANK_AND_PUSH_UP, PROGRAM_NAME } from './support/programs';

test.use({ reducedMotion: 'reduce' });

test('a second tab says that the app is open, and recovers on Retry once the first closes', async ({
  page,
  context,
}) => {
  await launchWithProgram(page, [PLANK_AND_PUSH_UP]);
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(secondPage.getByText('Roundwork is already open')).toBeVisible();

  await page.close();
  await tapControl(secondPage, 'Retry');

  await expect(getProgramCards(secondPage)).toContainText(PROGRAM_NAME);
});
