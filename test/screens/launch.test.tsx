import { screen } from '@testing-library/react-native';

import { pressButton, relaunchApp, renderApp } from '../support/renderApp';
import { insertAnimalList, selectRows } from '../support/sampleData';
import { openSqlJsConnection } from '../support/sqlJsConnection';
import { createTestDevice } from '../support/testDevice';

import { getButton, getHeading } from './support/elements';
import { startSession } from './support/userFlows';

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

describe('after the app was killed in a session', () => {
  let restartedDevice;

  beforeEach(async () => {
    const sqlConnection = await openSqlJsConnection();
    const killedDevice = await createTestDevice({}, sqlConnection);
    await startSession(killedDevice, /^Tap/);
    await pressButton('dog');
    // A killed process runs no cleanup, so the unmount must not reach the database.
    killedDevice.conditions.storage = 'unreadable';
    restartedDevice = await createTestDevice({}, sqlConnection);
    await relaunchApp(restartedDevice);
  });

  test('the session is aborted', async () => {
    expect(await selectRows(restartedDevice.database, 'session')).toMatchObject([{ state: 'ABORTED' }]);
  });

  test('Home shows the progress of its attempt', () => {
    expect(screen.getByText('4 pairs due')).toBeOnTheScreen();
  });
});

describe('with an unreadable database', () => {
  beforeEach(async () => {
    await insertAnimalList(device.database);
    device.conditions.storage = 'unreadable';
    await renderApp(device);
  });

  test('the launch error is shown', () => {
    expect(getHeading('Your lists wouldn’t open')).toBeOnTheScreen();
  });

  test('Try again opens Home once the database is readable', async () => {
    device.conditions.storage = 'working';

    await pressButton('Try again');

    expect(getButton(/^Animals,/)).toBeOnTheScreen();
  });
});

test('a database from a newer version asks for an update', async () => {
  await device.services.sqlConnection.getAllAsync('PRAGMA user_version = 999');

  await renderApp(device);

  expect(getHeading('Please update the app')).toBeOnTheScreen();
});

test.each(['/unknown', '/lists/unknown', '/lists/unknown/practice', '/sessions/unknown', '/library/unknown'])(
  'a link to %s offers the way to Home',
  async (url) => {
    await renderApp(device, url);

    await pressButton('Go to my lists');

    expect(getHeading('No lists yet')).toBeOnTheScreen();
  },
);

describe('after a render error', () => {
  let consoleError;

  beforeEach(async () => {
    consoleError = jest.spyOn(console, 'error').mockImplementation();
    device.conditions.camera = 'crashing';
    await renderApp(device);
    await pressButton('Scan code');
  });

  afterEach(() => consoleError.mockRestore());

  test('a message replaces the screen', () => {
    expect(getHeading('Something went wrong')).toBeOnTheScreen();
  });

  test('Try again leads to Home', async () => {
    await pressButton('Try again');

    expect(getHeading('No lists yet')).toBeOnTheScreen();
  });
});
