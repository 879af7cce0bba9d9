import { screen } from '@testing-library/react-native';
import { device } from '../stand-ins/native/device';
import { setFailingStatements } from '../stand-ins/native/expoSqlite';
import {
  advanceTime,
  doubleTapControl,
  getControl,
  getField,
  launchApp,
  startApp,
  tapControl,
} from './support/app';
import { countRows, launchWithDraft, listSessionLogs } from './support/programs';

test('a program is built, saved, and played to the summary after a restart', async () => {
  await launchWithDraft(['Plank', 'Push-up']);
  await tapControl('Save');
  await startApp();
  await tapControl(/^Core A,/);
  await tapControl('Start');
  await tapControl('Tap to start now');
  expect(screen.getByTestId('player.name')).toHaveTextContent('Plank');
  await advanceTime(30_000);
  await tapControl('Skip rest');
  expect(screen.getByTestId('player.name')).toHaveTextContent('Push-up');
  await tapControl('Done');

  expect(screen.getByTestId('summary.completed')).toHaveTextContent('2');
  expect(await listSessionLogs()).toEqual([{ status: 'finished', completedCount: 2, skippedCount: 0 }]);
});

test('a double tap on Save stores one program', async () => {
  await launchWithDraft();
  await doubleTapControl('Save');
  expect(await countRows('programs')).toBe(1);
  expect(await countRows('circuit_items')).toBe(1);
});

test('the screen reader hears every validation error', async () => {
  await launchApp();
  await tapControl('Create program');
  await tapControl('Save');
  expect(device.announcements).toEqual(['Enter a name', 'Add at least one exercise']);
});

describe('a save that fails part-way', () => {
  beforeEach(async () => {
    await launchWithDraft();
    setFailingStatements(/^insert into "circuit_items"/);
    await tapControl('Save');
  });

  test('stores nothing', async () => {
    expect(await countRows('programs')).toBe(0);
    expect(await countRows('circuits')).toBe(0);
  });

  test('keeps the form', () => {
    expect(getField('Name')).toHaveDisplayValue('Core A');
    expect(getControl(/^Plank,/)).toBeOnTheScreen();
  });

  test('is announced', () => {
    expect(device.announcements).toEqual([expect.stringContaining('Could not save')]);
  });

  test('succeeds on Retry', async () => {
    setFailingStatements(null);
    await tapControl('Retry');
    expect(getControl('Start')).toBeOnTheScreen();
    expect(await countRows('circuit_items')).toBe(1);
  });
});
