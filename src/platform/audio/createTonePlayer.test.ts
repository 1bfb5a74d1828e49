import { createActiveSessionFixture } from '../../../test/support/doubles/audioSessionFixture';
import { IOS } from '../../../test/support/doubles/lockedPhone';

test.each(['listening', 'correct', 'wrong'])('the tone "%s" starts synchronously', async (tone) => {
  const { audioModule, audioSession } = await createActiveSessionFixture(IOS);

  audioSession.playTone(tone);

  expect(audioModule.state.playedTones).toEqual([tone]);
});

test.each([
  [100, 'pending'],
  [210, undefined],
])('after %i ms of a 200 ms tone, playTone is %s', async (elapsedMs, expectedResult) => {
  const { timer, audioSession } = await createActiveSessionFixture(IOS);

  expect(await timer.awaitResult(audioSession.playTone('correct'), elapsedMs)).toBe(expectedResult);
});

test('a tone that never ends resolves after 1 s', async () => {
  const { timer, audioModule, audioSession } = await createActiveSessionFixture(IOS);
  audioModule.behavior.canPlay = false;

  expect(await timer.awaitResult(audioSession.playTone('correct'), 1000)).toBeUndefined();
});

test('a finished tone is rewound for its next use', async () => {
  const { timer, audioModule, audioSession } = await createActiveSessionFixture(IOS);

  await timer.awaitResult(audioSession.playTone('correct'), 300);

  expect(audioModule.playersBySource.get('correct').seekTo).toHaveBeenCalledWith(0, 0, 0);
});

test('a paused session plays no tone', async () => {
  const { audioModule, audioSession } = await createActiveSessionFixture(IOS);
  audioSession.pause();

  await audioSession.playTone('wrong');

  expect(audioModule.state.playedTones).toEqual([]);
});

test.each(['silence', 'listening', 'correct', 'wrong'])(
  'the player of "%s" keeps the audio session active',
  async (source) => {
    const { audioModule } = await createActiveSessionFixture(IOS);

    expect(audioModule.playersBySource.get(source).options.keepAudioSessionActive).toBe(true);
  },
);
