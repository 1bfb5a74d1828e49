import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LanguageField } from '../../components/LanguageField';
import { QueryScreen } from '../../components/QueryScreen';
import { getAllLists } from '../../database/lists';
import { getSettings } from '../../database/settings';
import { findLanguageCode } from '../../domain/languages/languageTags';
import { listPacks } from '../../domain/library/packs';
import type { List } from '../../domain/lists/list';
import type { Settings } from '../../domain/settings/settings';
import { useDatabaseQuery } from '../../queries/useDatabaseQuery';
import { useEditableSettings } from '../../queries/useEditableSettings';
import { useServices } from '../../services';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { layout } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { ScreenTitle } from '../../ui/ScreenTitle';

import { PackSearch } from './PackSearch';
import { PackSections } from './PackSections';

export function LibraryScreen() {
  const query = useDatabaseQuery(['library'], async (database) => ({
    storedSettings: await getSettings(database),
    lists: await getAllLists(database),
  }));
  return <QueryScreen query={query}>{(data) => <Library {...data} />}</QueryScreen>;
}

function Library({ storedSettings, lists }: { storedSettings: Settings; lists: List[] }) {
  const { t } = useTranslation();
  const { deviceLocale } = useServices();
  const { settings, changeSettings } = useEditableSettings(storedSettings);
  const [isSearching, setIsSearching] = useState(false);
  const spokenLanguage = settings.spokenLanguage ?? findLanguageCode(deviceLocale) ?? 'en';
  const learningLanguage = settings.learningLanguage ?? (spokenLanguage === 'de' ? 'en' : 'de');
  const packs = listPacks(learningLanguage, spokenLanguage);

  if (isSearching) return <PackSearch packs={packs} lists={lists} onClose={() => setIsSearching(false)} />;

  return (
    <Screen
      header={
        <Header>
          <IconButton label={t('library.search')} icon={Search} onPress={() => setIsSearching(true)} />
        </Header>
      }
    >
      <ScreenTitle title={t('home.library')} />
      <View style={layout.columns}>
        <LanguageField
          label={t('library.learning')}
          value={learningLanguage}
          onChange={(language) => changeSettings({ learningLanguage: language })}
        />
        <LanguageField
          label={t('library.speaking')}
          value={spokenLanguage}
          onChange={(language) => changeSettings({ spokenLanguage: language })}
        />
      </View>
      {learningLanguage === spokenLanguage && <Notice tint="blue" message={t('library.sameLanguage')} />}
      <PackSections packs={packs} lists={lists} />
    </Screen>
  );
}
