import { screen } from '@testing-library/react-native';

import { enterText, pressButton, renderApp, setSwitch } from '../support/renderApp';
import { selectPair, selectRows } from '../support/sampleData';
import { createTestDevice } from '../support/testDevice';

import { getButton, getHeading } from './support/elements';
import { openAnimalList, pickFile, selectOption } from './support/userFlows';

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

const PASTE_LABEL = 'Paste text, one pair per line';

async function previewText(text) {
  await renderApp(device, '/import');
  await enterText(PASTE_LABEL, text);
  await pressButton('Preview');
}

test.each([
  ['Split at “=”', 'weder - noch = neither nor\nje - desto = the more', { a: 'weder - noch', b: 'neither nor' }],
  ['Read one side per line', 'Arzt, Ärztin\ndoctor, medic\n\nArm, Arme\narm, arms', { a: 'Arzt, Ärztin' }],
  ['Swap side B and note', 'вода,voda,water\nхлеб,khleb,bread', { b: 'water', note: 'voda' }],
])('"%s" applies the other reading of ambiguous text', async (buttonName, text, expectedPair) => {
  await previewText(text);

  await pressButton(buttonName);
  await pressButton(/^Create list/);

  expect((await selectRows(device.database, 'pair'))[0]).toMatchObject(expectedPair);
});

describe('a picked file', () => {
  beforeEach(async () => {
    await renderApp(device, '/import');
    await pickFile(device, 'Colours.csv', 'German,English,French\nrot,red,rouge\nblau,blue,bleu\n');
  });

  async function createList() {
    await pressButton(/^Create list/);
    const [list] = await selectRows(device.database, 'list');
    const [firstPair] = await selectRows(device.database, 'pair');
    return { ...list, firstPair };
  }

  test('is saved with the suggestions', async () => {
    expect(await createList()).toMatchObject({ name: 'Colours', langA: 'de', langB: 'en' });
  });

  test('is saved with swapped sides', async () => {
    await pressButton('Swap sides');

    expect(await createList()).toMatchObject({ langA: 'en', firstPair: { a: 'red', b: 'rot' } });
  });

  test('takes the language of a newly chosen column', async () => {
    await selectOption(/^Side B:/, /^French/);

    expect(await createList()).toMatchObject({ langB: 'fr', firstPair: { b: 'rouge' } });
  });

  test('swaps the sides when side A gets the column of side B', async () => {
    await selectOption(/^Side A:/, /^English/);

    expect((await createList()).firstPair).toMatchObject({ a: 'red', b: 'rot' });
  });

  test('takes the note from a chosen column', async () => {
    await selectOption(/^Note:/, /^French/);

    expect((await createList()).firstPair.note).toBe('rouge');
  });

  test('keeps a typed name when a column changes', async () => {
    await enterText('Name', 'Farben');

    await selectOption(/^Side B:/, /^French/);

    expect((await createList()).name).toBe('Farben');
  });

  test('keeps a chosen language when the other column changes', async () => {
    await selectOption(/^Side A language/, /^Dutch/);

    await selectOption(/^Side B:/, /^French/);

    expect(await createList()).toMatchObject({ langA: 'nl', langB: 'fr' });
  });

  test('moves a chosen language with its column when the sides are swapped', async () => {
    await selectOption(/^Side A language/, /^Dutch/);

    await pressButton('Swap sides');

    expect(await createList()).toMatchObject({ langA: 'en', langB: 'nl' });
  });

  test('imports the first row once it is not a header', async () => {
    await setSwitch('Header row', false);

    expect(getButton('Create list with 3 pairs')).toBeOnTheScreen();
  });

  test('needs a name', async () => {
    await enterText('Name', '');

    await pressButton(/^Create list/);

    expect(screen.getByText('Give your list a name.')).toBeOnTheScreen();
  });
});

describe('pasted text', () => {
  test.each([
    ['Row 2 has no side B.', 'rot\tred\nblau\t\ngelb\tyellow'],
    ['Row 2: side A is over 200 characters.', `rot\tred\n${'x'.repeat(201)}\tblue\ngelb\tyellow`],
    ['1 duplicate merged.', 'rot\tred\nrot\tred\ngelb\tyellow'],
  ])('is previewed with the notice "%s"', async (expectedNotice, text) => {
    await previewText(text);

    expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
  });

  test('keeps a custom separator between pairs when the one between sides changes', async () => {
    await previewText('rot, hellQredZblauQblueZgelbQyellow');
    await selectOption(/^Separator between pairs/, 'Custom');
    await enterText('Separator between pairs (custom)', 'Z');

    await selectOption(/^Separator between sides/, 'Custom');
    await enterText('Separator between sides (custom)', 'Q');

    expect(getButton('Create list with 3 pairs')).toBeOnTheScreen();
  });

  test('is still there after Start over', async () => {
    await previewText('rot,red');

    await pressButton('Start over');

    expect(screen.getByLabelText(PASTE_LABEL)).toHaveDisplayValue('rot,red');
  });

  test('is guarded against Close', async () => {
    await previewText('rot,red');

    await pressButton('Close');

    expect(getHeading('Discard your changes?')).toBeOnTheScreen();
  });

  test('is saved without the discard question', async () => {
    await previewText('rot,red');

    await pressButton('Create list with 1 pair');

    expect(getHeading('Imported list')).toBeOnTheScreen();
  });
});

describe('adding to a list', () => {
  beforeEach(async () => {
    await openAnimalList(device, { box: 3 });
    await pressButton('More actions');
    await pressButton('Import pairs');
    await pickFile(device, 'More.csv', 'English,German\ndog,Hund\nmouse,Maus\n');
    await pressButton('Add 2 pairs');
  });

  test('returns to the list', () => {
    expect(screen.getByText('German → English · 6 pairs')).toBeOnTheScreen();
  });

  test('reports the pairs that it already had', () => {
    expect(screen.getByText('1 pair added. 1 was already in the list.')).toBeOnTheScreen();
  });

  test('keeps its progress', async () => {
    expect((await selectPair(device.database, 'Hund')).box).toBe(3);
  });

  test('matches the columns to its languages', async () => {
    expect((await selectPair(device.database, 'Maus')).b).toBe('mouse');
  });
});
