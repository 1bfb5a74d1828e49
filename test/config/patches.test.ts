import { readFileSync } from 'node:fs';

import packageJson from '../../package.json';

function readModuleFile(filePath) {
  return readFileSync(`node_modules/${filePath}`, 'utf8');
}

test.each(['setCategory', 'setPreferredSampleRate'])('the iOS audio stream does not call %s', (methodName) => {
  expect(readModuleFile('expo-audio/ios/AudioStream.swift')).not.toContain(methodName);
});

test('iOS refuses an on-device request for a locale without an on-device model', () => {
  expect(readModuleFile('expo-speech-recognition/ios/ExpoSpeechRecognizer.swift')).toContain(
    'recognizer.supportsOnDeviceRecognition || !options.requiresOnDeviceRecognition else {',
  );
});

test('iOS reports a model that fails to load as "service-not-allowed"', () => {
  expect(readModuleFile('expo-speech-recognition/ios/ExpoSpeechRecognitionModule.swift')).toContain(
    '[102, 201, 300], "service-not-allowed"',
  );
});

test.each(['expo-audio', 'expo-speech-recognition'])('%s is built from its patched source', (packageName) => {
  expect(packageJson.expo.autolinking.ios.buildFromSource).toContain(packageName);
});
