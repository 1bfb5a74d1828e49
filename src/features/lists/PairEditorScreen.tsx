import { useLocalSearchParams } from 'expo-router';

import { QueryScreen } from '../../components/QueryScreen';
import { findList } from '../../database/lists';
import { findPair } from '../../database/pairQueries';
import { useDatabaseQuery } from '../../queries/useDatabaseQuery';

import { PairForm } from './PairForm';

/** Adds pairs to a list, or edits the pair that the route names. */
export function PairEditorScreen() {
  const { listId, pairId } = useLocalSearchParams<{ listId: string; pairId?: string }>();
  const query = useDatabaseQuery(['pairEditor', listId, pairId], async (database) => {
    const list = await findList(database, listId);
    const pair = pairId === undefined ? undefined : await findPair(database, pairId);
    return list === null || pair === null ? null : { list, pair };
  });
  return <QueryScreen query={query}>{({ list, pair }) => <PairForm list={list} pair={pair} />}</QueryScreen>;
}
