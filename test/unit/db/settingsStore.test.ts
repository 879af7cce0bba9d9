import { LANGUAGES } from '@/core/text/language';
import { openTestStores } from '../../support/stores';

test.each(LANGUAGES)('a first launch on a device in %s has the default settings', async (language) => {
  const { settings } = await openTestStores({ language });
  expect(await settings.getSettings()).toMatchObject({
    language,
    soundOn: true,
    defaultRestSec: 30,
    disclaimerSeen: false,
    aiProvider: null,
  });
});

test('a chosen language outranks the device language after a restart', async () => {
  const { settings, connection } = await openTestStores({ language: 'en' });
  await settings.updateSettings({ language: 'es' });
  const restarted = await openTestStores({ connection, language: 'en' });
  expect((await restarted.settings.getSettings()).language).toBe('es');
});

test('concurrent updates of different settings are both kept', async () => {
  const { settings } = await openTestStores();
  await Promise.all([
    settings.updateSettings({ soundOn: false }),
    settings.updateSettings({ defaultRestSec: 0 }),
  ]);
  expect(await settings.getSettings()).toMatchObject({ soundOn: false, defaultRestSec: 0 });
});

test('an API key that is passed with the AI settings never reaches the database file', async () => {
  const { settings, connection } = await openTestStores();
  await settings.updateSettings({ aiModels: { openai: 'custom-model' }, apiKey: 'secret-key' });
  const fileText = Buffer.from(connection.exportFile()).toString('latin1');
  expect(fileText).toContain('custom-model');
  expect(fileText).not.toContain('secret-key');
});
