import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { launchApp, openTab } from './support/app';

const TAB_ROLE = Platform.select({ ios: 'button', android: 'tab' });

test('Programs is the selected tab at launch', async () => {
  await launchApp();
  expect(screen.getByRole(TAB_ROLE, { selected: true })).toHaveAccessibleName('Programs');
});

test.each(['Library', 'Settings'])('a tap on %s makes it the only selected tab', async (name) => {
  await launchApp();
  await openTab(name);
  expect(screen.getByRole(TAB_ROLE, { selected: true })).toHaveAccessibleName(name);
});
