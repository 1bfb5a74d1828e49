import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, renderApp } from '../support/renderApp';
import { insertAnimalList, selectRows } from '../support/sampleData';
import { createTestDevice } from '../support/testDevice';

let device;

beforeEach(async () => {
  device = await createTestDevice();
  await renderApp(device, `/lists/${await insertAnimalList(device.database)}`);
  await pressButton('Start practice');
});

async function spendFreeSession() {
  await pressButton('Start');
  await pressButton('Stop');
  await pressButton('Done');
  await pressButton('Start practice');
}

test('5. a fourth free session opens the Upgrade screen instead of starting', async () => {
  await spendFreeSession();
  await spendFreeSession();
  await spendFreeSession();

  await pressButton('Start');

  expect(screen.getByRole('button', { name: 'Buy Pro · €14.99' })).toBeOnTheScreen();
  expect(await selectRows(device.database, 'session')).toHaveLength(3);
});

test('6. picking Ambient as a free user opens the Upgrade screen', async () => {
  await pressControl('radio', /^Ambient/);

  expect(screen.getByRole('button', { name: 'Buy Pro · €14.99' })).toBeOnTheScreen();
});

describe('7. a completed purchase', () => {
  beforeEach(async () => {
    await pressControl('radio', /^Ambient/);
    await pressButton(/^Buy Pro/);
    await pressButton('Continue');
  });

  test('sets pro', async () => {
    expect(await selectRows(device.database, 'entitlement')).toMatchObject([{ pro: 1 }]);
  });

  test('lets Ambient start', async () => {
    await pressButton('Start');

    expect(await selectRows(device.database, 'session')).toMatchObject([{ mode: 'AMBIENT', state: 'RUNNING' }]);
  });

  test('removes the limit text from every screen', () => {
    expect(screen.queryByText(/left today/, { includeHiddenElements: true })).toBeNull();
  });
});
