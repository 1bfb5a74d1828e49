import * as v from 'valibot';

import {
  CHECKOUT_PATH,
  purchaseStatusSchema,
  refusalSchema,
  RESTORE_PATH,
  type CheckoutRequest,
  type RestoreRequest,
} from '../../domain/purchase/checkoutProtocol';
import type { RestoreResponse } from '../../domain/purchase/purchaseService';
import { awaitWithTimeout, type Timer } from '../../domain/time/timer';

const REQUEST_TIMEOUT_MS = 15_000;
const TRAILING_SLASH = /\/$/;

const responseSchema = v.variant('kind', [purchaseStatusSchema, refusalSchema]);

export interface CheckoutClientOptions {
  serverUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Pick<Response, 'json'>>;
  timer: Timer;
}

interface CheckoutClient {
  requestCheckout(request: CheckoutRequest): Promise<RestoreResponse>;
  requestRestore(request: RestoreRequest): Promise<RestoreResponse>;
}

export function createCheckoutClient({ serverUrl, fetch, timer }: CheckoutClientOptions): CheckoutClient {
  async function postJson(path: string, body: object, signal: AbortSignal): Promise<RestoreResponse> {
    try {
      const response = await fetch(serverUrl.replace(TRAILING_SLASH, '') + path, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(body),
        credentials: 'omit',
        signal,
      });
      return v.parse(responseSchema, await response.json());
    } catch {
      // A network error, or a body outside the protocol: a 5xx response, a proxy's error page, a captive portal.
      return { kind: 'unreachable' };
    }
  }

  async function sendRequest(path: string, body: object): Promise<RestoreResponse> {
    const abortController = new AbortController();
    const response = await awaitWithTimeout(timer, postJson(path, body, abortController.signal), REQUEST_TIMEOUT_MS);
    if (response !== 'timeout') return response;
    abortController.abort();
    return { kind: 'unreachable' };
  }

  return {
    requestCheckout: (request) => sendRequest(CHECKOUT_PATH, request),
    requestRestore: (request) => sendRequest(RESTORE_PATH, request),
  };
}
