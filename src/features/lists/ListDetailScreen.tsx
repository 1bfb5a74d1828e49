import { useLocalSearchParams, useRouter } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '../../components/QueryScreen';
import { findListSummary } from '../../database/lists';
import type { ListSummary } from '../../domain/lists/listSummary';
import { useDatabaseQuery } from '../../queries/useDatabaseQuery';
import { Button } from '../../ui/Button';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { SearchHeader } from '../../ui/SearchHeader';
import { SectionHeading } from '../../ui/SectionHeading';

import { EmptyList } from './EmptyList';
import { ListMenu } from './ListMenu';
import { ListTitle } from './ListTitle';
import { MasteryCard } from './MasteryCard';
import { PairList } from './PairList';

export function ListDetailScreen() {
  const { listId } = useLocalSearchParams<{ listId: string }>();
  const query = useDatabaseQuery(['listSummary', listId], (database, now) => findListSummary(database, listId, now));
  return (
    <QueryScreen query={query}>
      {(list) => (list.pairCount === 0 ? <EmptyList list={list} /> : <ListDetail list={list} />)}
    </QueryScreen>
  );
}

function ListDetail({ list }: { list: ListSummary }) {
  const { t } = useTranslation();
  const router = useRouter();
  // Null while the search field is closed.
  const [searchQuery, setSearchQuery] = useState<string | null>(null);
  const listPath = `/lists/${list.id}`;

  if (searchQuery !== null) {
    return (
      <Screen
        isScrollable={false}
        header={
          <SearchHeader
            label={t('list.search')}
            value={searchQuery}
            onChangeText={setSearchQuery}
            onClose={() => setSearchQuery(null)}
          />
        }
      >
        <PairList list={list} searchQuery={searchQuery} />
      </Screen>
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <Header>
          <IconButton label={t('list.search')} icon={Search} onPress={() => setSearchQuery('')} />
          <IconButton label={t('share.title')} icon={Share} onPress={() => router.navigate(`${listPath}/share`)} />
          <ListMenu list={list} />
        </Header>
      }
      footer={
        <Button
          label={t('list.startPractice')}
          icon={Play}
          isIconFilled
          onPress={() => router.navigate(`${listPath}/practice`)}
        />
      }
    >
      <PairList list={list} searchQuery="">
        <ListTitle list={list} />
        <MasteryCard list={list} />
        <SectionHeading title={t('list.pairs')}>
          <Button
            label={t('list.addPair')}
            icon={Plus}
            variant="text"
            isCompact
            onPress={() => router.navigate(`${listPath}/pairs/new`)}
          />
        </SectionHeading>
      </PairList>
    </Screen>
  );
}
