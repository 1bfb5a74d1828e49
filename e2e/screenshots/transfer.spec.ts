import { rm, writeFile } from 'node:fs/promises';

import { zipSync } from 'fflate';

import { encodeQrPayload } from '../../src/domain/share/qrPayload';
import { test } from '../support/fixtures';
import { createSampleBackup } from '../support/sampleBackup';
import { WARD_LIST } from '../support/sampleLists';

const CSV_TEXT = `Deutsch;English
das Fieber;fever
der Husten;cough
die Narbe;
die Wunde;wound
schwindlig;dizzy
der Rollstuhl;wheelchair
die Salbe;ointment
;plaster
der Verband;bandage
die Krücke;crutch`;

const TEXT_BY_AMBIGUITY_NAME = {
  delimiter: 'weder - noch = neither nor\nentweder - oder = either or',
  'line-break': 'der Arzt, die Ärztin\ndoctor, physician\n\nder Pfleger, die Pflegerin\nnurse, carer',
  romanization: 'вода,voda,water\nхлеб,khleb,bread\nврач,vrach,doctor',
};

const CONTENT_BY_ERROR_KIND = {
  'unsupported-encoding': Buffer.from('die Übergabe;handover', 'latin1'),
  'too-many-rows': 'Hund,dog\n'.repeat(6200),
  'no-pairs': '\n',
  corrupt: '{"format":"pairs-share","version":1,"pai',
  'newer-version': '{"format":"pairs-share","version":2}',
  'spreadsheet-workbook': zipSync({ 'xl/workbook.xml': new Uint8Array(1) }),
  'other-app-archive': zipSync({ 'cards.xml': new Uint8Array(1) }),
  'unsupported-format': '%PDF-1.7',
  'file-too-large': Buffer.alloc(20_000_001, 'a'),
};

test('the import preview', async ({ app, t, page }) => {
  await app.pressButton(t('home.import'));
  await app.captureState('import-choose', t('import.heading'));
  await app.pressButton('Anki');
  await app.captureState('import-help', t('import.help.anki.steps'));
  await app.pressButton(t('common.done'));
  const fileChooser = page.waitForEvent('filechooser');
  await app.pressButton(t('import.pickFile'));
  await app.captureState('import-progress', t('import.reading.title'));
  await (await fileChooser).setFiles({ name: 'Kapitel 4.csv', mimeType: 'text/csv', buffer: Buffer.from(CSV_TEXT) });
  await app.captureState('import-preview', 'Kapitel 4.csv');
  await app.pressButton(`${t('common.sideA')}: Deutsch`);
  await app.captureState('import-column-mapping', 'fever');
  await app.pressButton(t('common.dismiss'));
  await app.pressButton(t('import.showMorePairs'));
  await app.captureState('import-skipped-rows', t('import.skipped', { count: 2 }));
  await app.captureState('import-format-options', t('import.html.message'));
});

test('ambiguous input', async ({ app, t }) => {
  await app.pressButton(t('home.import'));
  for (const [ambiguityName, text] of Object.entries(TEXT_BY_AMBIGUITY_NAME)) {
    await app.chooseFile('Kapitel 4.txt', text);
    await app.captureState(`import-ambiguous-${ambiguityName}`, t('import.ambiguity.title'));
    await app.pressButton(t('import.startOver'));
  }
});

test('the import errors', async ({ app, t }) => {
  await app.pressButton(t('home.import'));
  const decompressionBomb = zipSync({ 'collection.anki2': new Uint8Array(100_000_001) }, { level: 1 });
  for (const [errorKind, content] of Object.entries({
    ...CONTENT_BY_ERROR_KIND,
    'decompressed-too-large': decompressionBomb,
  })) {
    await app.chooseFile('input', content);
    await app.captureState(`import-error-${errorKind}`, t(`importErrors.${errorKind}.title`));
  }
});

test('the errors of opening a file', async ({ app, t, page }, testInfo) => {
  // Playwright sends a buffer of this size only as a file.
  const packagePath = testInfo.outputPath('deck.apkg');
  await writeFile(packagePath, Buffer.alloc(150_000_001));
  await app.pressButton(t('home.import'));
  const fileChooser = page.waitForEvent('filechooser');
  await app.pressButton(t('import.pickFile'));
  await (await fileChooser).setFiles(packagePath);
  await app.captureState('import-error-package-too-large', t('importErrors.package-too-large.title'));
  await rm(packagePath);
  await page.evaluate(() => void (File.prototype.bytes = () => Promise.reject(new Error('simulated read error'))));
  await app.chooseFile('input', 'Hund,dog');
  await app.captureState('import-error-unreadable', t('importErrors.unreadable.title'));
});

test('restoring a backup', async ({ app, t }) => {
  const backupText = await createSampleBackup([WARD_LIST], { hasHistory: true });
  await app.restoreBackup(backupText);
  await app.pressButton(t('common.settings'));
  await app.pressButton(t('settings.data.restore'));
  await app.captureState('import-backup-choose', t('backup.chooser.message'));
  await app.chooseFile('backup.jsonl', backupText);
  await app.captureState('import-backup-preview', t('backup.replaces', { count: 1 }));
});

test('Scan code', async ({ app, t }) => {
  await app.pressButton(t('home.scan'));
  await app.captureState('scan-permission', t('scan.requestable.title'));
  await app.setCondition('camera', 'denied');
  await app.captureState('scan-denied', t('scan.denied.title'));
  await app.setCondition('camera', 'granted');
  await app.captureState('scan-viewfinder', t('scan.hint'));
  await app.submitPanelField('QR payload', 'https://example.com');
  await app.captureState('scan-not-a-list-code', t('scan.invalid.title'));
  await app.submitPanelField('QR payload', encodeQrPayload(WARD_LIST.draft, WARD_LIST.pairs).payload);
  await app.captureState('scan-preview', 'der Blutdruck');
});
