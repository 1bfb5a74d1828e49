import { getPrimarySubtag } from '../../domain/languages/languageTags';
import type { ModelDownloadResult, RecognitionRequest, RecognitionSupport } from '../../domain/speech/speechRecognizer';
import { awaitWithTimeout } from '../../domain/time/timer';
import { callWithTimeout } from '../timer/callWithTimeout';

import { isAndroid12OrOlder } from './devicePlatform';
import type { RecognizerDependencies } from './recognizerDependencies';

export interface RecognitionModel {
  /** The tag as the recognizer spells it, for example "cmn-Hans-CN". */
  locale: string;
  isOnDevice: boolean;
}

export interface ModelCatalog {
  getSupport(locale: string): Promise<RecognitionSupport>;
  downloadModel(locale: string): Promise<ModelDownloadResult>;
  /** Prefers an on-device model. Returns an online model only if `request.isOnline`, and null if there is neither. */
  selectModel(request: RecognitionRequest): Promise<RecognitionModel | null>;
  /** Makes later requests that permit online recognition skip the on-device `model`. */
  markUnavailable(model: RecognitionModel): void;
}

interface LocaleLists {
  locales: string[];
  /** On iOS this is a copy of `locales`: only a request shows whether the on-device model exists. */
  installedLocales: string[];
}

const EMPTY_LOCALE_LISTS: LocaleLists = { locales: [], installedLocales: [] };
const DOWNLOAD_TIMEOUT_MS = 30_000;
const REGION_SUFFIX_PATTERN = /[-_]([A-Z]{2}|\d{3})$/;

function getRegion(locale: string): string | undefined {
  return REGION_SUFFIX_PATTERN.exec(locale.toUpperCase())?.[1];
}

function findClosestLocale(candidates: string[], locale: string): string | undefined {
  const languageMatches = candidates.filter((candidate) => getPrimarySubtag(candidate) === getPrimarySubtag(locale));
  return languageMatches.find((candidate) => getRegion(candidate) === getRegion(locale)) ?? languageMatches[0];
}

export function createModelCatalog({ recognitionModule, platform, timer }: RecognizerDependencies): ModelCatalog {
  const unavailableLocales = new Set<string>();
  // Each query binds Android's recognition service, which is too slow to repeat for every item.
  let cachedLocaleLists: LocaleLists | null = null;

  async function queryLocaleLists(): Promise<LocaleLists> {
    if (isAndroid12OrOlder(platform)) return EMPTY_LOCALE_LISTS;
    const localeLists = await callWithTimeout(timer, () => recognitionModule.getSupportedLocales({}));
    if (localeLists !== 'failed') cachedLocaleLists = localeLists;
    return cachedLocaleLists ?? EMPTY_LOCALE_LISTS;
  }

  function findOnlineLocale(locales: string[], locale: string): string | undefined {
    if (platform.os === 'ios') return findClosestLocale(locales, locale);
    // Android lists only the locales of its on-device service.
    return recognitionModule.isRecognitionAvailable() ? locale.replaceAll('_', '-') : undefined;
  }

  return {
    async getSupport(locale) {
      const { locales, installedLocales } = await queryLocaleLists();
      if (findClosestLocale(installedLocales, locale)) return 'on-device';
      if (findClosestLocale(locales, locale)) return 'downloadable';
      return findOnlineLocale(locales, locale) ? 'online-only' : 'unavailable';
    },

    async downloadModel(locale) {
      const { locales } = await queryLocaleLists();
      const modelLocale = findClosestLocale(locales, locale);
      if (platform.os === 'ios' || !modelLocale) return 'failed';
      try {
        const download = recognitionModule.androidTriggerOfflineModelDownload({ locale: modelLocale });
        const result = await awaitWithTimeout(timer, download, DOWNLOAD_TIMEOUT_MS);
        cachedLocaleLists = null;
        return result !== 'timeout' && result.status === 'download_success' ? 'installed' : 'started';
      } catch {
        return 'failed';
      }
    },

    async selectModel({ locale, isOnline }) {
      const { locales, installedLocales } = cachedLocaleLists ?? (await queryLocaleLists());
      const installedLocale = findClosestLocale(installedLocales, locale);
      const onDeviceModel = installedLocale ? { locale: installedLocale, isOnDevice: true } : null;
      if (!isOnline) return onDeviceModel;
      if (onDeviceModel && !unavailableLocales.has(onDeviceModel.locale)) return onDeviceModel;
      const onlineLocale = findOnlineLocale(locales, locale);
      return onlineLocale ? { locale: onlineLocale, isOnDevice: false } : null;
    },

    markUnavailable(model) {
      unavailableLocales.add(model.locale);
    },
  };
}
