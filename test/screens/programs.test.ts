import { screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { device } from '../stand-ins/native/device';
import { executeSql } from '../stand-ins/native/expoSqlite';
import { doubleTapControl, getControl, launchApp, startApp, tapControl } from './support/app';
import { consumeConsoleMessage } from './support/consoleMessages';
import { countRows, finishWorkout, launchWithProgram, startWorkout } from './support/programs';

describe('share', () => {
  test('hands the share sheet a JSON file whose name is safe in a URI', async () => {
    await launchWithProgram({ name: '../Día [1] #2 100%?' });
    await tapControl('Share');
    expect(device.sharedFiles).toEqual([
      {
        uri: `${Paths.cache.uri}D%C3%ADa%201%202%20100.json`,
        mimeType: 'application/json',
        UTI: 'public.json',
      },
    ]);
  });

  test('overwrites the file of an earlier share', async () => {
    await launchWithProgram();
    await tapControl('Share');
    await tapControl('Share');
    expect(device.sharedFiles).toHaveLength(2);
  });

  test('shows a failure of the share sheet', async () => {
    device.failingModules = ['expo-sharing'];
    await launchWithProgram();
    await tapControl('Share');
    expect(screen.getByText('Could not share')).toBeOnTheScreen();
  });
});

describe('import of a shared file', () => {
  beforeEach(async () => {
    await launchWithProgram({ name: 'Día 1 💪' });
    await tapControl('Share');
    device.pickedFileUri = device.sharedFiles[0].uri;
    await tapControl('Back');
    await tapControl('Import');
  });

  test('adds a copy of the program', async () => {
    await tapControl('Choose file');
    expect(screen.getByText('Día 1 💪 (2)')).toBeOnTheScreen();
    expect(await countRows('circuit_items')).toBe(4);
  });

  test('adds one copy on a double tap', async () => {
    await doubleTapControl('Choose file');
    expect(await countRows('programs')).toBe(2);
  });
});

describe('import without a program', () => {
  beforeEach(async () => {
    await launchApp();
    await tapControl('Import');
  });

  test('a cancelled picker shows no error', async () => {
    await tapControl('Choose file');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('a file that is not UTF-8 is rejected aloud', async () => {
    const file = new File(Paths.cache, 'utf16.json');
    file.write(Uint8Array.of(0xff, 0xfe, 0x7b, 0x00));
    device.pickedFileUri = file.uri;
    await tapControl('Choose file');
    expect(device.announcements).toEqual([expect.stringContaining('UTF-8')]);
  });
});

test('History shows the day and time of a workout', async () => {
  jest.setSystemTime(new Date(2027, 0, 8, 9, 30));
  await startWorkout();
  await finishWorkout();
  await startApp();
  await tapControl('History');
  expect(screen.getByText(/^Today, 9:30\sAM$/)).toBeOnTheScreen();
});

describe('a screen that crashes', () => {
  beforeEach(async () => {
    await launchWithProgram();
    await executeSql('pragma foreign_keys = off');
    await executeSql("update circuit_items set exercise_id = 'missing-exercise' where position = 0");
    await startApp();
    await tapControl(/^Core A,/);
    consumeConsoleMessage('missing-exercise');
  });

  test('is replaced by an announced error', () => {
    expect(screen.getByText('This screen ran into a problem')).toBeOnTheScreen();
    expect(device.announcements).toContain('This screen ran into a problem');
  });

  test('leaves the other screens working', async () => {
    await tapControl('Back');
    await tapControl('Create program');
    expect(getControl('Save')).toBeOnTheScreen();
  });
});
