import { screen } from '@testing-library/react-native';

import { enterText, pressButton, pressControl, renderApp } from '../support/renderApp';
import { insertAnimalList } from '../support/sampleData';
import { createTestDevice } from '../support/testDevice';

async function enterPair(a, b, buttonName) {
  await enterText('Side A · German', a);
  await enterText('Side B · English', b);
  await pressButton(buttonName);
}

test('1. a fresh install opens on the empty Home with three sessions left', async () => {
  await renderApp(await createTestDevice());

  expect(screen.getByText('No lists yet')).toBeOnTheScreen();
  expect(screen.getByText('3 sessions left today')).toBeOnTheScreen();
});

test('2. a list of five typed pairs is 0% mastered', async () => {
  await renderApp(await createTestDevice());

  await pressButton('New list');
  await enterText('Name', 'Ward words');
  await pressButton(/^Side A language/);
  await pressControl('radio', /^German/);
  await pressButton('Create list');
  await pressButton('Add pair');
  await enterPair('der Blutdruck', 'blood pressure', 'Save & next');
  await enterPair('die Spritze', 'injection', 'Save & next');
  await enterPair('die Übergabe', 'handover', 'Save & next');
  await enterPair('nüchtern', 'fasting', 'Save & next');
  await enterPair('das Fieber', 'fever', 'Save');

  expect(screen.getByText('German → English · 5 pairs')).toBeOnTheScreen();
  expect(screen.getByText('0% mastered')).toBeOnTheScreen();
});

test('11. Tap is disabled, with the reason, for a list of three pairs', async () => {
  const device = await createTestDevice();
  const listId = await insertAnimalList(device.database, { pairCount: 3 });
  await renderApp(device, `/lists/${listId}`);

  await pressButton('Start practice');

  expect(screen.getByRole('radio', { name: /^Tap.*Needs at least 4 pairs/ })).toBeDisabled();
});
