import {
  keepPreviousData,
  useQuery,
  type QueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query'
import { useApp } from '#src/app/AppContext.ts'
import type { Database, Scope } from './database.ts'

const tableNamesByQuery = new WeakMap<object, Set<string>>()

/**
 * Reads from the phone's database, and again after each transaction that writes a table that `read`
 * used. `queryKey` must include every value that `read` depends on. `read` must not return undefined.
 */
export function useDatabaseQuery<Data>(
  queryKey: QueryKey,
  read: (scope: Scope) => PromiseLike<Data>,
  options: { isEnabled?: boolean; keepsPreviousData?: boolean } = {}
): UseQueryResult<Data> {
  const { database } = useApp()
  return useQuery({
    queryKey: ['database', ...queryKey],
    queryFn: (context) => {
      const tableNames = new Set<string>()
      const query = context.client.getQueryCache().find({ queryKey: context.queryKey })
      if (query) tableNamesByQuery.set(query, tableNames)
      return database.read(read, tableNames)
    },
    staleTime: Infinity,
    enabled: options.isEnabled,
    placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
  })
}

export function refreshQueriesOnWrite(database: Database, queryClient: QueryClient): void {
  database.subscribe((writtenTableNames) => {
    const readsWrittenTable = (query: object) =>
      [...writtenTableNames].some((tableName) => tableNamesByQuery.get(query)?.has(tableName))
    // A stale result that nothing shows is dropped, so that no screen or form opens on old data.
    queryClient.removeQueries({
      predicate: (query) => query.getObserversCount() === 0 && readsWrittenTable(query),
    })
    void queryClient.invalidateQueries({ predicate: readsWrittenTable })
  })
}
