import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createApp } from '../src/launch/createApp';

// Each module is imported on its own platform only: the phone's native modules fail to load in a browser.
async function createDevServices() {
  if (Platform.OS === 'web') return (await import('./browser/createBrowserServices')).createBrowserServices();
  return (await import('./createPhoneServices')).createPhoneServices();
}

registerRootComponent(createApp(createDevServices));
