import { findUpgradeReason } from './freeTier';

test.each(['ACTIVE', 'TAP'])('a free user may start a third session in %s', (mode) => {
  expect(findUpgradeReason({ isPro: false, sessionsStartedToday: 2 }, mode)).toBeNull();
});

test('a fourth free session needs an upgrade', () => {
  expect(findUpgradeReason({ isPro: false, sessionsStartedToday: 3 }, 'ACTIVE')).toBe('daily-limit');
});

test.each(['AMBIENT', 'FOLLOW'])('%s is locked for a free user', (mode) => {
  expect(findUpgradeReason({ isPro: false, sessionsStartedToday: 0 }, mode)).toBe('locked-mode');
});

test('Pro has no limit', () => {
  expect(findUpgradeReason({ isPro: true, sessionsStartedToday: 40 }, 'AMBIENT')).toBeNull();
});
