import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { device } from '../stand-ins/native/device';
import { secureStore } from '../stand-ins/native/expoModules';
import { readDatabaseFile } from '../stand-ins/native/expoSqlite';
import {
  advanceTime,
  fillField,
  getControl,
  getField,
  launchApp,
  openTab,
  startApp,
  tapControl,
} from './support/app';

const API_KEY = 'sk-screen-test-key';

async function launchWithKey() {
  await launchApp();
  await openTab('Settings');
  await tapControl('OpenAI', 'radio');
  await fillField('API key', API_KEY);
}

function setIsConnected(isConnected) {
  const state = { type: isConnected ? 'wifi' : 'none', isConnected };
  act(() => DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state));
}

beforeEach(launchWithKey);

describe('AI key', () => {
  test('is stored in the secure store, for this device only', () => {
    expect([...device.secureEntries]).toEqual([
      ['ai-key.openai', { value: API_KEY, keychainAccessible: secureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY }],
    ]);
  });

  test('is not in the database file', () => {
    expect(readDatabaseFile().includes(API_KEY)).toBe(false);
  });

  test('is read back after a restart', async () => {
    await startApp();
    await openTab('Settings');
    expect(getField('API key')).toHaveDisplayValue(API_KEY);
  });

  test('is deleted by Remove key', async () => {
    await tapControl('Remove key');
    expect(device.secureEntries.size).toBe(0);
  });
});

describe('unreadable key store', () => {
  beforeEach(async () => {
    device.failingModules = ['expo-secure-store'];
    await startApp();
  });

  test('counts as a missing key', async () => {
    await tapControl('Generate with AI');
    expect(getControl(/Settings/)).toBeOnTheScreen();
  });

  test('is explained in Settings', async () => {
    await openTab('Settings');
    expect(screen.getByText('The saved key could not be read. Enter it again.')).toBeOnTheScreen();
  });
});

describe('connectivity', () => {
  test('netinfo sends no probe', async () => {
    setIsConnected(true);
    await advanceTime(61_000);
    expect(fetch).not.toHaveBeenCalled();
    expect(XMLHttpRequest).not.toHaveBeenCalled();
  });

  test('Test key follows the connection state', () => {
    setIsConnected(false);
    expect(getControl('Test key')).toBeDisabled();
    setIsConnected(true);
    expect(getControl('Test key')).toBeEnabled();
  });
});
