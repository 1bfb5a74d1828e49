import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  clickButton,
  enterText,
  flushUpdates,
  pressButton,
  renderApp,
  simulateEvent,
  watchForText,
} from '../support/renderApp';
import { insertAnimalList, selectRows } from '../support/sampleData';
import { createTestDevice } from '../support/testDevice';

import { getButton, getHeading } from './support/elements';
import { insertNumberedList } from './support/generatedData';
import { deleteOpenList, openAnimalList } from './support/userFlows';

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

async function searchPairs(searchQuery) {
  await pressButton('Search pairs');
  await enterText('Search pairs', searchQuery);
}

/** Gestures are native, so this calls the handler of the row's Swipeable, which stays visually closed. */
async function pressSwipeAction(rowName, actionName) {
  let fiber = getButton(rowName).unstable_fiber;
  while (!fiber.memoizedProps.onSwipeableOpenStartDrag) fiber = fiber.return;
  await simulateEvent(fiber.memoizedProps.onSwipeableOpenStartDrag);
  await simulateEvent(() => clickButton(actionName));
}

/** FlashList's Jest setup gives each row a height of 100. */
async function scrollToRow(rowIndex) {
  const scrollView = screen.container.queryAll(({ type }) => type === 'RCTScrollView').at(-1);
  await fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { x: 0, y: 100 * rowIndex } } });
  await flushUpdates();
}

test('a list opens without a flash of its empty state', async () => {
  await insertAnimalList(device.database);
  await renderApp(device);
  const wasEmptyStateShown = watchForText(/^No pairs/);

  await pressButton(/^Animals,/);

  expect(wasEmptyStateShown()).toBe(false);
});

test('scrolling to the end of the first page loads the second', async () => {
  await renderApp(device, `/lists/${await insertNumberedList(device.database, 105)}`);

  await scrollToRow(90);
  await scrollToRow(96);

  expect(getButton('Listen to Wort 105')).toBeOnTheScreen();
});

describe('search', () => {
  test.each(['KATZ', 'cat'])('for "%s" shows only the matching pair', async (searchQuery) => {
    await openAnimalList(device);

    await searchPairs(searchQuery);

    expect(getButton(/^Listen to/)).toHaveAccessibleName('Listen to Katze');
  });

  test('finds a pair beyond the loaded page', async () => {
    await renderApp(device, `/lists/${await insertNumberedList(device.database, 250)}`);

    await searchPairs('wort 250');

    expect(getButton('Listen to Wort 250')).toBeOnTheScreen();
  });

  test('without a match says so', async () => {
    await openAnimalList(device);

    await searchPairs('%');

    expect(getHeading('No pairs found')).toBeOnTheScreen();
  });

  test('shows every pair again when it is closed', async () => {
    await openAnimalList(device);
    await searchPairs('cat');

    await pressButton('Close search');

    expect(screen.getAllByRole('button', { name: /^Listen to/ })).toHaveLength(5);
  });
});

describe('Listen', () => {
  beforeEach(() => openAnimalList(device));

  test('speaks each side in its own language', async () => {
    await pressButton('Listen to Hund');
    await advanceTime(device, 2000);

    expect(device.outputs).toMatchObject([
      { text: 'Hund', locale: 'de-DE' },
      { text: 'dog', locale: 'en-US' },
    ]);
  });

  test('names a missing voice', async () => {
    device.conditions.missingVoice = 'de';

    await pressButton('Listen to Hund');

    expect(screen.getByText(/^No German voice is installed/)).toBeOnTheScreen();
  });

  test('stops when another screen opens', async () => {
    await pressButton('Listen to Hund');

    await pressButton('Add pair');
    await advanceTime(device, 2000);

    expect(device.getOutputTexts('speech')).toEqual(['Hund']);
  });
});

describe('a swiped row', () => {
  beforeEach(() => openAnimalList(device, { pairCount: 1 }));

  test('opens the editor with Edit', async () => {
    await pressSwipeAction(/^Hund/, 'Edit');

    expect(screen.getByLabelText('Side A · German')).toHaveDisplayValue('Hund');
  });

  test('is removed by Delete', async () => {
    await pressSwipeAction(/^Hund/, 'Delete');

    expect(getHeading('No pairs yet')).toBeOnTheScreen();
  });

  test('returns to the emptied list after Undo', async () => {
    await pressSwipeAction(/^Hund/, 'Delete');

    await pressButton('Undo');

    expect(getButton('Listen to Hund')).toBeOnTheScreen();
  });
});

describe('Delete list', () => {
  beforeEach(() => openAnimalList(device));

  test('warns that there is no cloud copy', async () => {
    await pressButton('More actions');

    await pressButton('Delete list');

    expect(screen.getByText(/There is no cloud copy/)).toBeOnTheScreen();
  });

  test('keeps the list after Cancel', async () => {
    await pressButton('More actions');
    await pressButton('Delete list');

    await pressButton('Cancel');

    expect(await selectRows(device.database, 'list')).toHaveLength(1);
  });

  test('returns to Home without the list', async () => {
    await deleteOpenList();

    expect(getHeading('No lists yet')).toBeOnTheScreen();
  });

  test('shows no flash of the not-found screen', async () => {
    const wasNotFoundShown = watchForText('There’s nothing here');

    await deleteOpenList();

    expect(wasNotFoundShown()).toBe(false);
  });
});
