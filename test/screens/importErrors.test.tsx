import { screen } from '@testing-library/react-native';
import { strToU8, zipSync } from 'fflate';

import { pressButton, renderApp } from '../support/renderApp';
import { ANIMAL_PAIRS } from '../support/sampleData';
import { createTestDevice } from '../support/testDevice';

import { blockCalls } from './support/blockCalls';
import { getButton, getHeading } from './support/elements';
import { COLOURS_CSV, insertNumberedList } from './support/generatedData';
import { pickFile, selectOption } from './support/userFlows';

const SHARE_FILE = { format: 'pairs-share', version: 1, name: 'Pets', langA: 'de', langB: 'en', pairs: ANIMAL_PAIRS };

let device;

beforeEach(async () => {
  device = await createTestDevice();
  await renderApp(device, '/import');
});

test.each([
  ['latin1.csv', Uint8Array.from(Buffer.from('grün,green\nweiß,white', 'latin1')), /Save it again as “CSV UTF-8”/],
  ['long.csv', 'rot,red\n'.repeat(5001), /^There are 5,001 rows, and the limit is 5,000/],
  ['empty.csv', '', 'No pairs found'],
  ['truncated.json', JSON.stringify(SHARE_FILE).slice(0, -20), 'The file is damaged'],
  ['newer.json', JSON.stringify({ ...SHARE_FILE, version: 2 }), 'Made by a newer version'],
  ['workbook.xlsx', zipSync({ 'xl/workbook.xml': strToU8('<workbook/>') }), /^In Excel, save the sheet/],
  ['deck.mochi', zipSync({ 'data.edn': strToU8('{}') }), /^In Mochi, export your cards/],
  ['notes.pdf', '%PDF-1.7\n', 'This isn’t a list'],
])('%s gets a message that names the cause', async (fileName, content, expectedMessage) => {
  await pickFile(device, fileName, content);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test.each([
  ['list.csv', 'The limit is 150 MB. Split it into smaller files.'],
  ['deck.apkg', /^The limit is 150 MB.*“Include media” turned off/],
])('an oversized %s gets a message that names the limit', async (fileName, expectedMessage) => {
  await pickFile(device, fileName, new Uint8Array(150_000_001));

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('an oversized Anki collection gets a message that names the limit', async () => {
  await pickFile(device, 'deck.apkg', zipSync({ 'collection.anki21': new Uint8Array(100_000_001) }, { level: 0 }));

  expect(screen.getByText(/^Its cards unpack to more than 100 MB/)).toBeOnTheScreen();
});

test('an unreadable file gets a message', async () => {
  jest.spyOn(device.services.fileService, 'pickFile').mockResolvedValue({ kind: 'unreadable' });

  await pressButton('Choose file');

  expect(screen.getByText('The file couldn’t be opened')).toBeOnTheScreen();
});

test('a cancelled picker is no error', async () => {
  await pressButton('Choose file');

  expect(getHeading('Bring a list in')).toBeOnTheScreen();
});

test('a valid file is accepted after an error', async () => {
  await pickFile(device, 'notes.pdf', '%PDF-1.7\n');

  await pickFile(device, 'Colours.csv', COLOURS_CSV);

  expect(getButton('Create list with 3 pairs')).toBeOnTheScreen();
});

test('a slow read shows progress', async () => {
  blockCalls(device.services.fileService, 'pickFile');

  await pressButton('Choose file');

  expect(getHeading('Reading your list')).toBeOnTheScreen();
});

test('pairs for a full list stay in the preview with a message', async () => {
  await insertNumberedList(device.database, 5000);
  await pickFile(device, 'Colours.csv', COLOURS_CSV);
  await selectOption(/^Save to/, 'Numbered');

  await pressButton('Add 3 pairs');

  expect(screen.getByText(/^A list holds up to 5,000 pairs/)).toBeOnTheScreen();
  expect(getButton('Add 3 pairs')).toBeEnabled();
});
