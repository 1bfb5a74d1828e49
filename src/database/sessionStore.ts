import type { SessionStore } from '../domain/session/sessionStore';
import type { Clock } from '../domain/time/clock';

import { discardAttempts, recordAttempt, regradeAttempt } from './attempts';
import { findList } from './lists';
import { getListPairs } from './pairQueries';
import type { Database } from './schema';
import { getAccess, insertSession, saveSessionState } from './sessions';
import { getSettings } from './settings';

export function createSessionStore(database: Database, clock: Clock): SessionStore {
  return {
    findList: (listId) => findList(database, listId),
    getListPairs: (listId) => getListPairs(database, listId),
    getSettings: () => getSettings(database),
    getAccess: () => getAccess(database, clock.getCurrentTime()),
    insertSession: (session) => insertSession(database, session, clock.getCurrentTime()),
    saveSessionState: (sessionId, state) => saveSessionState(database, sessionId, state, clock.getCurrentTime()),
    recordAttempt: (attempt) => recordAttempt(database, attempt, clock.getCurrentTime()),
    regradeAttempt: (attemptId) => regradeAttempt(database, attemptId),
    discardAttempts: (attemptIds) => discardAttempts(database, attemptIds),
  };
}
