import type { PauseReason } from './pauseReason';
import type { AttemptResult, SessionState } from './session';
import type { SessionItem } from './sessionItem';

export interface ItemResponse {
  result: AttemptResult;
  /** The best transcript, or the tapped choice. Null after silence. */
  heard: string | null;
}

export type ItemPhase =
  | { kind: 'speaking' }
  | { kind: 'listening'; transcript: string; inputLevel: number }
  | { kind: 'recalling'; remainingSeconds: number; totalSeconds: number }
  | { kind: 'feedback'; response: ItemResponse }
  | { kind: 'choosing'; choices: string[]; selectChoice: (choice: string) => void }
  | { kind: 'choice-feedback'; choices: string[]; response: ItemResponse; continueSession: () => void };

export interface RecordedAttempt {
  id: string;
  item: SessionItem;
}

/** What the Session screen shows. Each change creates a new object. */
export interface SessionSnapshot {
  state: SessionState;
  /** The reason of the latest pause. */
  pauseReason: PauseReason;
  itemIndex: number;
  phase: ItemPhase;
  /** The latest attempt, if it was wrong. "I was right" regrades it. */
  regradableAttempt: RecordedAttempt | null;
  /** The consecutive silent attempts that end at the latest attempt. */
  silentAttempts: RecordedAttempt[];
}

export const MAX_SILENT_ATTEMPT_COUNT = 3;

export interface SnapshotStore {
  getSnapshot(): SessionSnapshot;
  updateSnapshot(changes: Partial<SessionSnapshot>): void;
  subscribe(listener: () => void): () => void;
}

export function createSnapshotStore(): SnapshotStore {
  const listeners = new Set<() => void>();
  let snapshot: SessionSnapshot = {
    state: 'RUNNING',
    pauseReason: 'user',
    itemIndex: 0,
    phase: { kind: 'speaking' },
    regradableAttempt: null,
    silentAttempts: [],
  };

  return {
    getSnapshot: () => snapshot,
    updateSnapshot(changes) {
      snapshot = { ...snapshot, ...changes };
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
