import { fireEvent, screen } from '@testing-library/react-native';
import { device } from '../stand-ins/native/device';
import { DISMISSAL_MS } from '../stand-ins/native/Modal';
import {
  advanceTime,
  fillField,
  getControl,
  launchApp,
  listOpenModals,
  openTab,
  tapControl,
  waitUntilIdle,
} from './support/app';
import { launchWithDraft, launchWithProgram } from './support/programs';

describe('a menu action waits until the menu is dismissed', () => {
  beforeEach(async () => {
    await launchWithProgram();
    await tapControl('Options for Core A');
  });

  test('before it opens the share sheet', async () => {
    fireEvent.press(getControl('Share'));
    await advanceTime(DISMISSAL_MS / 2);
    expect(device.sharedFiles).toHaveLength(0);
    await waitUntilIdle();
    expect(device.sharedFiles).toHaveLength(1);
  });

  test('before it opens a dialog', async () => {
    fireEvent.press(getControl('Delete'));
    await advanceTime(DISMISSAL_MS / 2);
    expect(listOpenModals()).toHaveLength(0);
    await waitUntilIdle();
    expect(screen.getByText('Delete “Core A”?')).toBeOnTheScreen();
  });
});

// The Modal stand-in fails a test in which two of them close together.
describe('nested modals close one at a time', () => {
  test('when a new exercise is discarded', async () => {
    await launchApp();
    await openTab('Library');
    await tapControl('New exercise');
    await fillField('Name', 'Wall sit');
    await tapControl('Back');
    await tapControl('Discard');
    expect(listOpenModals()).toHaveLength(0);
  });

  test('when an item is swapped for a new exercise', async () => {
    await launchWithDraft();
    await tapControl(/^Plank,/);
    await tapControl('Swap');
    await tapControl('New exercise');
    await fillField('Name', 'Wall sit');
    await tapControl('Save');
    expect(listOpenModals()).toHaveLength(0);
    expect(getControl(/^Wall sit,/)).toBeOnTheScreen();
  });
});

test.each([
  ['full-screen modal', 'Add exercises', 'Back'],
  ['sheet', 'Start from a template', 'Close'],
])('the VoiceOver escape gesture closes a %s', async (_kind, openingControl, focusedControl) => {
  await launchApp();
  await tapControl('Create program');
  await tapControl(openingControl);
  fireEvent(getControl(focusedControl), 'accessibilityEscape');
  expect(listOpenModals()).toHaveLength(0);
});
