import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGE_CODES, LANGUAGES, type LanguageCode } from '../domain/languages/languages';
import { matchesSearch } from '../domain/lists/searchText';
import { useFormatters } from '../i18n/useFormatters';
import { OptionField } from '../ui/OptionField';
import type { Option } from '../ui/OptionSheet';
import { SearchField } from '../ui/SearchField';
import { Text } from '../ui/Text';

interface LanguageFieldProps {
  label: string;
  value: LanguageCode | null;
  onChange: (language: LanguageCode | null) => void;
  /** Offers "Other/none". */
  isOptional?: boolean;
}

export function LanguageField({ isOptional = false, ...fieldProps }: LanguageFieldProps) {
  const { t } = useTranslation();
  const { formatLanguage } = useFormatters();
  const [searchQuery, setSearchQuery] = useState('');

  const languageOptions: Option<LanguageCode | null>[] = LANGUAGE_CODES.filter((code) =>
    matchesSearch(Object.values(LANGUAGES[code].names).join('\n'), searchQuery),
  )
    .map((code) => ({ value: code, label: formatLanguage(code), detail: LANGUAGES[code].names.native }))
    .sort((left, right) => (left.label < right.label ? -1 : 1));
  const noLanguageOption = { value: null, label: formatLanguage(null), detail: t('languages.noneDetail') };
  const offersNoLanguage =
    isOptional && (languageOptions.length === 0 || matchesSearch(noLanguageOption.label, searchQuery));

  return (
    <OptionField
      valueLabel={formatLanguage(fieldProps.value)}
      options={offersNoLanguage ? [noLanguageOption, ...languageOptions] : languageOptions}
      onOpen={() => setSearchQuery('')}
      searchField={<SearchField label={t('languages.search')} value={searchQuery} onChangeText={setSearchQuery} />}
      {...fieldProps}
    >
      {languageOptions.length === 0 && (
        <Text color="textMuted" isCentered>
          {t('languages.noResults', { searchQuery })}
        </Text>
      )}
    </OptionField>
  );
}
