import * as v from 'valibot';

import { PURCHASE_RETURN_URL } from '../../domain/purchase/checkoutProtocol';
import type { PurchaseService } from '../../domain/purchase/purchaseService';
import { receiptKeySchema } from '../../domain/purchase/receipt';
import { generateReference } from '../../domain/purchase/reference';

import { createCheckoutClient, type CheckoutClientOptions } from './checkoutClient';

/** The subset of expo-web-browser that the service calls. */
interface WebBrowserModule {
  openAuthSessionAsync(
    url: string,
    redirectUrl: string,
    options: { preferEphemeralSession: boolean },
  ): Promise<unknown>;
}

/** The subset of expo-crypto that the service calls. */
interface CryptoModule {
  getRandomValues(bytes: Uint8Array<ArrayBuffer>): Uint8Array;
}

interface PurchaseServiceOptions extends CheckoutClientOptions {
  receiptPublicKey: string;
  webBrowser: WebBrowserModule;
  crypto: CryptoModule;
}

/** The `PurchaseService` of the checkout server. `serverUrl` and `receiptPublicKey` may be empty. */
export function createPurchaseService(options: PurchaseServiceOptions): PurchaseService {
  const { serverUrl, receiptPublicKey, webBrowser, crypto } = options;
  const isConfigured = serverUrl !== '' && v.is(receiptKeySchema, receiptPublicKey);
  const client = createCheckoutClient(options);

  return {
    createReference: () => generateReference((byteCount) => crypto.getRandomValues(new Uint8Array(byteCount))),

    async buyPro(reference) {
      if (!isConfigured) return { kind: 'notConfigured' };
      // The server refuses the checkout unless its receipts verify with `receiptPublicKey`.
      const checkout = await client.requestCheckout({ reference, receiptPublicKey });
      if (checkout.kind !== 'open') return checkout;

      try {
        // On Android, openBrowserAsync resolves as soon as the tab opens. openAuthSessionAsync waits for the return
        // link, or until the sheet closes (iOS) or the app is active again (Android, where the tab may remain open).
        // Without an ephemeral session, iOS first asks for permission "to sign in".
        await webBrowser.openAuthSessionAsync(checkout.paymentUrl, PURCHASE_RETURN_URL, {
          preferEphemeralSession: true,
        });
      } catch {
        return { kind: 'browserUnavailable' };
      }
      // The browser's result is ignored: a user can pay and then close the page before it redirects.
      return client.requestRestore({ reference });
    },

    async restorePro(reference) {
      if (!isConfigured) return { kind: 'notConfigured' };
      return client.requestRestore({ reference });
    },
  };
}
