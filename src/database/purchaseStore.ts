import type { PurchaseStore } from '../domain/purchase/purchaseStore';

import type { Database } from './schema';

export function createPurchaseStore(database: Database): PurchaseStore {
  return {
    async getEntitlement() {
      const row = await database
        .selectFrom('entitlement')
        .select(['pro', 'receiptId', 'signature', 'purchasedAt', 'pendingReference'])
        .executeTakeFirstOrThrow();
      return { ...row, pro: row.pro === 1 };
    },

    async updateEntitlement({ pro, ...changes }) {
      await database
        .updateTable('entitlement')
        .set(changes)
        .$if(pro !== undefined, (query) => query.set({ pro: pro ? 1 : 0 }))
        .execute();
    },
  };
}
