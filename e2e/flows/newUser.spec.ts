import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import { WARD_LIST } from '../support/sampleLists';

const SESSION_TIMEOUT_MS = 60_000;

test.beforeEach('type in ten pairs', async ({ app }) => {
  await app.pressButton('New list');
  await app.enterText('Name', 'Ward words');
  await app.pressRow('Side A language');
  await app.selectRadio('German');
  await app.pressButton('Create list');
  await app.pressButton('Add pair');
  for (const { a, b } of WARD_LIST.pairs) {
    await app.enterText('Side A', a);
    await app.enterText('Side B', b);
    await app.pressButton('Save & next');
    await app.getText(`Saved: ${a}`).waitFor();
  }
  await app.pressButton('Close');
});

async function startProSession(app, modeName) {
  await app.pressButton('Start practice');
  await app.selectRadio(modeName);
  await app.pressRow('Buy Pro');
  await app.pressButton('Continue');
  await app.setCondition('timerSpeed', 'fast');
  await app.pressButton('Start');
}

async function completeTapSession(app) {
  await app.startSession('TAP');
  for (const { a, b } of WARD_LIST.pairs) {
    await app.getText(a).waitFor();
    await app.pressButton(b);
  }
  await app.getControl('button', 'Done').waitFor();
}

test('an Active session ends with a spoken score', async ({ app }) => {
  await app.startSession('ACTIVE');

  for (const { a, b } of WARD_LIST.pairs) {
    await app.getText(a).waitFor();
    await app.sayAnswer(b.split(';')[0]);
  }

  await expect(app.panel.getByRole('listitem').last()).toContainText('Session complete. 10 of 10 correct.');
});

for (const modeName of ['Ambient', 'Follow']) {
  test(`a session in ${modeName} runs through all pairs`, async ({ app }) => {
    await startProSession(app, modeName);

    await expect(app.panel.getByRole('listitem').last()).toContainText('You heard 10 pairs.', {
      timeout: SESSION_TIMEOUT_MS,
    });
  });
}

test('a Tap session ends with its summary', async ({ app }) => {
  await completeTapSession(app);

  await expect(app.getText('All correct')).toBeVisible();
});

test('progress is kept after a reload', async ({ app }) => {
  await completeTapSession(app);

  await app.open('/');
  await app.openList('Ward words');

  await expect(app.getText('10 learning')).toBeVisible();
});
