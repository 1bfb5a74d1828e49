import { screen } from '@testing-library/react-native';

import { encodeQrPayload } from '../../src/domain/share/qrPayload';
import { pressButton, renderApp, simulateEvent } from '../support/renderApp';
import { ANIMAL_LIST, ANIMAL_PAIRS } from '../support/sampleData';
import { createTestDevice } from '../support/testDevice';

import { getButton } from './support/elements';
import { returnToForeground } from './support/systemEvents';

const LIST_PAYLOAD = encodeQrPayload(ANIMAL_LIST, ANIMAL_PAIRS).payload;

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

const scanCode = (payload) => simulateEvent(() => device.services.simulateScan(payload));

test('a granted permission opens the viewfinder', async () => {
  await renderApp(device, '/scan');

  await pressButton('Continue');

  expect(getButton('Zoom in')).toBeOnTheScreen();
});

describe('with the camera denied', () => {
  beforeEach(async () => {
    device.conditions.camera = 'denied';
    await renderApp(device, '/scan');
  });

  test('the screen offers the phone’s settings', () => {
    expect(getButton('Open phone settings')).toBeOnTheScreen();
  });

  test('a permission granted in the phone’s settings opens the viewfinder', async () => {
    device.conditions.camera = 'granted';

    await returnToForeground();

    expect(getButton('Zoom in')).toBeOnTheScreen();
  });
});

describe('in the viewfinder', () => {
  beforeEach(async () => {
    device.conditions.camera = 'granted';
    await renderApp(device, '/scan');
  });

  test('a foreign code is refused', async () => {
    await scanCode('WIFI:S:Ward;;');

    expect(screen.getByText('Not a list code')).toBeOnTheScreen();
  });

  test('scanning continues after a foreign code', async () => {
    await scanCode('WIFI:S:Ward;;');

    await scanCode(LIST_PAYLOAD);

    expect(screen.getByText('5 pairs')).toBeOnTheScreen();
  });

  test('the same code is read again after Start over', async () => {
    await scanCode(LIST_PAYLOAD);
    await pressButton('Start over');

    await scanCode(LIST_PAYLOAD);

    expect(screen.getByText('5 pairs')).toBeOnTheScreen();
  });

  test('Save opens the scanned list', async () => {
    await scanCode(LIST_PAYLOAD);

    await pressButton('Save');

    expect(screen.getByText('German → English · 5 pairs')).toBeOnTheScreen();
  });
});
