import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createPackSearchText, type PackSummary } from '../../domain/library/packs';
import { normalizeSearchText } from '../../domain/lists/searchText';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { SearchHeader } from '../../ui/SearchHeader';

import { PackSections, type PacksProps } from './PackSections';

export function PackSearch({ packs, lists, onClose }: PacksProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const [searchQuery, setSearchQuery] = useState('');

  function createSearchText(pack: PackSummary): string {
    return createPackSearchText(pack, [t(`topics.${pack.topicId}`), t(`library.groups.${pack.group}`)]);
  }

  // Built once: the languages, and so `packs`, cannot change while the search is open.
  const [searchIndex] = useState(() => packs.map((pack) => ({ ...pack, searchText: createSearchText(pack) })));
  const normalizedQuery = normalizeSearchText(searchQuery);
  const matchingPacks = searchIndex.filter(({ searchText }) => searchText.includes(normalizedQuery));

  return (
    <Screen
      header={
        <SearchHeader label={t('library.search')} value={searchQuery} onChangeText={setSearchQuery} onClose={onClose} />
      }
    >
      <PackSections packs={matchingPacks} lists={lists} />
      {matchingPacks.length === 0 && (
        <View>
          <EmptyState
            icon={SearchX}
            title={t('library.noResults.title')}
            message={t('library.noResults.message', { searchQuery })}
          />
        </View>
      )}
    </Screen>
  );
}
