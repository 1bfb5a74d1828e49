import { createTranslator } from '../../src/i18n/createTranslator';
import { launchApp } from '../../src/launch/launchApp';

const FEEDBACK_DURATION_MS = 1000;

/** Launches the app on `device` without its screens, and starts a Tap session on the list. */
export async function startTapSession(device, listId) {
  const { sessionLauncher } = await launchApp(device.services, createTranslator(['en-GB']), 'en-GB');
  const { sessionId } = await sessionLauncher.startSession({
    listId,
    mode: 'TAP',
    selection: { kind: 'scheduled', length: 'ALL' },
    allowsMissingVoice: false,
  });
  const { engine, plan, snapshots } = sessionLauncher.findLiveSession(sessionId);

  async function answerCorrectly() {
    await device.timer.advanceTime(0);
    const { phase, itemIndex } = snapshots.getSnapshot();
    phase.selectChoice(plan.items[itemIndex].pair.b);
    await device.timer.advanceTime(FEEDBACK_DURATION_MS);
  }

  return { engine, getSnapshot: snapshots.getSnapshot, answerCorrectly };
}
