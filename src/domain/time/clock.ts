export interface Clock {
  getCurrentTime(): Date;
}

export const SYSTEM_CLOCK: Clock = { getCurrentTime: () => new Date() };
