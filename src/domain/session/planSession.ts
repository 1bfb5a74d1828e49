import type { List } from '../lists/list';
import { findUpgradeReason, type UpgradeReason } from '../purchase/freeTier';
import { selectSessionPairs, type SessionLength } from '../scheduling/selectSessionPairs';
import type { Settings } from '../settings/settings';
import type { Voice } from '../speech/speechSynthesizer';

import { usesMicrophone, type Mode } from './session';
import type { SessionDependencies } from './sessionDependencies';
import {
  ANSWER_SIDES_BY_DIRECTION,
  createSideContexts,
  selectAnswerSide,
  type Deck,
  type SessionItem,
  type SideKey,
} from './sessionItem';
import {
  findUnrecognizedSide,
  getSpeechCapabilities,
  findOnlineOnlySide,
  listVoicelessLanguages,
  type SideCapabilities,
} from './speechCapabilities';
import { hasEnoughChoices } from './tapChoices';

type ItemSelection =
  | { kind: 'scheduled'; length: SessionLength }
  | { kind: 'retry'; missedItems: { pairId: string; answerSide: SideKey }[] };

export interface SessionRequest {
  listId: string;
  mode: Mode;
  selection: ItemSelection;
  /** True if the user has been warned about any language without a voice. */
  allowsMissingVoice: boolean;
}

export type PlanFailure =
  | { kind: 'upgrade-required'; reason: UpgradeReason }
  | { kind: 'consent-required'; side: SideCapabilities }
  /** The list or the phone does not support the mode. The Mode picker shows the cause. */
  | { kind: 'mode-unavailable' };

export interface SessionPlan {
  kind: 'planned';
  list: List;
  mode: Mode;
  deck: Deck;
  items: SessionItem[];
  settings: Settings;
  voices: Voice[];
}

export function isTapAvailable(deck: Deck, { direction }: List): boolean {
  return ANSWER_SIDES_BY_DIRECTION[direction].every((answerSide) => hasEnoughChoices(deck, answerSide));
}

function selectItems(
  { clock, random }: SessionDependencies,
  list: List,
  deck: Deck,
  selection: ItemSelection,
): SessionItem[] {
  if (selection.kind === 'scheduled') {
    const pairs = selectSessionPairs(deck.pairs, selection.length, clock.getCurrentTime());
    return pairs.map((pair) => ({ pair, answerSide: selectAnswerSide(list.direction, random) }));
  }
  const pairById = new Map(deck.pairs.map((pair) => [pair.id, pair]));
  return selection.missedItems.flatMap(({ pairId, answerSide }) => {
    const pair = pairById.get(pairId);
    return pair ? [{ pair, answerSide }] : [];
  });
}

/** Collects what a session needs, or finds why it cannot start. Writes nothing and shows no system prompt. */
export async function planSession(
  dependencies: SessionDependencies,
  request: SessionRequest,
): Promise<SessionPlan | PlanFailure> {
  const { store, deviceLocale } = dependencies;
  const { listId, mode } = request;
  const upgradeReason = findUpgradeReason(await store.getAccess(), mode);
  if (upgradeReason) return { kind: 'upgrade-required', reason: upgradeReason };

  const list = await store.findList(listId);
  if (!list) return { kind: 'mode-unavailable' };
  const deck = { pairs: await store.getListPairs(listId), contextBySide: createSideContexts(list, deviceLocale) };
  const items = selectItems(dependencies, list, deck, request.selection);
  if (items.length === 0) return { kind: 'mode-unavailable' };

  const settings = await store.getSettings();
  const plan: SessionPlan = { kind: 'planned', list, mode, deck, items, settings, voices: [] };
  if (mode === 'TAP') return isTapAvailable(deck, list) ? plan : { kind: 'mode-unavailable' };

  const capabilities = await getSpeechCapabilities(dependencies, deck.contextBySide, settings.voiceByLang);
  const isVoiceMissing = listVoicelessLanguages(capabilities, mode, list.direction).length > 0;
  if (isVoiceMissing && !request.allowsMissingVoice) return { kind: 'mode-unavailable' };
  if (!usesMicrophone(mode)) return { ...plan, voices: capabilities.voices };

  if (findUnrecognizedSide(capabilities, list.direction)) return { kind: 'mode-unavailable' };
  const onlineOnlySide = findOnlineOnlySide(capabilities, list.direction);
  if (onlineOnlySide && !settings.isOnlineRecognitionAllowed) return { kind: 'consent-required', side: onlineOnlySide };
  return { ...plan, voices: capabilities.voices };
}
