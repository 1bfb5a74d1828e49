import { registerRootComponent } from 'expo';

import { createApp } from './src/launch/createApp';
import { createDeviceServices } from './src/platform/createDeviceServices';

const checkoutSettings = {
  serverUrl: process.env.EXPO_PUBLIC_CHECKOUT_SERVER_URL ?? '',
  receiptPublicKey: process.env.EXPO_PUBLIC_RECEIPT_PUBLIC_KEY ?? '',
};

registerRootComponent(createApp(() => createDeviceServices(checkoutSettings)));
