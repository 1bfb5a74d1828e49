import { screen } from '@testing-library/react-native';

import { enterText, pressButton, renderApp, watchForText } from '../support/renderApp';
import { selectPair } from '../support/sampleData';
import { createTestDevice } from '../support/testDevice';

import { getButton, getHeading } from './support/elements';
import { insertNumberedList } from './support/generatedData';
import { pressAndroidBack } from './support/systemEvents';
import { deleteOpenList, enterSides, openAnimalList } from './support/userFlows';

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

describe('a new pair', () => {
  beforeEach(async () => {
    await openAnimalList(device);
    await pressButton('Add pair');
  });

  test.each([
    ['an empty side', 'Maus', '', 'This side can’t be empty.'],
    ['a side over the limit', 'Maus', 'x'.repeat(201), 'That’s 201 characters. Shorten it to 200.'],
    ['the sides of another pair', 'Hund', 'dog', 'This pair is already in the list.'],
  ])('with %s stays in the editor with a message', async (_description, a, b, expectedMessage) => {
    await enterSides(a, b);

    await pressButton('Save');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Side A · German')).toHaveDisplayValue(a);
  });

  test('with synonyms shows the accepted answers', async () => {
    await enterSides('laufen', 'run; jog');

    expect(screen.getByText(/^Accepted: .*run · jog/)).toBeOnTheScreen();
  });

  test('is cleared from the editor by Save & next', async () => {
    await enterSides('Maus', 'mouse');

    await pressButton('Save & next');

    expect(screen.getByText('Saved: Maus – mouse')).toBeOnTheScreen();
    expect(screen.getByLabelText('Side A · German')).toHaveDisplayValue('');
  });

  test('gets no error from a second Save & next', async () => {
    await enterSides('Maus', 'mouse');
    await pressButton('Save & next');

    await pressButton('Save & next');

    expect(screen.queryAllByText('This side can’t be empty.')).toHaveLength(0);
  });

  test('lets Save close the emptied editor', async () => {
    await enterSides('Maus', 'mouse');
    await pressButton('Save & next');

    await pressButton('Save');

    expect(screen.getByText('German → English · 6 pairs')).toBeOnTheScreen();
  });

  test('typed after Save & next is guarded against Android back', async () => {
    await enterSides('Maus', 'mouse');
    await pressButton('Save & next');
    await enterSides('Kuh', '');

    await pressAndroidBack();

    expect(getHeading('Discard your changes?')).toBeOnTheScreen();
  });
});

test('a pair for a full list is refused with the limit', async () => {
  await renderApp(device, `/lists/${await insertNumberedList(device.database, 5000)}/pairs/new`);
  await enterSides('Maus', 'mouse');

  await pressButton('Save');

  expect(screen.getByText('A list holds up to 5,000 pairs. Start a new list for more.')).toBeOnTheScreen();
});

describe('an existing pair', () => {
  beforeEach(async () => {
    await openAnimalList(device, { box: 3 });
    await pressButton(/^Hund/);
  });

  test('shows its new text in the list', async () => {
    await enterText('Side B · English', 'hound');

    await pressButton('Save');

    expect(getButton(/^Hund.*hound/)).toBeOnTheScreen();
  });

  test('keeps its box when it is edited', async () => {
    await enterText('Note (optional)', 'plural: Hunde');

    await pressButton('Save');

    expect(await selectPair(device.database, 'Hund')).toMatchObject({ note: 'plural: Hunde', box: 3 });
  });

  test('leaves the list when it is deleted', async () => {
    await pressButton('Delete pair');

    expect(screen.getByText('German → English · 4 pairs')).toBeOnTheScreen();
  });

  test('is deleted without a flash of the not-found screen', async () => {
    const wasNotFoundShown = watchForText('There’s nothing here');

    await pressButton('Delete pair');

    expect(wasNotFoundShown()).toBe(false);
  });

  test('returns with its box after Undo', async () => {
    await pressButton('Delete pair');

    await pressButton('Undo');

    expect(screen.getAllByRole('img', { name: 'Box 3 of 5' })).toHaveLength(5);
  });

  test('cannot return after its list is deleted', async () => {
    await pressButton('Delete pair');
    await deleteOpenList();

    await pressButton('Undo');

    expect(screen.getByText('The pair can’t come back, because its list has been deleted.')).toBeOnTheScreen();
  });
});

test('Undo in a list that is full again names the limit', async () => {
  await renderApp(device, `/lists/${await insertNumberedList(device.database, 5000)}`);
  await pressButton(/^Wort 1\D/);
  await pressButton('Delete pair');
  await pressButton('Add pair');
  await enterSides('Maus', 'mouse');
  await pressButton('Save');

  await pressButton('Undo');

  expect(screen.getByText('A list holds up to 5,000 pairs. Start a new list for more.')).toBeOnTheScreen();
});
