const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const SERVICE_NAME = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';

const SERVICE_ATTRIBUTES = {
  'android:name': SERVICE_NAME,
  'android:exported': 'false',
  'android:stopWithTask': 'true',
  'android:foregroundServiceType': 'mediaPlayback|microphone',
};

/** react-native-background-actions declares its service without the types that Android 14 and later require. */
module.exports = function withMicrophoneService(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    const otherServices = (application.service ?? []).filter((service) => service.$['android:name'] !== SERVICE_NAME);
    application.service = [...otherServices, { $: SERVICE_ATTRIBUTES }];
    return manifestConfig;
  });
};
