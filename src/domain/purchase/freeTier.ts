import type { Mode } from '../session/session';

const FREE_SESSIONS_PER_DAY = 3;
const FREE_MODES: Mode[] = ['ACTIVE', 'TAP'];

export interface Access {
  isPro: boolean;
  sessionsStartedToday: number;
}

export type UpgradeReason = 'locked-mode' | 'daily-limit';

export function countRemainingSessions({ sessionsStartedToday }: Access): number {
  return Math.max(0, FREE_SESSIONS_PER_DAY - sessionsStartedToday);
}

export function isModeLocked(access: Access, mode: Mode): boolean {
  return !access.isPro && !FREE_MODES.includes(mode);
}

/** Returns null if a session in `mode` may start. */
export function findUpgradeReason(access: Access, mode: Mode): UpgradeReason | null {
  if (isModeLocked(access, mode)) return 'locked-mode';
  if (!access.isPro && countRemainingSessions(access) === 0) return 'daily-limit';
  return null;
}
