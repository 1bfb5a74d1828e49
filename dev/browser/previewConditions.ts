import { LANGUAGE_CODES } from '../../src/domain/languages/languages';
import { DEFAULT_CONDITIONS, type DeviceConditions } from '../fakes/deviceConditions';
import { FAKE_PURCHASE_OUTCOMES } from '../fakes/fakePurchaseService';

const STORAGE_KEY = 'previewConditions';

export interface PreviewConditions extends DeviceConditions {
  speechEngine: 'simulated' | 'browser';
  timerSpeed: 'normal' | 'slow' | 'fast' | 'frozen';
  dayOffset: string;
}

interface ConditionControl {
  name: keyof PreviewConditions;
  label: string;
  values: readonly string[];
}

export const CONDITION_CONTROLS: ConditionControl[] = [
  { name: 'speechEngine', label: 'Speech engine', values: ['simulated', 'browser'] },
  { name: 'timerSpeed', label: 'Timer speed', values: ['normal', 'slow', 'fast', 'frozen'] },
  { name: 'dayOffset', label: 'Days ahead', values: ['0', '1', '2', '4', '8', '16'] },
  { name: 'microphone', label: 'Microphone', values: ['allowed', 'denied'] },
  { name: 'missingVoice', label: 'Missing voice', values: ['none', ...LANGUAGE_CODES] },
  { name: 'synthesizer', label: 'Synthesizer', values: ['working', 'failing'] },
  {
    name: 'recognitionSupport',
    label: 'Recognition support',
    values: ['on-device', 'downloadable', 'online-only', 'unavailable'],
  },
  { name: 'unrecognizedLanguage', label: 'Unrecognized language', values: ['none', ...LANGUAGE_CODES] },
  {
    name: 'recognitionFailure',
    label: 'Recognition failure',
    values: ['none', 'transient', 'interrupted', 'microphone-unavailable', 'permission-denied', 'service-unavailable'],
  },
  { name: 'audio', label: 'Audio session', values: ['active', 'audio-unavailable', 'microphone-unavailable'] },
  { name: 'camera', label: 'Camera', values: ['requestable', 'granted', 'denied', 'crashing'] },
  { name: 'notifications', label: 'Notifications', values: ['allowed', 'denied'] },
  { name: 'storage', label: 'Storage', values: ['working', 'full', 'unreadable'] },
  { name: 'purchaseOutcome', label: 'Purchase outcome', values: FAKE_PURCHASE_OUTCOMES },
];

/** The conditions last as long as the browser tab, so that a reload can launch under them. */
export function loadConditions(): PreviewConditions {
  const storedConditions = JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? '{}') as Partial<PreviewConditions>;
  return {
    ...DEFAULT_CONDITIONS,
    speechEngine: 'simulated',
    timerSpeed: 'normal',
    dayOffset: '0',
    ...storedConditions,
  };
}

export function changeCondition(conditions: PreviewConditions, name: keyof PreviewConditions, value: string): void {
  Object.assign(conditions, { [name]: value });
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify(conditions));
  if (name === 'speechEngine') location.reload();
  // The app treats this as a return from the phone's settings, and reloads its data.
  else document.dispatchEvent(new Event('visibilitychange'));
}
