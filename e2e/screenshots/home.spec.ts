import { readFileSync } from 'node:fs';

import appConfig from '../../app.json';
import { test } from '../support/fixtures';
import { createSampleBackup } from '../support/sampleBackup';
import { createPackList, WARD_LIST } from '../support/sampleLists';

test('the splash screen, as app.json configures it', async ({ page }, { project }) => {
  const [, splash] = appConfig.expo.plugins.find(([name]) => name === 'expo-splash-screen');
  await page.setViewportSize({ width: project.metadata.phoneWidth, height: page.viewportSize().height });
  await page.setContent(`
    <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${splash.backgroundColor}">
      <img width="${splash.imageWidth}" src="data:image/png;base64,${readFileSync(splash.image, 'base64')}">`);
  await page.screenshot({ path: `${project.name}/launch-splash.png` });
});

test('launch failures', async ({ app, t }) => {
  await app.open('/unknown');
  await app.captureState('launch-unknown-link', t('errors.notFound.title'));
  await app.setCondition('storage', 'unreadable');
  await app.open('/');
  await app.captureState('launch-database-failed', t('errors.launch.title'));
  await app.setCondition('storage', 'working');
  await app.pressButton(t('common.retry'));
  await app.captureState('home-empty', t('home.empty.title'));
  await app.setCondition('camera', 'crashing');
  await app.pressButton(t('home.scan'));
  await app.page.addStyleTag({ content: '#error-overlay, #error-toast { display: none !important }' });
  await app.captureState('launch-unexpected-error', t('errors.unexpected.title'));
  // React logs the simulated error.
  app.consoleErrors.length = 0;
});

test('Home with history', async ({ app, t }) => {
  const lists = [
    createPackList('Vital signs', 'vitalSigns-de-en'),
    createPackList('Spanish basics', 'food-es-en'),
    createPackList('Anatomy', 'anatomy-en-en'),
  ];
  await app.restoreBackup(await createSampleBackup(lists, { hasHistory: true }));
  await app.captureState('home-due', t('home.due.start'));
  await app.getControl('link').click();
  await app.captureState('progress-history', t('progress.calendar'));
  await app.pressButton(t('common.back'));
  await app.openList('Vital signs');
  await app.captureState('list-pairs', 'Vital signs');
  await app.setCondition('storage', 'unreadable');
  await app.captureState('error-reload-failed', t('errors.reload'));
  await app.pressButton(t('list.startPractice'));
  await app.getText(t('errors.reload')).waitFor({ state: 'hidden' });
  await app.captureState('error-read-failed', t('errors.read.title'));
});

test('Home after the free sessions', async ({ app, t }) => {
  await app.restoreBackup(await createSampleBackup([{ ...WARD_LIST, pairs: WARD_LIST.pairs.slice(0, 1) }]));
  await app.getControl('link').click();
  await app.captureState('progress-empty', t('progress.empty.title'));
  await app.pressButton(t('common.back'));
  await app.setCondition('timerSpeed', 'fast');
  await app.openList('Ward words');
  await app.sayAnswer('blood pressure');
  await app.startSession('ACTIVE');
  await app.captureState('summary-all-correct', t('summary.titles.perfect'));
  await app.pressButton(t('common.done'));
  await app.pressButton(t('list.startPractice'));
  await app.captureState('mode-picker-nothing-due', t('modePicker.nothingDue'));
  await app.pressButton(t('common.close'));
  await app.pressButton(t('common.back'));
  await app.captureState('home-nothing-due', t('home.due.nothing'));
  await app.openList('Ward words');
  await app.startSession('ACTIVE');
  await app.pressButton(t('common.done'));
  await app.startSession('ACTIVE');
  await app.pressButton(t('common.done'));
  await app.startSession('ACTIVE');
  await app.captureState('upgrade-from-limit', t('upgrade.reasons.daily-limit'));
  await app.open('/');
  await app.captureState('home-no-sessions-left', t('common.sessionsLeft', { count: 0 }));
});
