export type DevicePlatform = { os: 'ios' } | { os: 'android'; apiLevel: number };

const ANDROID_13_API_LEVEL = 33;

/** These versions have no continuous recognition and treat the on-device requirement as a mere preference. */
export function isAndroid12OrOlder(platform: DevicePlatform): boolean {
  return platform.os === 'android' && platform.apiLevel < ANDROID_13_API_LEVEL;
}
