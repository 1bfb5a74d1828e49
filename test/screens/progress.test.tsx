import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, relaunchApp, renderApp } from '../support/renderApp';
import { insertAnimalList } from '../support/sampleData';
import { createTestDevice } from '../support/testDevice';

import { getButton, getHeading } from './support/elements';
import { startSession } from './support/userFlows';

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

test('Progress is reachable from Home before the first session', async () => {
  await insertAnimalList(device.database);
  await renderApp(device);

  await pressControl('link', 'Your progress');

  expect(getHeading('No practice yet')).toBeOnTheScreen();
});

describe('after a session with one of two answers correct', () => {
  beforeEach(async () => {
    await startSession(device, /^Tap/, { pairCount: 4, box: 3 });
    await pressButton('dog');
    await pressButton('Continue');
    await pressButton('horse');
    await relaunchApp(device);
    await pressControl('link', '1-day streak');
  });

  test.each(['1 day streak', '1 mastered', '50% correct'])('the totals include "%s"', (label) => {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  test('the calendar has one practice day', () => {
    expect(screen.getByRole('img', { name: 'You practised on 1 day' })).toBeOnTheScreen();
  });

  test('the forecast has the missed pair on the next day', () => {
    expect(screen.getByRole('img', { name: 'Thu: 1' })).toBeOnTheScreen();
  });

  test('the hardest pairs include the missed pair', () => {
    expect(getButton('Listen to Katze')).toBeOnTheScreen();
  });
});
