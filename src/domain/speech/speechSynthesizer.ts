export interface Voice {
  identifier: string;
  name: string;
  /** The language tag as the device reports it, for example "de-AT" or "iw_IL". */
  locale: string;
}

export interface Utterance {
  text: string;
  voice: Voice;
  /** 0.5 to 1.5, where 1 is the normal rate. */
  rate: number;
}

export interface SpeechSynthesizer {
  /** Returns the installed offline voices, best first, or an empty array if the engine does not respond. */
  listVoices(): Promise<Voice[]>;
  /** Always settles. When `signal` aborts, stops speaking and rejects with `signal.reason`. */
  speakUtterance(utterance: Utterance, signal: AbortSignal): Promise<'completed' | 'failed'>;
}
