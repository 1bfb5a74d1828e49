import type { VoiceCommand } from '../../grading/voiceCommands';
import type { AudioSession } from '../../speech/audioSession';
import type { Timer } from '../../time/timer';
import type { ResponseListener } from '../responseListener';
import type { Deck, SessionItem } from '../sessionItem';
import type { ItemPhase, ItemResponse } from '../sessionSnapshot';
import type { Speaker } from '../speaker';

/** A voice command that records no attempt. */
export type ControlCommand = Exclude<VoiceCommand, 'SKIP' | 'DONT_KNOW'>;

/** The steps of one item that differ between modes. The engine records the response between them. */
export interface ModeHandler {
  promptItem(item: SessionItem, signal: AbortSignal): Promise<ItemResponse | ControlCommand>;
  presentFeedback(item: SessionItem, response: ItemResponse, signal: AbortSignal): Promise<void>;
  /** Returns whether the learner says "I was right" about `item`. Only a mode that grades speech has this step. */
  listenForRegrade?(item: SessionItem, signal: AbortSignal): Promise<boolean>;
}

export interface ModeContext {
  deck: Deck;
  timer: Timer;
  speaker: Speaker;
  responseListener: ResponseListener;
  audioSession: AudioSession;
  ambientPauseSeconds: number;
  random: () => number;
  setPhase(phase: ItemPhase): void;
}
