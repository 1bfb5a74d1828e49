import { registerDevMenuItems } from 'expo-dev-client';

import { createDeviceServices } from '../src/platform/createDeviceServices';
import type { Services } from '../src/services';

import { DEV_RECEIPT_PUBLIC_KEY } from './fakes/devReceiptKeys';
import {
  createFakePurchaseService,
  FAKE_PURCHASE_OUTCOMES,
  type FakePurchaseOutcome,
} from './fakes/fakePurchaseService';

/** The real services, except that purchases are fake. The developer menu selects their outcome. */
export async function createPhoneServices(): Promise<Services> {
  let selectedOutcome: FakePurchaseOutcome = 'paid';
  await registerDevMenuItems(
    FAKE_PURCHASE_OUTCOMES.map((outcome) => ({
      name: `Purchase outcome: ${outcome}`,
      callback: () => (selectedOutcome = outcome),
    })),
  );
  const services = await createDeviceServices({ serverUrl: '', receiptPublicKey: DEV_RECEIPT_PUBLIC_KEY });
  return { ...services, purchaseService: createFakePurchaseService(() => selectedOutcome, services.timer) };
}
