import { ANDROID_13, createLockedPhoneTimer } from '../../../test/support/doubles/lockedPhone';
import { createSpeechModuleDouble } from '../../../test/support/doubles/speechModuleDouble';

import { recoverSpeechEngine } from './recoverSpeechEngine';

test.each([
  ['rejects the voice query', 1, ['reject']],
  ['never answers the voice query', 1, ['hang']],
  ['lists its voices', 0, []],
  ['is not installed', 0, ['empty']],
])('an engine that %s causes %i reloads', async (_description, expectedReloadCount, voiceQueryFaults) => {
  const timer = createLockedPhoneTimer();
  const speechModule = createSpeechModuleDouble(timer, ANDROID_13, { voiceQueryFaults });
  const reloadApp = jest.fn();

  await timer.awaitResult(recoverSpeechEngine({ speechModule, reloadApp, timer }), 3000);

  expect(reloadApp).toHaveBeenCalledTimes(expectedReloadCount);
});
