import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LanguageField } from '../../components/LanguageField';
import { QueryScreen } from '../../components/QueryScreen';
import { getAllLists } from '../../database/lists';
import { getSettings } from '../../database/settings';
import { findLanguageCode } from '../../domain/languages/languageTags';
import { listPacks, loadPackPairs, type PackSummary } from '../../domain/library/packs';
import type { List } from '../../domain/lists/list';
import { matchesSearch } from '../../domain/lists/searchText';
import type { Settings } from '../../domain/settings/settings';
import { useDatabaseQuery } from '../../queries/useDatabaseQuery';
import { useUpdateSettings } from '../../queries/useUpdateSettings';
import { useServices } from '../../services';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { layout } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { SearchHeader } from '../../ui/SearchHeader';

import { PackSections } from './PackSections';

export function LibraryScreen() {
  const query = useDatabaseQuery(['library'], async (database) => ({
    settings: await getSettings(database),
    lists: await getAllLists(database),
  }));
  return <QueryScreen query={query}>{(data) => <Library {...data} />}</QueryScreen>;
}

function Library({ settings, lists }: { settings: Settings; lists: List[] }) {
  const { t } = useTranslation();
  const { deviceLocale } = useServices();
  const updateSettings = useUpdateSettings();
  // Null while the search field is closed.
  const [searchQuery, setSearchQuery] = useState<string | null>(null);
  const spokenLanguage = settings.spokenLanguage ?? findLanguageCode(deviceLocale) ?? 'en';
  const learningLanguage = settings.learningLanguage ?? (spokenLanguage === 'de' ? 'en' : 'de');
  const packs = listPacks(learningLanguage, spokenLanguage);

  function getSearchableText(pack: PackSummary): string {
    const terms = loadPackPairs(pack).flatMap(({ a, b }) => [a, b]);
    return [t(`topics.${pack.topicId}`), t(`library.groups.${pack.group}`), ...terms].join('\n');
  }

  if (searchQuery !== null) {
    const matchingPacks = packs.filter((pack) => matchesSearch(getSearchableText(pack), searchQuery));
    return (
      <Screen
        header={
          <SearchHeader
            label={t('library.search')}
            value={searchQuery}
            onChangeText={setSearchQuery}
            onClose={() => setSearchQuery(null)}
          />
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

  return (
    <Screen
      header={
        <Header>
          <IconButton label={t('library.search')} icon={Search} onPress={() => setSearchQuery('')} />
        </Header>
      }
    >
      <ScreenTitle title={t('home.library')} />
      <View style={layout.columns}>
        <LanguageField
          label={t('library.learning')}
          value={learningLanguage}
          onChange={(language) => updateSettings({ learningLanguage: language })}
        />
        <LanguageField
          label={t('library.speaking')}
          value={spokenLanguage}
          onChange={(language) => updateSettings({ spokenLanguage: language })}
        />
      </View>
      {learningLanguage === spokenLanguage && <Notice tint="blue" message={t('library.sameLanguage')} />}
      <PackSections packs={packs} lists={lists} />
    </Screen>
  );
}
