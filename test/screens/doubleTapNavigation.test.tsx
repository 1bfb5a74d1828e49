import { doublePressButton, pressButton, pressControl, renderApp } from '../support/renderApp';
import { insertAnimalList } from '../support/sampleData';
import { createTestDevice } from '../support/testDevice';

import { getButton, getHeading } from './support/elements';
import { pressAndroidBack } from './support/systemEvents';
import { enterSides, openAnimalList, openModePicker, startSession } from './support/userFlows';

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

describe('a double tap opens one screen for', () => {
  test.each([
    ['New list', 'Close'],
    ['Library', 'Back'],
    ['Import', 'Close'],
    ['Scan code', 'Close'],
    ['Settings', 'Back'],
    ['3 sessions left today', 'Close'],
    [/^Animals,/, 'Back'],
  ])('%s on Home', async (buttonName, closeButtonName) => {
    await insertAnimalList(device.database);
    await renderApp(device);

    await doublePressButton(buttonName);
    await pressButton(closeButtonName);

    expect(getHeading('Your lists')).toBeOnTheScreen();
  });

  test.each(['Start practice', 'Add pair', 'Share', /^Hund/])('%s on List detail', async (buttonName) => {
    await openAnimalList(device);

    await doublePressButton(buttonName);
    await pressButton('Close');

    expect(getButton('Start practice')).toBeOnTheScreen();
  });

  test.each(['Rename', 'List settings', 'Import pairs'])('%s in the list menu', async (buttonName) => {
    await openAnimalList(device);
    await pressButton('More actions');

    await doublePressButton(buttonName);
    await pressButton('Close');

    expect(getButton('Start practice')).toBeOnTheScreen();
  });

  test.each([
    [/^Vital signs/, '/library', 'Library'],
    ['Restore a backup', '/settings', 'Settings'],
    [/^Get or restore Pro/, '/settings', 'Settings'],
    [/^About/, '/settings', 'Settings'],
    ['Restore purchase', '/upgrade', /^Pay once/],
  ])('%s on %s', async (buttonName, url, expectedTitle) => {
    await renderApp(device, url);

    await doublePressButton(buttonName);
    await pressAndroidBack();

    expect(getHeading(expectedTitle)).toBeOnTheScreen();
  });
});

describe('a double tap closes one screen for', () => {
  test('Close', async () => {
    await openModePicker(device);

    await doublePressButton('Close');

    expect(getButton('Start practice')).toBeOnTheScreen();
  });

  test('Discard', async () => {
    await openAnimalList(device);
    await pressButton('Add pair');
    await enterSides('Maus', 'mouse');
    await pressAndroidBack();

    await doublePressButton('Discard');

    expect(getButton('Start practice')).toBeOnTheScreen();
  });

  test('Continue after a purchase', async () => {
    await openModePicker(device);
    await pressControl('radio', /^Ambient/);
    await pressButton(/^Buy Pro/);

    await doublePressButton('Continue');

    expect(getButton('Start')).toBeOnTheScreen();
  });

  test('Stop', async () => {
    await startSession(device, /^Active/);

    await doublePressButton('Stop');

    expect(getHeading('Stopped early')).toBeOnTheScreen();
  });

  test('Done in the summary', async () => {
    await startSession(device, /^Active/);
    await pressButton('Stop');

    await doublePressButton('Done');

    expect(getButton('Start practice')).toBeOnTheScreen();
  });
});
