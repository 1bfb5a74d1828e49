import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { createAnkiPackage, createBasicDeck } from '../../test/support/ankiPackage';
import { test } from '../support/fixtures';
import { createSampleBackup } from '../support/sampleBackup';
import { LARGE_LIST, WARD_LIST } from '../support/sampleLists';

async function downloadFile(app, buttonName) {
  const download = app.page.waitForEvent('download');
  await app.pressRow(buttonName);
  return readFile(await (await download).path());
}

test('a current Anki package is read through expo-sqlite', async ({ app }) => {
  await app.pressButton('Import');

  await app.chooseFile('Ward.apkg', await createAnkiPackage(createBasicDeck([['<b>der Puls</b>', 'pulse']])));

  await expect(app.getText('der Puls')).toHaveText('der Puls');
});

test('the share file of a list of 5,000 pairs imports whole', async ({ app }) => {
  await app.restoreBackup(await createSampleBackup([LARGE_LIST]));
  await app.openList('Times tables');
  await app.pressButton('Share');
  const shareFile = await downloadFile(app, 'Share file');

  await app.open('/import');
  await app.chooseFile('shared.json', shareFile);
  await app.pressButton('Save');

  await expect(app.getText('5,000 new')).toBeVisible();
});

test('an export brings a list back after "Delete all"', async ({ app }) => {
  await app.restoreBackup(await createSampleBackup([WARD_LIST], { hasHistory: true }));
  const expectedLabel = await app.getControl('button', 'Ward words,').getAttribute('aria-label');
  await app.pressButton('Settings');
  const backup = await downloadFile(app, 'Export all');
  await app.pressButton('Delete all');
  await app.pressButton('Delete everything');
  await app.getText('No lists yet').waitFor();

  await app.restoreBackup(backup);

  await expect(app.getControl('button', 'Ward words,')).toHaveAccessibleName(expectedLabel);
});
