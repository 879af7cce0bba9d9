import { screen } from '@testing-library/react-native';
import { device } from '../stand-ins/native/device';
import {
  executeSql,
  readDatabaseFile,
  resetDatabase,
  setFailingStatements,
} from '../stand-ins/native/expoSqlite';
import {
  launchApp,
  listOpenModals,
  mountApp,
  openTab,
  startApp,
  tapControl,
  waitUntilIdle,
} from './support/app';
import { wasSplashHeldByEntry } from './support/entry';
import { launchWithProgram } from './support/programs';

describe('splash screen', () => {
  test('is held by the entry before any route is loaded', () => {
    expect(wasSplashHeldByEntry).toBe(true);
  });

  test('stays up until the database is open', async () => {
    mountApp();
    expect(device.isSplashVisible).toBe(true);
    await waitUntilIdle();
    expect(device.isSplashVisible).toBe(false);
  });

  test('stays up until the program list has loaded', async () => {
    let hadListLoaded = false;
    device.onSplashHide = () => {
      hadListLoaded = screen.queryByText('No programs yet') !== null;
    };
    await startApp();
    expect(hadListLoaded).toBe(true);
  });

  test('does not cover a start-up error', async () => {
    setFailingStatements(/./);
    await startApp();
    expect(device.isSplashVisible).toBe(false);
  });
});

describe('first launch', () => {
  test.each([
    ['en', /not medical advice/],
    ['es', /consejo médico/],
    ['fr', /not medical advice/],
  ])('on a device set to %s shows the disclaimer %s', async (languageCode, disclaimer) => {
    device.languageCode = languageCode;
    await startApp();
    expect(screen.getByText(disclaimer)).toBeOnTheScreen();
  });

  test('is the only launch that shows the disclaimer', async () => {
    await launchApp();
    await startApp();
    expect(screen.getByText('No programs yet')).toBeOnTheScreen();
    expect(listOpenModals()).toHaveLength(0);
  });
});

test('the chosen language overrides the device language after a restart', async () => {
  await launchApp();
  await openTab('Settings');
  await tapControl('Español', 'radio');
  await startApp();
  expect(screen.getByRole('heading', { name: 'Programas' })).toBeOnTheScreen();
});

test('a native switch carries the label that a screen reader speaks', async () => {
  await launchApp();
  await openTab('Settings');
  expect(screen.getByLabelText('Sound')).toHaveProp('accessibilityLabel', 'Sound');
});

describe('program list that cannot be read', () => {
  beforeEach(async () => {
    await launchWithProgram({ name: 'Core A' });
    setFailingStatements(/from "programs"/);
    await startApp();
  });

  test('leaves the other tabs working', async () => {
    await openTab('Settings');
    expect(screen.getByLabelText('Sound')).toBeOnTheScreen();
  });

  test('loads on Retry once the failure has ended', async () => {
    setFailingStatements(null);
    await tapControl('Retry');
    expect(screen.getByText('Core A')).toBeOnTheScreen();
  });
});

describe('database that cannot be opened', () => {
  test('a corrupt file gets an error screen and is not replaced on Retry', async () => {
    await resetDatabase(Buffer.from('not a database '.repeat(100)));
    await startApp();
    await tapControl('Retry');
    expect(screen.getByText('Could not open your data')).toBeOnTheScreen();
  });

  test('a file from a newer version asks for an update and is left intact', async () => {
    await launchApp();
    await executeSql("insert into __drizzle_migrations (hash, created_at) values ('', 9999999999999)");
    const fileBytes = readDatabaseFile();
    await startApp();
    expect(screen.getByText('Update Roundwork')).toBeOnTheScreen();
    expect(readDatabaseFile().equals(fileBytes)).toBe(true);
  });

  test('Retry starts the app once the failure has ended', async () => {
    setFailingStatements(/./);
    await startApp();
    setFailingStatements(null);
    await tapControl('Retry');
    expect(screen.getByText('Welcome to Roundwork')).toBeOnTheScreen();
  });
});
