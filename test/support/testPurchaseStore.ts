import { openDatabase } from '../../src/database/openDatabase';
import { createPurchaseStore } from '../../src/database/purchaseStore';

import { openSqlJsConnection } from './sqlJsConnection';

/** Creates the app's real store on a new in-memory SQLite database. */
export async function createTestPurchaseStore(entitlement = {}) {
  const purchaseStore = createPurchaseStore(await openDatabase(await openSqlJsConnection()));
  await purchaseStore.updateEntitlement({ pro: false, ...entitlement });
  return purchaseStore;
}
