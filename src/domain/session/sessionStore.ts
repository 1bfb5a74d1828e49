import type { List } from '../lists/list';
import type { Access, UpgradeReason } from '../purchase/freeTier';
import type { Settings } from '../settings/settings';

import type { Mode, Session, SessionState } from './session';
import type { SessionPair, SideKey } from './sessionItem';
import type { ItemResponse } from './sessionSnapshot';

export interface NewSession {
  listId: string;
  mode: Mode;
  /** True for "Practise missed again". */
  isRetry: boolean;
}

export type InsertSessionResult =
  { kind: 'started'; sessionId: string } | { kind: 'upgrade-required'; reason: UpgradeReason };

export interface NewAttempt extends ItemResponse {
  sessionId: string;
  pairId: string;
  answerSide: SideKey;
}

/** The storage that sessions need. Each write is one transaction. */
export interface SessionStore {
  findList(listId: string): Promise<List | null>;
  getListPairs(listId: string): Promise<SessionPair[]>;
  getSettings(): Promise<Settings>;
  getAccess(): Promise<Access>;
  insertSession(session: NewSession): Promise<InsertSessionResult>;
  /** Returns null if the session has been deleted. */
  saveSessionState(sessionId: string, state: SessionState): Promise<Session | null>;
  /** Returns the attempt's id, or null if its pair or session has been deleted. */
  recordAttempt(attempt: NewAttempt): Promise<string | null>;
  regradeAttempt(attemptId: string): Promise<void>;
  discardAttempts(attemptIds: string[]): Promise<void>;
}
