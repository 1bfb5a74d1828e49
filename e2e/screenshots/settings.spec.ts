import { test } from '../support/fixtures';
import { createSampleBackup } from '../support/sampleBackup';
import { createPackList, WARD_LIST } from '../support/sampleLists';

test('Upgrade', async ({ app, t }) => {
  await app.open('/upgrade?reason=locked-mode');
  await app.captureState('upgrade-from-locked-mode', t('upgrade.reasons.locked-mode'));
  await app.pressButton(t('upgrade.restore'));
  await app.captureState('upgrade-restore-form', t('upgrade.restoreHint'));
  await app.enterText(t('upgrade.reference'), '7K3M-Q0ZD-1XV8-HW4T-B9RC');
  await app.pressButton(t('upgrade.restoreAction'));
  await app.captureState('upgrade-unknown-reference', t('upgrade.results.unknownReference'));
  await app.pressButton(t('common.back'));
  await app.setCondition('purchaseOutcome', 'inProgress');
  await app.pressRow('€');
  await app.captureState('upgrade-in-progress', t('upgrade.inProgress'));
  await app.setCondition('purchaseOutcome', 'declined');
  await app.captureState('upgrade-declined', t('upgrade.results.declined'));
  await app.setCondition('purchaseOutcome', 'unreachable');
  await app.pressRow('€');
  await app.captureState('upgrade-unreachable', t('upgrade.results.unreachable'));
  await app.setCondition('purchaseOutcome', 'paid');
  await app.pressRow('€');
  await app.captureState('upgrade-success', t('upgrade.success.title'));
});

test('Settings', async ({ app, t }) => {
  await app.restoreBackup(
    await createSampleBackup([WARD_LIST, createPackList('Pagkain', 'food-de-fil')], { isPro: true }),
  );
  await app.setCondition('missingVoice', 'fil');
  await app.pressButton(t('common.settings'));
  await app.captureState('settings-main', t('settings.speechRate'));
  await app.pressRow(t('settings.voices.automatic'));
  await app.captureState('settings-voice-picker', t('settings.voices.automaticDetail'));
  await app.pressButton(t('common.done'));
  await app.pressRow(t('settings.voices.missing'));
  await app.captureState('settings-no-voice', t('modePicker.noVoice.title', { languages: 'Filipino' }));
  await app.pressButton(t('common.done'));
  await app.getControl('switch', t('settings.reminder.title')).click();
  await app.pressRow('08:00');
  await app.captureState('settings-reminder-time', '06:30');
  await app.selectRadio('06:30');
  await app.captureState('settings-reminder', t('settings.reminder.message'));
  await app.captureState('settings-data', t('about.title'));
  await app.pressButton(t('settings.data.delete'));
  await app.captureState('settings-delete-all', t('settings.data.deleteMessage'));
  await app.pressButton(t('common.cancel'));
  await app.pressButton(t('about.title'));
  await app.captureState('settings-about', t('about.privacy.title'));
  await app.captureState('settings-about-credits', t('about.credits.title'));
});
