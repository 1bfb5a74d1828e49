import { test } from '../support/fixtures';
import { createSampleBackup } from '../support/sampleBackup';
import { LARGE_LIST, WARD_LIST } from '../support/sampleLists';

test('the list form', async ({ app, t }) => {
  await app.pressButton(t('home.newList'));
  await app.captureState('list-form-empty', t('listForm.create'));
  await app.pressButton(t('listForm.create'));
  await app.captureState('list-form-invalid-name', t('listForm.nameRequired'));
  await app.enterText(t('listForm.name'), 'Ward words');
  await app.pressRow(t('listForm.langA'));
  await app.captureState('list-form-languages', t('languages.noneDetail'));
  await app.enterText(t('languages.search'), 'de');
  await app.captureState('list-form-language-search', 'Nederlands');
  await app.selectRadio('Deutsch');
  await app.captureState('list-form-filled', t('listForm.newTitle'));
  await app.setCondition('storage', 'full');
  await app.pressButton(t('listForm.create'));
  await app.captureState('error-write-failed', t('errors.write'));
  await app.setCondition('storage', 'working');
  await app.pressButton(t('common.retry'));
  await app.captureState('list-no-pairs', t('list.empty.title'));
});

test('the pair editor', async ({ app, t }) => {
  await app.restoreBackup(await createSampleBackup([WARD_LIST]));
  await app.openList('Ward words');
  await app.getText('die Übergabe').click();
  await app.captureState('pair-editor-edit', t('pairForm.editTitle'));
  await app.pressButton(t('common.close'));
  await app.pressButton(t('list.addPair'));
  await app.captureState('pair-editor-new', t('pairForm.newTitle'));
  await app.enterText(t('common.sideA'), 'der Puls');
  await app.enterText(t('common.sideB'), 'pulse');
  await app.pressButton(t('pairForm.saveAndNext'));
  await app.captureState('pair-editor-saved', t('pairForm.saved', { a: 'der Puls', b: 'pulse' }));
  await app.enterText(t('common.sideA'), 'die Spritze');
  await app.enterText(t('common.sideB'), 'injection; syringe');
  await app.pressButton(t('common.save'));
  await app.captureState('pair-editor-duplicate', t('pairForm.duplicate'));
  await app.enterText(t('common.sideA'), 'Bitte klingeln Sie. '.repeat(11));
  await app.captureState('pair-editor-too-long', t('common.tooLong', { length: 219, limit: 200 }));
  await app.pressButton(t('common.close'));
  await app.captureState('pair-editor-discard', t('common.discard.title'));
});

test('List detail', async ({ app, t, page }) => {
  await app.restoreBackup(await createSampleBackup([WARD_LIST], { hasHistory: true, isPro: true }));
  await app.captureState('home-pro', t('home.title'));
  await app.openList('Ward words');
  await app.getText('die Übergabe').hover();
  const { x, y } = await app.getText('die Übergabe').boundingBox();
  await page.mouse.move(x + 200, y);
  await page.mouse.down();
  await page.mouse.move(x, y, { steps: 12 });
  await page.mouse.up();
  await app.captureState('list-swipe-actions', t('common.delete'));
  await app.pressButton(t('common.delete'));
  await app.captureState('list-pair-deleted', t('list.pairDeleted'));
  await app.pressButton(t('common.undo'));
  await app.pressButton(t('list.search'));
  await app.enterText(t('list.search'), 'die');
  await app.captureState('list-search', 'die Salbe');
  await app.enterText(t('list.search'), 'Narkose');
  await app.captureState('list-search-no-results', t('list.noResults.title'));
  await app.pressButton(t('common.closeSearch'));
  await app.pressButton(t('share.title'));
  await app.captureState('share-qr-code', t('share.file'));
  await app.pressButton(t('common.close'));
  await app.pressButton(t('list.menu'));
  await app.captureState('list-menu', t('list.rename'));
  await app.pressButton(t('listForm.editTitle'));
  await app.captureState('list-form-settings', t('common.save'));
  await app.pressButton(t('common.close'));
  await app.pressButton(t('list.menu'));
  await app.pressButton(t('list.delete.action'));
  await app.captureState('list-delete-confirmation', t('list.delete.message'));
});

test('a list of 5,000 pairs', async ({ app, t }) => {
  await app.restoreBackup(await createSampleBackup([LARGE_LIST]));
  await app.openList('Times tables');
  await app.captureState('list-5000-pairs', 'Times tables');
  await app.pressButton(t('share.title'));
  await app.captureState('share-too-large', t('share.tooLarge.title'));
});

test('the Library', async ({ app, t }) => {
  await app.pressButton(t('home.library'));
  await app.captureState('library-packs', t('topics.vitalSigns'));
  await app.pressRow(t('library.speaking'));
  await app.captureState('library-language-chooser', 'Bosanski');
  await app.selectRadio('Română');
  await app.pressButton(t('library.search'));
  await app.enterText(t('library.search'), 'Zeppelin');
  await app.captureState('library-no-results', t('library.noResults.title'));
  await app.pressButton(t('common.closeSearch'));
  await app.pressRow(t('topics.vitalSigns'));
  await app.captureState('library-preview', t('library.add'));
  await app.pressButton(t('library.add'));
  await app.captureState('mode-picker-free', t('modePicker.title'));
  await app.open('/library');
  await app.captureState('library-added', t('topics.vitalSigns'));
  await app.pressRow(t('topics.vitalSigns'));
  await app.captureState('library-preview-added', t('library.alreadyAdded'));
});
