import { fireEvent, screen } from '@testing-library/react-native';
import qrEncoder from 'qrcode';

import { insertList } from '../../src/database/lists';
import { findPack, loadPackPairs } from '../../src/domain/library/packs';
import { START_TIME } from '../support/manualTimer';
import { pressButton, relaunchApp, renderApp, simulateEvent } from '../support/renderApp';
import { ANIMAL_LIST, selectRows } from '../support/sampleData';
import { createTestDevice } from '../support/testDevice';

const TSV_WITH_TWO_EMPTY_SIDES =
  'eins\tone\nzwei\ttwo\ndrei\tthree\nvier\t\nfünf\tfive\nsechs\tsix\nsieben\tseven\nacht\teight\n\tnine\nzehn\tten\n';

describe('9. a TSV file of ten rows, two with an empty side', () => {
  beforeEach(async () => {
    const device = await createTestDevice();
    device.provideFile('Numbers.tsv', TSV_WITH_TWO_EMPTY_SIDES);
    await renderApp(device);
    await pressButton('Import');
    await pressButton('Choose file');
  });

  test('is previewed as 8 imported, 2 skipped', () => {
    expect(screen.getByText('10 rows · 8 imported, 2 skipped')).toBeOnTheScreen();
  });

  test('becomes a list of 8 pairs', async () => {
    await pressButton('Create list with 8 pairs');

    expect(screen.getByText(/ · 8 pairs$/)).toBeOnTheScreen();
  });
});

describe('10. the QR code of a list of 20 pairs, scanned on a second device', () => {
  const pairs = loadPackPairs(findPack('vitalSigns-de-en')).slice(0, 20);
  let recipient;

  beforeEach(async () => {
    const encodeSpy = jest.spyOn(qrEncoder, 'create');
    const sender = await createTestDevice();
    await renderApp(sender, `/lists/${await insertList(sender.database, { draft: ANIMAL_LIST, pairs }, START_TIME)}`);
    await pressButton('Share');
    await fireEvent(screen.getByRole('img', { name: 'QR code of Animals' }), 'layout', {
      nativeEvent: { layout: { width: 350 } },
    });
    const [drawnPayload] = encodeSpy.mock.lastCall;

    recipient = await createTestDevice({ camera: 'granted' });
    await relaunchApp(recipient);
    await pressButton('Scan code');
    await simulateEvent(() => recipient.services.simulateScan(drawnPayload));
  });

  test('is previewed as 20 pairs', () => {
    expect(screen.getByText('20 pairs')).toBeOnTheScreen();
  });

  test('is saved as a list of identical pairs', async () => {
    await pressButton('Save');

    expect(await selectRows(recipient.database, 'pair')).toMatchObject(pairs);
  });
});
