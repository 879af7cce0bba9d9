import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import {
  advanceTime,
  fillField,
  getControl,
  getField,
  launchApp,
  listOpenModals,
  openTab,
  pressSystemBack,
  tapControl,
} from './support/app';
import {
  countRows,
  finishWorkout,
  launchWithDraft,
  launchWithProgram,
  READY_MS,
  startWorkout,
} from './support/programs';

test('Back on Programs leaves the app', async () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp');
  await launchApp();
  await pressSystemBack();
  expect(exitApp).toHaveBeenCalledTimes(1);
});

test('Back on another tab returns to Programs', async () => {
  await launchApp();
  await openTab('Library');
  await openTab('Settings');
  await pressSystemBack();
  expect(screen.getByRole('heading', { name: 'Programs' })).toBeOnTheScreen();
});

test('Back in the delete dialog deletes nothing', async () => {
  await launchWithProgram();
  await tapControl('Options for Core A');
  await tapControl('Delete');
  await pressSystemBack();
  expect(getControl('Start')).toBeOnTheScreen();
  expect(await countRows('programs')).toBe(1);
});

describe('Back in the player', () => {
  beforeEach(() => startWorkout());

  test('asks before it exits, with the timer paused', async () => {
    await pressSystemBack();
    await advanceTime(READY_MS);
    expect(screen.getByText('Exit workout?')).toBeOnTheScreen();
    expect(screen.getByTestId('player.timer')).toHaveTextContent('0:05');
  });

  test('a second time closes the dialog and resumes', async () => {
    await pressSystemBack();
    await pressSystemBack();
    await advanceTime(2_500);
    expect(listOpenModals()).toHaveLength(0);
    expect(screen.getByTestId('player.timer')).toHaveTextContent('0:02');
  });

  test('returns to the program once confirmed', async () => {
    await pressSystemBack();
    await tapControl('Exit');
    expect(getControl('Start')).toBeOnTheScreen();
  });

  test('leaves the summary without asking', async () => {
    await finishWorkout();
    await pressSystemBack();
    expect(getControl('Start')).toBeOnTheScreen();
  });
});

describe('Back in the editor', () => {
  test('leaves an unchanged program without asking', async () => {
    await launchWithProgram();
    await tapControl('Edit');
    await pressSystemBack();
    expect(getControl('Start')).toBeOnTheScreen();
  });

  test('asks before it discards changes to a saved program', async () => {
    await launchWithProgram();
    await tapControl('Edit');
    await fillField('Name', 'Core B');
    await pressSystemBack();
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('a second time keeps a new program in the form', async () => {
    await launchWithDraft();
    await pressSystemBack();
    await pressSystemBack();
    expect(getField('Name')).toHaveDisplayValue('Core A');
  });

  test('discards a new program once confirmed', async () => {
    await launchWithDraft();
    await pressSystemBack();
    await tapControl('Discard');
    expect(screen.getByText('No programs yet')).toBeOnTheScreen();
    expect(await countRows('drafts')).toBe(0);
  });

  test('closes only the picker when it is open', async () => {
    await launchWithDraft();
    await tapControl('Add exercises');
    await pressSystemBack();
    expect(getField('Name')).toHaveDisplayValue('Core A');
  });
});
