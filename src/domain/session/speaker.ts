import { parseCardText } from '../grading/parseCardText';
import { selectVoice, type VoicePreferences } from '../speech/selectVoice';
import type { SpeechSynthesizer } from '../speech/speechSynthesizer';

import type { CardSide } from './sessionItem';

export type SpeechResult = 'completed' | 'failed' | 'no-voice';

/** Speaks with the user's rate and with a voice of the text's own language. */
export interface Speaker {
  /** Retries once if the synthesizer fails. */
  speakText(text: string, language: string, signal: AbortSignal): Promise<SpeechResult>;
  speakCardSide(side: CardSide, signal: AbortSignal): Promise<SpeechResult>;
}

export interface SpeechPreferences extends VoicePreferences {
  speechRate: number;
}

export function createSpeaker(speechSynthesizer: SpeechSynthesizer, preferences: SpeechPreferences): Speaker {
  async function speakText(text: string, language: string, signal: AbortSignal): Promise<SpeechResult> {
    signal.throwIfAborted();
    const voice = selectVoice(preferences, language);
    if (!voice) return 'no-voice';
    const utterance = { text, voice, rate: preferences.speechRate };
    const result = await speechSynthesizer.speakUtterance(utterance, signal);
    return result === 'failed' ? speechSynthesizer.speakUtterance(utterance, signal) : result;
  }

  return {
    speakText,
    speakCardSide: (side, signal) => speakText(parseCardText(side.text, side).speechText, side.language, signal),
  };
}
