import { ANDROID_12, ANDROID_13, IOS } from '../../../test/support/doubles/lockedPhone';
import { createRecognizerFixture } from '../../../test/support/doubles/recognizerFixture';

// The double has an on-device model for de-DE, supports fr-FR without one, and does not list sq-AL.

describe('getSupport', () => {
  test.each([
    [ANDROID_13, 'de-DE', 'on-device'],
    [ANDROID_13, 'fr-FR', 'downloadable'],
    [ANDROID_13, 'sq-AL', 'online-only'],
    [ANDROID_12, 'de-DE', 'online-only'],
    [IOS, 'de-DE', 'on-device'],
    [IOS, 'sq-AL', 'unavailable'],
  ])('on %j, %s is "%s"', async (platform, locale, expectedSupport) => {
    const { recognizer } = createRecognizerFixture({ platform });

    expect(await recognizer.getSupport(locale)).toBe(expectedSupport);
  });

  test('an Android phone without a recognition service gives "unavailable"', async () => {
    const { recognizer } = createRecognizerFixture({ platform: ANDROID_12, isRecognitionAvailable: false });

    expect(await recognizer.getSupport('de-DE')).toBe('unavailable');
  });

  test.each(['reject', 'hang'])('a locale query with the fault "%s" claims no on-device model', async (localeQuery) => {
    const { timer, recognizer } = createRecognizerFixture({ localeQuery });

    expect(await timer.awaitResult(recognizer.getSupport('de-DE'), 3000)).toBe('online-only');
  });

  test('a model that was installed since the last query is found', async () => {
    const { recognizer, recognitionModule } = createRecognizerFixture();
    await recognizer.getSupport('fr-FR');

    recognitionModule.behavior.onDeviceLocales = ['fr-FR'];

    expect(await recognizer.getSupport('fr-FR')).toBe('on-device');
  });
});

describe('downloadModel', () => {
  test.each([
    ['download_success', 'installed'],
    ['download_scheduled', 'started'],
    ['opened_dialog', 'started'],
    ['hang', 'started'],
    ['reject', 'failed'],
  ])('the status "%s" gives "%s"', async (downloadStatus, expectedResult) => {
    const { timer, recognizer } = createRecognizerFixture({ downloadStatus });

    expect(await timer.awaitResult(recognizer.downloadModel('fr-FR'), 30_000)).toBe(expectedResult);
  });

  test.each([IOS, ANDROID_12])('on %j a download fails', async (platform) => {
    const { recognizer } = createRecognizerFixture({ platform });

    expect(await recognizer.downloadModel('fr-FR')).toBe('failed');
  });

  test('the next recognition uses the downloaded model', async () => {
    const { recognizer, startListening } = createRecognizerFixture();
    await recognizer.downloadModel('fr-CA');

    const { listener } = await startListening({ locale: 'fr-CA' });

    expect(listener.onReady).toHaveBeenCalled();
  });
});

describe('locale matching', () => {
  test.each([
    ['de-DE', ['de-AT', 'de-DE'], 'de-DE'],
    ['de_DE', ['de-AT', 'de-DE'], 'de-DE'],
    ['en-GB', ['de-DE', 'en-US'], 'en-US'],
    ['he-IL', ['iw-IL'], 'iw-IL'],
    ['ar-001', ['ar-SA'], 'ar-SA'],
    ['zh-CN', ['zh-HK', 'cmn-Hant-TW', 'cmn-Hans-CN'], 'cmn-Hans-CN'],
  ])('%s among %j selects %s', async (locale, onDeviceLocales, expectedLocale) => {
    const { recognitionModule, startListening } = createRecognizerFixture({ onDeviceLocales });

    await startListening({ locale });

    expect(recognitionModule.requests).toMatchObject([{ lang: expectedLocale }]);
  });
});

describe('without consent to online recognition', () => {
  test.each([IOS, ANDROID_13, ANDROID_12])('on %j a missing model gives "service-unavailable"', async (platform) => {
    const { startListening } = createRecognizerFixture({ platform });

    const { listener } = await startListening({ locale: 'fr-FR' });

    expect(listener.onFailure.mock.calls).toEqual([['service-unavailable']]);
  });

  test('Android 12 gets no request, since it may ignore the on-device requirement', async () => {
    const { recognitionModule, startListening } = createRecognizerFixture({ platform: ANDROID_12 });

    await startListening();

    expect(recognitionModule.requests).toEqual([]);
  });

  test.each([IOS, ANDROID_13])('on $os a refused on-device request is not repeated online', async (platform) => {
    const { timer, recognitionModule, startListening } = createRecognizerFixture({
      platform,
      startError: 'service-not-allowed',
    });

    await startListening();
    await timer.advanceTime(6000);

    expect(recognitionModule.requests).toMatchObject([{ requiresOnDeviceRecognition: true }]);
  });

  test('a locale that was recognized online before the consent was revoked stays on the device', async () => {
    const { timer, recognitionModule, startListening } = createRecognizerFixture({ platform: IOS });
    await startListening({ locale: 'fr-FR', isOnline: true });
    await timer.advanceTime(1000);

    await startListening({ locale: 'fr-FR', isOnline: false });
    await timer.advanceTime(6000);

    expect(recognitionModule.requests.slice(2)).toMatchObject([{ requiresOnDeviceRecognition: true }]);
  });
});

describe('with consent to online recognition', () => {
  test.each([IOS, ANDROID_13])('on $os an on-device model is still preferred', async (platform) => {
    const { recognitionModule, startListening } = createRecognizerFixture({ platform });

    await startListening({ isOnline: true });

    expect(recognitionModule.requests).toMatchObject([{ requiresOnDeviceRecognition: true }]);
  });

  test.each([IOS, ANDROID_13, ANDROID_12])('on %j a locale without a model is recognized', async (platform) => {
    const { timer, startListening } = createRecognizerFixture({ platform });

    const { listener } = await startListening({ locale: 'fr-FR', isOnline: true });
    await timer.advanceTime(500);

    expect(listener.onReady).toHaveBeenCalled();
  });

  test('iOS tries a missing on-device model only once', async () => {
    const { timer, recognitionModule, startListening } = createRecognizerFixture({ platform: IOS });
    await startListening({ locale: 'fr-FR', isOnline: true });
    await timer.advanceTime(1000);

    await startListening({ locale: 'fr-FR', isOnline: true });
    await timer.advanceTime(1000);

    expect(recognitionModule.requests.map((request) => request.requiresOnDeviceRecognition)).toEqual([
      true,
      false,
      false,
    ]);
  });
});
