import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../support/renderApp';
import { createTestDevice } from '../support/testDevice';

import { getHeading } from './support/elements';
import { insertNumberedList } from './support/generatedData';
import { openAnimalList } from './support/userFlows';

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

describe('Share file', () => {
  beforeEach(async () => {
    await openAnimalList(device, { pairCount: 1, box: 4 });
    await pressButton('Share');
  });

  test('names the file after the list', async () => {
    await pressButton('Share file');

    expect(device.sharedFiles).toMatchObject([{ fileName: 'Animals.json' }]);
  });

  test('sends the pairs without their progress', async () => {
    await pressButton('Share file');

    expect(JSON.parse(device.sharedFiles[0].text).pairs).toEqual([{ a: 'Hund', b: 'dog' }]);
  });

  test('can be retried after a failure', async () => {
    jest.spyOn(device.services.fileService, 'shareFile').mockRejectedValueOnce(new Error('disk is full'));
    await pressButton('Share file');

    await pressButton('Try again');

    expect(device.sharedFiles).toHaveLength(1);
  });
});

test('a list over the QR limit is offered only as a file', async () => {
  await renderApp(device, `/lists/${await insertNumberedList(device.database, 1000)}/share`);

  expect(getHeading('Too long for a QR code')).toBeOnTheScreen();
  expect(screen.queryByRole('img', { name: /^QR code/ })).toBeNull();
});
