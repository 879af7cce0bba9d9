import { format } from 'node:util';
import { AppState } from 'react-native';
import { resetDevice } from '../../stand-ins/native/device';
import { resetDatabase } from '../../stand-ins/native/expoSqlite';
import { closeApp } from './app';
import { consoleMessages } from './consoleMessages';

// With a cold cache, a test also compiles the React Native modules that load on first use.
jest.setTimeout(120_000);

function recordConsoleMessage(...args) {
  consoleMessages.push(format(...args));
}

function rejectRequest() {
  throw new Error('a screen test attempted a network request');
}

beforeEach(async () => {
  resetDevice();
  await resetDatabase();
  AppState.currentState = 'active';
  globalThis.fetch = jest.fn(rejectRequest);
  globalThis.XMLHttpRequest = jest.fn(rejectRequest);
  consoleMessages.length = 0;
  jest.spyOn(console, 'error').mockImplementation(recordConsoleMessage);
  jest.spyOn(console, 'warn').mockImplementation(recordConsoleMessage);
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
});

afterEach(async () => {
  await closeApp();
  jest.clearAllTimers();
  jest.useRealTimers();
  expect(consoleMessages).toEqual([]);
});
