import type { Direction } from '../lists/list';
import { selectRecognitionLocale, selectVoice } from '../speech/selectVoice';
import type { RecognitionSupport, SpeechRecognizer } from '../speech/speechRecognizer';
import type { SpeechSynthesizer, Voice } from '../speech/speechSynthesizer';

import type { Mode } from './session';
import { ANSWER_SIDES_BY_DIRECTION, type Deck, type SideContext, type SideKey } from './sessionItem';

export interface SideCapabilities {
  language: string;
  hasVoice: boolean;
  recognitionLocale: string;
  recognitionSupport: RecognitionSupport;
}

/** What this phone can speak and recognize of a list. */
export interface SpeechCapabilities {
  voices: Voice[];
  sides: Record<SideKey, SideCapabilities>;
}

export async function getSpeechCapabilities(
  services: { speechSynthesizer: SpeechSynthesizer; speechRecognizer: SpeechRecognizer },
  contextBySide: Deck['contextBySide'],
  voiceByLang: Record<string, string>,
): Promise<SpeechCapabilities> {
  const voices = await services.speechSynthesizer.listVoices();

  async function getSideCapabilities({ language }: SideContext): Promise<SideCapabilities> {
    const recognitionLocale = selectRecognitionLocale({ voices, voiceByLang }, language);
    return {
      language,
      hasVoice: selectVoice({ voices, voiceByLang }, language) !== null,
      recognitionLocale,
      recognitionSupport: await services.speechRecognizer.getSupport(recognitionLocale),
    };
  }

  return {
    voices,
    sides: { a: await getSideCapabilities(contextBySide.a), b: await getSideCapabilities(contextBySide.b) },
  };
}

function getAnswerSides({ sides }: SpeechCapabilities, direction: Direction): SideCapabilities[] {
  return ANSWER_SIDES_BY_DIRECTION[direction].map((side) => sides[side]);
}

/** Returns the languages that `mode` speaks and that have no voice. */
export function listVoicelessLanguages(capabilities: SpeechCapabilities, mode: Mode, direction: Direction): string[] {
  if (mode === 'TAP') return [];
  const spokenSides = mode === 'FOLLOW' ? getAnswerSides(capabilities, direction) : Object.values(capabilities.sides);
  return [...new Set(spokenSides.filter(({ hasVoice }) => !hasVoice).map(({ language }) => language))];
}

/** Returns an answer side that the phone cannot recognize, even online. */
export function findUnrecognizedSide(
  capabilities: SpeechCapabilities,
  direction: Direction,
): SideCapabilities | undefined {
  return getAnswerSides(capabilities, direction).find(({ recognitionSupport }) => recognitionSupport === 'unavailable');
}

export function findRecognizedDirection(capabilities: SpeechCapabilities): 'AB' | 'BA' | undefined {
  return (['AB', 'BA'] as const).find((direction) => !findUnrecognizedSide(capabilities, direction));
}

/** Returns an answer side that has no on-device model at present. */
export function findOnlineOnlySide(
  capabilities: SpeechCapabilities,
  direction: Direction,
): SideCapabilities | undefined {
  return getAnswerSides(capabilities, direction).find(({ recognitionSupport }) => recognitionSupport !== 'on-device');
}
