import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useTranslation } from 'react-i18next';

import { LANGUAGES } from '../domain/languages/languages';
import { findLanguageCode } from '../domain/languages/languageTags';
import type { ListLanguages } from '../domain/session/sessionItem';

export function useFormatters() {
  const { t, i18n } = useTranslation();

  /** An unsupported language, which only the phone's own can be, is shown as its tag. */
  function formatLanguage(languageTag: string | null): string {
    if (languageTag === null) return t('languages.none');
    const languageCode = findLanguageCode(languageTag);
    return languageCode ? LANGUAGES[languageCode].names[i18n.resolvedLanguage === 'de' ? 'de' : 'en'] : languageTag;
  }

  function formatLanguagePair({ langA, langB }: ListLanguages, separator = '–'): string {
    return langA === langB ? formatLanguage(langA) : `${formatLanguage(langA)} ${separator} ${formatLanguage(langB)}`;
  }

  /** `time` must be on a later date than `now`. */
  function formatFutureDay(time: string, now: Date): string {
    const dayCount = differenceInCalendarDays(time, now);
    return dayCount <= 1 ? t('days.tomorrow') : t('days.inDays', { dayCount });
  }

  const formatNumber = (value: number) => value.toLocaleString(i18n.language);

  return { formatLanguage, formatLanguagePair, formatFutureDay, formatNumber };
}
