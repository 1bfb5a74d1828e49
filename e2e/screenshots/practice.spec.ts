import { test } from '../support/fixtures';
import { createSampleBackup } from '../support/sampleBackup';
import { createPackList, LONG_TEXT_LIST, WARD_LIST } from '../support/sampleLists';

/** Lets the session run until `expectedText` appears, and captures it with the timer frozen. */
async function captureNextState(app, name, expectedText) {
  await app.setCondition('timerSpeed', 'normal');
  await app.page.waitForFunction((text) => {
    if (!document.getElementById('root').innerText.includes(text)) return false;
    // Freezing from inside the page leaves no time for the state to pass.
    const select = document.querySelector('select[name=timerSpeed]');
    select.value = 'frozen';
    return select.dispatchEvent(new Event('change', { bubbles: true }));
  }, expectedText);
  await app.captureState(name, expectedText);
}

async function openProList(app, list) {
  await app.restoreBackup(await createSampleBackup([list], { isPro: true }));
  await app.openList(list.draft.name);
  await app.setCondition('timerSpeed', 'frozen');
}

test('the Mode picker', async ({ app, t }) => {
  await openProList(app, WARD_LIST);
  await app.pressButton(t('list.startPractice'));
  await app.captureState('mode-picker-pro', t('modePicker.title'));
  await app.selectRadio(t('modes.AMBIENT.name'));
  await app.captureState('mode-picker-ambient', t('modePicker.recallPause'));
  await app.selectRadio(t('modes.ACTIVE.name'));
  await app.setCondition('missingVoice', 'de');
  await app.captureState('mode-picker-no-voice', t('modePicker.noVoice.message'));
  await app.setCondition('missingVoice', 'none');
  await app.setCondition('unrecognizedLanguage', 'en');
  await app.captureState('mode-picker-no-recognition', t('modePicker.title'));
  await app.setCondition('unrecognizedLanguage', 'none');
  await app.setCondition('audio', 'audio-unavailable');
  await app.pressButton(t('modePicker.start'));
  await app.captureState('mode-picker-audio-unavailable', t('start.audio.title'));
  await app.pressButton(t('common.dismiss'));
  await app.setCondition('microphone', 'denied');
  await app.pressButton(t('modePicker.start'));
  await app.captureState('mode-picker-microphone-denied', t('start.microphone.title'));
  await app.pressButton(t('common.dismiss'));
  await app.setCondition('recognitionSupport', 'downloadable');
  await app.pressButton(t('modePicker.start'));
  await app.captureState('mode-picker-model-download', t('start.allowOnline'));
  await app.pressButton(t('common.notNow'));
  await app.setCondition('recognitionSupport', 'online-only');
  await app.pressButton(t('modePicker.start'));
  await app.captureState('mode-picker-online-consent', t('start.allowOnline'));
});

test('the Mode picker for a short list without a language', async ({ app, t }) => {
  await openProList(app, { draft: { ...WARD_LIST.draft, langB: null }, pairs: WARD_LIST.pairs.slice(0, 3) });
  await app.pressButton(t('list.startPractice'));
  await app.captureState('mode-picker-tap-disabled', t('modePicker.tooFewPairs', { minimum: 4 }));
});

test('Active', async ({ app, t }) => {
  await openProList(app, WARD_LIST);
  await app.startSession('ACTIVE');
  await app.captureState('session-active-speaking', t('session.speaking'));
  await app.sayAnswer('blood');
  await captureNextState(app, 'session-active-listening', t('session.listening'));
  await app.sayAnswer('blood pressure');
  await captureNextState(app, 'session-active-correct', t('session.correct'));
  await app.sayAnswer('takeover');
  await captureNextState(app, 'session-active-wrong', t('session.heard', { heard: 'takeover' }));
  await captureNextState(app, 'session-active-after-wrong', t('session.regradePrevious'));
  await captureNextState(app, 'session-active-silent', t('session.noAnswer'));
  await app.setCondition('timerSpeed', 'fast');
  await app.captureState('session-paused-silence', t('session.discardSilences'));
  await app.setCondition('timerSpeed', 'frozen');
  await app.pressButton(t('session.discardSilences'));
  await app.pressButton(t('session.pause'));
  await app.captureState('session-paused-user', t('session.pauses.user.message'));
  await app.pressButton(t('session.resume'));
  await app.panel.getByText('Incoming call').click();
  await app.captureState('session-paused-call', t('session.pauses.interruption.message'));
  await app.setCondition('recognitionFailure', 'transient');
  await app.pressButton(t('session.resume'));
  await captureNextState(app, 'session-paused-error', t('session.pauses.recognition-failed.message'));
  await app.pressButton(t('session.stop'));
  await app.captureState('summary-stopped-early', t('summary.titles.stopped'));
});

test('the ungraded modes', async ({ app, t }) => {
  await openProList(app, WARD_LIST);
  await app.startSession('AMBIENT');
  await captureNextState(app, 'session-ambient-recall', t('session.recalling'));
  await captureNextState(app, 'session-ambient-answer', 'blood pressure');
  await app.setCondition('timerSpeed', 'fast');
  await app.captureState('summary-ambient', t('summary.titles.heard'));
  await app.pressButton(t('common.done'));
  await app.setCondition('timerSpeed', 'frozen');
  await app.startSession('FOLLOW');
  await app.captureState('session-follow-speaking', t('session.speaking'));
  await captureNextState(app, 'session-follow-listening', t('session.repeating'));
});

test('Tap', async ({ app, t }) => {
  await openProList(app, { ...WARD_LIST, pairs: WARD_LIST.pairs.slice(0, 4) });
  await app.startSession('TAP');
  await app.captureState('session-tap-unanswered', 'der Blutdruck');
  await app.pressButton('blood pressure');
  await app.captureState('session-tap-right', 'der Blutdruck');
  await app.pressButton(t('session.pause'));
  await app.captureState('session-tap-paused', t('session.tapPaused'));
  await app.pressButton(t('session.resume'));
  await app.pressButton('dressing change');
  await app.captureState('session-tap-wrong', 'die Übergabe');
  await app.pressButton(t('common.continue'));
  await app.setCondition('timerSpeed', 'fast');
  await app.pressButton('injection; syringe');
  await app.getText('der Verbandwechsel').waitFor();
  await app.pressButton('dressing change');
  await app.captureState('summary-some-missed', t('summary.titles.good'));
});

for (const [name, list] of [
  ['long-text', LONG_TEXT_LIST],
  ['arabic-thai', createPackList('العبارات الأولى', 'firstPhrases-ar-th')],
  ['japanese-malayalam', createPackList('日本語 N5', 'firstPhrases-ja-ml')],
]) {
  test(`a list of ${name}`, async ({ app, t }) => {
    await openProList(app, list);
    await app.captureState(`text-${name}-list`, list.draft.name);
    await app.startSession('TAP');
    await app.captureState(`text-${name}-tap`, t('common.continue'));
    await app.pressButton(t('session.stop'));
    await app.pressButton(t('common.done'));
    await app.startSession('ACTIVE');
    await app.pressButton(t('session.skip'));
    await app.captureState(`text-${name}-active`, t('session.skipped'));
  });
}
