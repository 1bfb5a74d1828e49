import type { Generated, Kysely } from 'kysely';

import type { List } from '../domain/lists/list';
import type { LastResult, Pair } from '../domain/lists/pair';
import type { AttemptResult, Session } from '../domain/session/session';
import type { SideKey } from '../domain/session/sessionItem';

type SqlBoolean = 0 | 1;

interface ListTable extends Omit<List, 'id'> {
  id: Generated<string>;
}

interface PairTable extends Omit<Pair, 'id'> {
  id: Generated<string>;
  /** The normalized sides and note. SQLite itself folds the case of ASCII letters only. */
  searchText: string;
}

interface SessionTable extends Omit<Session, 'id'> {
  id: Generated<string>;
  wrongCount: number;
  isRetry: SqlBoolean;
  /** The local date at `startedAt`, so that a later change of time zone moves no practice day. */
  localDate: string;
}

interface AttemptTable {
  id: Generated<string>;
  sessionId: string;
  pairId: string;
  answerSide: SideKey;
  heard: string | null;
  result: AttemptResult;
  at: string;
  /** The pair's schedule before the attempt, from which the attempt can be regraded or discarded. */
  previousBox: number;
  previousDueAt: string;
  previousResult: LastResult;
}

/** Has exactly one row. */
interface EntitlementTable {
  id: 1;
  pro: SqlBoolean;
  receiptId: string | null;
  signature: string | null;
  purchasedAt: string | null;
  pendingReference: string | null;
}

export interface Schema {
  list: ListTable;
  pair: PairTable;
  session: SessionTable;
  attempt: AttemptTable;
  /** One row for each field of Settings that has been changed. `value` is JSON. */
  setting: { key: string; value: string };
  entitlement: EntitlementTable;
  dailyUsage: { date: string; sessionsStarted: number };
}

export type Database = Kysely<Schema>;
