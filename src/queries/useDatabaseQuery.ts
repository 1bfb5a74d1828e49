import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Database } from '../database/schema';
import { useServices } from '../services';

/** The first element of the key of every query that a write can change. */
export const DATABASE_QUERY_KEY = 'database';

export function useDatabaseQuery<Data>(
  key: unknown[],
  readData: (database: Database, now: Date) => Promise<Data>,
): UseQueryResult<Data> {
  const { database, clock } = useServices();
  return useQuery({
    queryKey: [DATABASE_QUERY_KEY, ...key],
    queryFn: () => readData(database, clock.getCurrentTime()),
  });
}
