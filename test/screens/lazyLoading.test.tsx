import { readdirSync } from 'node:fs';
import path from 'node:path';

import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../support/renderApp';
import { insertAnimalList } from '../support/sampleData';
import { createTestDevice } from '../support/testDevice';

const ASSETS_DIRECTORY = path.join(__dirname, '../../assets');

/** Returns the JSON files under `assets/<directoryName>` that are in Jest's module registry. */
function listEvaluatedFiles(directoryName) {
  const directory = path.join(ASSETS_DIRECTORY, directoryName);
  return readdirSync(directory, { recursive: true })
    .filter((fileName) => fileName.endsWith('.json'))
    .filter((fileName) => path.join(directory, fileName) in require.cache);
}

let device;
let listId;
let filesAtLaunch;

// A module stays in the registry until the test file ends, so the launch is observed once, before any test.
beforeAll(async () => {
  device = await createTestDevice();
  listId = await insertAnimalList(device.database);
  await renderApp(device);
  screen.getAllByText('Animals');
  filesAtLaunch = { packs: listEvaluatedFiles('packs'), grading: listEvaluatedFiles('grading') };
  await screen.unmount();
});

test('the launch evaluates no pack file', () => {
  expect(filesAtLaunch.packs).toEqual([]);
});

test('the launch evaluates no grading table', () => {
  expect(filesAtLaunch.grading).toEqual([]);
});

test('a pack evaluates only the term files of its two languages', async () => {
  await renderApp(device, '/library/vitalSigns-de-ro');

  expect(listEvaluatedFiles('packs')).toEqual(['terms/de.json', 'terms/ro.json']);
});

test('an Active session with English answers evaluates the English homophones', async () => {
  await renderApp(device, `/lists/${listId}/practice`);

  await pressButton('Start');

  expect(listEvaluatedFiles('grading')).toContain('englishHomophones.json');
});
