import * as v from 'valibot';

import { LANGUAGE_CODES } from '../languages/languages';
import { SESSION_LENGTHS } from '../scheduling/selectSessionPairs';
import { MODES } from '../session/session';

export const MIN_SPEECH_RATE = 0.5;
export const MAX_SPEECH_RATE = 1.5;
export const MIN_AMBIENT_PAUSE_SECONDS = 2;
export const MAX_AMBIENT_PAUSE_SECONDS = 10;

const languageSchema = v.optional(v.nullable(v.picklist(LANGUAGE_CODES)), null);

/** The settings that are valid on any phone. A backup contains only these. */
export const portableSettingsSchema = v.object({
  speechRate: v.optional(v.pipe(v.number(), v.minValue(MIN_SPEECH_RATE), v.maxValue(MAX_SPEECH_RATE)), 1),
  /** Maps a primary subtag to a voice identifier. An identifier that the phone lacks is ignored. */
  voiceByLang: v.optional(v.record(v.string(), v.string()), {}),
  /** In seconds. */
  ambientPause: v.optional(
    v.pipe(v.number(), v.integer(), v.minValue(MIN_AMBIENT_PAUSE_SECONDS), v.maxValue(MAX_AMBIENT_PAUSE_SECONDS)),
    4,
  ),
  sessionLength: v.optional(v.picklist(SESSION_LENGTHS), 10),
  lastMode: v.optional(v.picklist(MODES), 'ACTIVE'),
  /** "I'm learning" in the Library. */
  learningLanguage: languageSchema,
  /** "I speak" in the Library. */
  spokenLanguage: languageSchema,
});

/** Adds the settings that depend on a permission of this phone. */
export const settingsSchema = v.object({
  ...portableSettingsSchema.entries,
  isOnlineRecognitionAllowed: v.optional(v.boolean(), false),
  reminderTime: v.optional(v.nullable(v.object({ hour: v.number(), minute: v.number() })), null),
});
export type Settings = v.InferOutput<typeof settingsSchema>;
