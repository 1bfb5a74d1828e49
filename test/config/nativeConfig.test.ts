import { execFileSync } from 'node:child_process';

const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

let infoPlist;
let entitlements;
let germanInfoPlist;
let manifest;
let application;
let routerOptions;

beforeAll(() => {
  const output = execFileSync(process.execPath, [EXPO_CLI_PATH, 'config', '--type', 'introspect', '--json']);
  const config = JSON.parse(output.toString());
  ({ infoPlist, entitlements } = config._internal.modResults.ios);
  germanInfoPlist = config.locales.de.ios;
  ({ manifest } = config._internal.modResults.android.manifest);
  [application] = manifest.application;
  routerOptions = config.extra.router;
});

function getName(element) {
  return element.$['android:name'];
}

function findServiceAttributes(className) {
  return application.service.find((service) => getName(service).endsWith(`.${className}`)).$;
}

function listPermissions({ isBlocked }) {
  const permissions = manifest['uses-permission'].filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked);
  return permissions.map(getName).sort();
}

function listMimeTypes(action) {
  const intentFilters = application.activity[0]['intent-filter'].filter(
    (filter) => getName(filter.action[0]) === action,
  );
  return intentFilters.flatMap((filter) => filter.data).map(({ $ }) => $['android:mimeType']);
}

test("no link opens the router's list of routes", () => {
  expect(routerOptions.sitemap).toBe(false);
});

describe('Info.plist', () => {
  test('audio is the only background mode', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['audio']);
  });

  test.each([
    ['NSMicrophoneUsageDescription', 'hear your answers'],
    ['NSSpeechRecognitionUsageDescription', 'check your spoken answers'],
    ['NSCameraUsageDescription', 'scan the QR code'],
  ])('%s names its purpose', (key, expectedText) => {
    expect(infoPlist[key]).toContain(expectedText);
  });

  test.each([
    ['NSMicrophoneUsageDescription', 'Das Mikrofon'],
    ['NSSpeechRecognitionUsageDescription', 'Die Spracherkennung'],
    ['NSCameraUsageDescription', 'Die Kamera'],
  ])('%s has a German text', (key, expectedText) => {
    expect(germanInfoPlist[key]).toContain(expectedText);
  });

  test('the app has no push entitlement', () => {
    expect(entitlements).not.toHaveProperty('aps-environment');
  });

  test.each(['public.json', 'public.comma-separated-values-text', 'app.voiceflashcards.apkg'])(
    'the app opens %s',
    (contentType) => {
      expect(infoPlist.CFBundleDocumentTypes[0].LSItemContentTypes).toContain(contentType);
    },
  );

  test('an opened file is a copy', () => {
    expect(infoPlist.LSSupportsOpeningDocumentsInPlace).toBe(false);
  });
});

describe('AndroidManifest.xml', () => {
  test('the app requests only the permissions that it uses', () => {
    expect(listPermissions({ isBlocked: false })).toEqual([
      'android.permission.CAMERA',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'android.permission.FOREGROUND_SERVICE_MICROPHONE',
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.RECORD_AUDIO',
      'android.permission.VIBRATE',
      'android.permission.WAKE_LOCK',
    ]);
  });

  test.each([
    'android.permission.READ_APP_BADGE',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'com.google.android.c2dm.permission.RECEIVE',
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ])('no library can add %s', (permission) => {
    expect(listPermissions({ isBlocked: true })).toContain(permission);
  });

  test.each([
    ['RNBackgroundActionsTask', 'mediaPlayback|microphone'],
    ['AudioControlsService', 'mediaPlayback'],
  ])('%s has the service type %s', (className, expectedType) => {
    expect(findServiceAttributes(className)['android:foregroundServiceType']).toBe(expectedType);
  });

  test('removal from Recents stops the microphone service', () => {
    expect(findServiceAttributes('RNBackgroundActionsTask')['android:stopWithTask']).toBe('true');
  });

  test("the microphone service's notification icon is generated", () => {
    const resources = application['meta-data'].map(({ $ }) => $['android:resource']);

    expect(resources).toContain('@drawable/notification_icon');
  });

  test("the QR scanner's metrics backend is removed", () => {
    expect(findServiceAttributes('TransportBackendDiscovery')['tools:node']).toBe('remove');
  });

  test('a right-to-left phone language does not mirror the interface', () => {
    expect(application.$['android:supportsRtl']).toBe('false');
  });

  test('cloud backup is off', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test('recognition services are visible to the app', () => {
    const intents = manifest.queries.flatMap((query) => query.intent);

    expect(intents.map((intent) => getName(intent.action[0]))).toContain('android.speech.RecognitionService');
  });

  test.each(['android.intent.action.VIEW', 'android.intent.action.SEND'])('%s accepts CSV files', (action) => {
    expect(listMimeTypes(action)).toContain('text/csv');
  });
});
