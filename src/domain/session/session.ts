export const MODES = ['ACTIVE', 'AMBIENT', 'FOLLOW', 'TAP'] as const;
export type Mode = (typeof MODES)[number];

export type SessionState = 'RUNNING' | 'PAUSED' | 'DONE' | 'ABORTED';

export type AttemptResult = 'CORRECT' | 'WRONG' | 'SKIPPED';

export interface Session {
  id: string;
  listId: string;
  mode: Mode;
  startedAt: string;
  endedAt: string | null;
  state: SessionState;
  /** The number of recorded attempts. */
  itemCount: number;
  correctCount: number;
}

export function usesMicrophone(mode: Mode): boolean {
  return mode === 'ACTIVE' || mode === 'FOLLOW';
}

export function isGradedMode(mode: Mode): boolean {
  return mode === 'ACTIVE' || mode === 'TAP';
}

export function hasEnded(state: SessionState): boolean {
  return state === 'DONE' || state === 'ABORTED';
}
