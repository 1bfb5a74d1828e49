import { screen } from '@testing-library/react-native';

import { enterText, pressButton, pressControl, renderApp } from '../support/renderApp';
import { createTestDevice } from '../support/testDevice';

import { getButton, getHeading, getRadio } from './support/elements';
import { pressAndroidBack } from './support/systemEvents';
import { openAnimalList } from './support/userFlows';

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

describe('New list', () => {
  beforeEach(async () => {
    await renderApp(device);
    await pressButton('New list');
  });

  test.each([
    ['a blank name', '   ', 'Give your list a name.'],
    ['a name over the limit', 'x'.repeat(81), 'That’s 81 characters. Shorten it to 80.'],
  ])('%s stays in its field with a message', async (_description, name, expectedMessage) => {
    await enterText('Name', name);

    await pressButton('Create list');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue(name);
  });

  test('a corrected name is accepted', async () => {
    await pressButton('Create list');
    await enterText('Name', 'Ward words');

    await pressButton('Create list');

    expect(getHeading('Ward words')).toBeOnTheScreen();
  });

  test('a language is found by its native name', async () => {
    await pressButton(/^Side A language/);

    await enterText('Search languages', 'romana');

    expect(getRadio(/^Romanian/)).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: /^German/ })).toBeNull();
  });

  test('a search for an unsupported language offers Other/none', async () => {
    await pressButton(/^Side B language/);

    await enterText('Search languages', 'Klingon');

    expect(getRadio(/^Other\/none/)).toBeOnTheScreen();
  });

  test('an untouched form closes without a question', async () => {
    await pressButton('Close');

    expect(getHeading('No lists yet')).toBeOnTheScreen();
  });

  test('Android back asks before it discards a typed name', async () => {
    await enterText('Name', 'Ward words');

    await pressAndroidBack();

    expect(getHeading('Discard your changes?')).toBeOnTheScreen();
  });

  test('Keep editing keeps the typed name', async () => {
    await enterText('Name', 'Ward words');
    await pressButton('Close');

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ward words');
  });

  test('Discard returns to Home without a list', async () => {
    await enterText('Name', 'Ward words');
    await pressButton('Close');

    await pressButton('Discard');

    expect(getHeading('No lists yet')).toBeOnTheScreen();
  });
});

describe('List settings', () => {
  beforeEach(async () => {
    await openAnimalList(device);
    await pressButton('More actions');
  });

  test('a new name reaches Home', async () => {
    await pressButton('Rename');
    await enterText('Name', 'Pets');

    await pressButton('Save');
    await pressButton('Back');

    expect(getButton(/^Pets,/)).toBeOnTheScreen();
  });

  test('a new direction reaches List detail', async () => {
    await pressButton('List settings');
    await pressControl('radio', 'B → A');

    await pressButton('Save');

    expect(screen.getByText('German ← English · 5 pairs')).toBeOnTheScreen();
  });
});
