const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// react-native-background-actions declares this service without the types that Android 14 and later require.
const MICROPHONE_SERVICE = {
  'android:name': 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
  'android:exported': 'false',
  'android:stopWithTask': 'true',
  'android:foregroundServiceType': 'mediaPlayback|microphone',
};

// The QR scanner, Google's ML Kit, uploads usage metrics. Without this entry its transport library drops them.
const METRICS_BACKEND_SERVICE = {
  'android:name': 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
  'tools:node': 'remove',
};

function setService(application, attributes) {
  const otherServices = (application.service ?? []).filter(
    (service) => service.$['android:name'] !== attributes['android:name'],
  );
  application.service = [...otherServices, { $: attributes }];
}

/** Amends the services that libraries merge into the Android manifest. */
module.exports = function withAndroidServices(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    setService(application, MICROPHONE_SERVICE);
    setService(application, METRICS_BACKEND_SERVICE);
    return manifestConfig;
  });
};
