import { createTestDatabase } from '../../test/support/testDatabase';

import { getSettings, updateSettings } from './settings';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

test('a new database has the default settings', async () => {
  expect(await getSettings(database)).toMatchObject({
    speechRate: 1,
    ambientPause: 4,
    sessionLength: 10,
    isOnlineRecognitionAllowed: false,
    reminderTime: null,
  });
});

test.each([
  { speechRate: 0.75 },
  { sessionLength: 'ALL' },
  { voiceByLang: { de: 'com.apple.voice.Anna' } },
  { isOnlineRecognitionAllowed: true },
  { reminderTime: { hour: 7, minute: 30 } },
])('%j is read back', async (changes) => {
  await updateSettings(database, changes);

  expect(await getSettings(database)).toMatchObject(changes);
});

test('a setting can return to null', async () => {
  await updateSettings(database, { reminderTime: { hour: 7, minute: 30 } });

  await updateSettings(database, { reminderTime: null });

  expect((await getSettings(database)).reminderTime).toBeNull();
});

test('concurrent updates of different settings are both kept', async () => {
  await Promise.all([updateSettings(database, { speechRate: 1.5 }), updateSettings(database, { ambientPause: 2 })]);

  expect(await getSettings(database)).toMatchObject({ speechRate: 1.5, ambientPause: 2 });
});

test.each([{ speechRate: 1.6 }, { ambientPause: 1 }, { sessionLength: 15 }])('%j is refused', async (changes) => {
  await expect(updateSettings(database, changes)).rejects.toThrow('Invalid');
});
