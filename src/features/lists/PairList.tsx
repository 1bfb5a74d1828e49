import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getPairPage, PAIR_PAGE_SIZE } from '../../database/pairQueries';
import type { List } from '../../domain/lists/list';
import { DATABASE_QUERY_KEY } from '../../queries/useDatabaseQuery';
import { useSpeech } from '../../queries/useSpeech';
import { useServices } from '../../services';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Notice } from '../../ui/Notice';
import { RowList } from '../../ui/RowList';

import { SwipeablePairRow } from './SwipeablePairRow';
import { useDeletePair } from './useDeletePair';

interface PairListProps {
  list: List;
  searchQuery: string;
  /** Scrolls with the pairs, above them. */
  children?: ReactNode;
}

export function PairList({ list, searchQuery, children }: PairListProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const { database } = useServices();
  const { speakPair } = useSpeech();
  const deletePair = useDeletePair();
  const query = useInfiniteQuery({
    queryKey: [DATABASE_QUERY_KEY, 'pairs', list.id, searchQuery],
    queryFn: ({ pageParam }) => getPairPage(database, { listId: list.id, searchQuery, pageIndex: pageParam }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) => (lastPage.length === PAIR_PAGE_SIZE ? pages.length : null),
    placeholderData: keepPreviousData,
  });

  const header = (
    <>
      {children}
      {query.isError && (
        <Notice tint="error" message={t('errors.read.message')}>
          <Button label={t('common.retry')} variant="text" isCompact onPress={query.refetch} />
        </Notice>
      )}
    </>
  );
  const noResults = (
    <EmptyState
      icon={SearchX}
      title={t('list.noResults.title')}
      message={t('list.noResults.message', { searchQuery })}
    />
  );

  return (
    <RowList
      items={query.data?.pages.flat() ?? []}
      getKey={({ id }) => id}
      renderRow={(pair) => (
        <SwipeablePairRow
          pair={pair}
          onListen={() => speakPair(pair, list)}
          onEdit={() => router.navigate(`/lists/${list.id}/pairs/${pair.id}`)}
          onDelete={() => deletePair(pair.id)}
        />
      )}
      header={header}
      emptyContent={query.isSuccess && searchQuery !== '' ? noResults : null}
      onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
    />
  );
}
