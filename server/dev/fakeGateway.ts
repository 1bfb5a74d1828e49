import type { PaymentGateway, PaymentStatus } from '../src/paymentGateway';

export const PAYMENT_PAGE_PATH = '/pay';

export interface FakeGateway extends PaymentGateway {
  setPaymentStatus(paymentId: string, status: PaymentStatus): void;
  listPaymentIds(): string[];
}

/** Keeps its payments in memory. Their pages are under `publicUrl`; see `registerFakePaymentPage`. */
export function createFakeGateway(publicUrl: string): FakeGateway {
  const statusByPaymentId = new Map<string, PaymentStatus>();

  return {
    async createPayment(purchaseId) {
      const paymentId = `fake_${purchaseId}`;
      if (!statusByPaymentId.has(paymentId)) {
        const paymentUrl = `${publicUrl}${PAYMENT_PAGE_PATH}/${paymentId}`;
        statusByPaymentId.set(paymentId, { kind: 'open', paymentUrl, declineReason: null });
      }
      return paymentId;
    },

    // The database outlives this process, so it can name a payment of an earlier run.
    getPaymentStatus: async (paymentId) => statusByPaymentId.get(paymentId) ?? { kind: 'expired' },

    setPaymentStatus(paymentId, status) {
      statusByPaymentId.set(paymentId, status);
    },

    listPaymentIds: () => [...statusByPaymentId.keys()],
  };
}
