import { screen } from '@testing-library/react-native';

import { updateSettings } from '../../src/database/settings';
import { advanceTime, pressButton, renderApp } from '../support/renderApp';
import { insertActiveSession, insertAnimalList, selectRows } from '../support/sampleData';
import { createTestDevice } from '../support/testDevice';

import { getButton } from './support/elements';
import { returnToForeground } from './support/systemEvents';

const TIME_UNTIL_MIDNIGHT_MS = 16 * 3_600_000;

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

test('the card of a list summarizes it for screen readers', async () => {
  await insertAnimalList(device.database, { box: 4 });

  await renderApp(device);

  expect(getButton('Animals, German – English · 5 pairs, 100% mastered, 5 due')).toBeOnTheScreen();
});

test('a started session lowers the count of sessions left', async () => {
  await insertActiveSession(device.database, await insertAnimalList(device.database));

  await renderApp(device);

  expect(getButton('2 sessions left today')).toBeOnTheScreen();
});

describe('Practise now', () => {
  test('prefers a list with due reviews to one with more new pairs', async () => {
    await insertAnimalList(device.database, { name: 'New pairs' });
    const listId = await insertAnimalList(device.database, { name: 'Reviews', pairCount: 2, box: 2 });
    await renderApp(device);

    await pressButton('Practise now');

    expect(await selectRows(device.database, 'session')).toMatchObject([{ listId }]);
  });

  test.each([
    ['TAP', 'TAP'],
    ['AMBIENT', 'ACTIVE'],
  ])('after %s starts %s for a free user', async (lastMode, expectedMode) => {
    await insertAnimalList(device.database);
    await updateSettings(device.database, { lastMode });
    await renderApp(device);

    await pressButton('Practise now');

    expect(await selectRows(device.database, 'session')).toMatchObject([{ mode: expectedMode }]);
  });

  test('opens the Mode picker if a voice is missing', async () => {
    device.conditions.missingVoice = 'de';
    await insertAnimalList(device.database);
    await renderApp(device);

    await pressButton('Practise now');

    expect(screen.getByText('No voice installed for German')).toBeOnTheScreen();
  });
});

describe('with every review due tomorrow', () => {
  beforeEach(async () => {
    await insertActiveSession(device.database, await insertAnimalList(device.database, { box: 1 }));
    await device.database.updateTable('pair').set({ dueAt: '2027-03-11T12:00:00.000Z' }).execute();
    await renderApp(device);
  });

  test('the due card names the day of the next review', () => {
    expect(screen.getByText('Your next review is tomorrow.')).toBeOnTheScreen();
  });

  test('local midnight makes the reviews due', async () => {
    await advanceTime(device, TIME_UNTIL_MIDNIGHT_MS);

    expect(screen.getByText('5 pairs due')).toBeOnTheScreen();
  });

  test('local midnight resets the count of sessions left', async () => {
    await advanceTime(device, TIME_UNTIL_MIDNIGHT_MS);

    expect(getButton('3 sessions left today')).toBeOnTheScreen();
  });

  test('a return to the foreground on the next day makes the reviews due', async () => {
    jest.spyOn(device.timer, 'getCurrentTime').mockReturnValue(new Date('2027-03-11T07:00:00+01:00'));

    await returnToForeground();

    expect(screen.getByText('5 pairs due')).toBeOnTheScreen();
  });
});
