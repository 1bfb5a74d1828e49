import initSqlJs from 'sql.js';

import { openDatabase } from '../../../src/database/openDatabase';
import { createPurchaseStore } from '../../../src/database/purchaseStore';

/** Creates the app's real store on a new in-memory SQLite database. */
export async function createTestPurchaseStore(entitlement = {}) {
  const { Database } = await initSqlJs();
  const sqlite = new Database();
  const database = await openDatabase({
    async getAllAsync(source, parameters) {
      const rows = [];
      sqlite.each(source, parameters, (row) => rows.push(row));
      return rows;
    },
  });
  const purchaseStore = createPurchaseStore(database);
  await purchaseStore.updateEntitlement({ pro: false, ...entitlement });
  return purchaseStore;
}
