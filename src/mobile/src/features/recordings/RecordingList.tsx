import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet } from 'react-native'
import { Divider } from '#src/components/Card.tsx'
import { EmptyState, QueryView } from '#src/components/StateViews.tsx'
import { useDatabaseQuery } from '#src/db/useDatabaseQuery.ts'
import { RecordingRow } from './RecordingRow.tsx'
import { listRecordings } from './repository.ts'

const PAGE_SIZE = 30

export function RecordingList({ query }: { query: string }) {
  const { t } = useTranslation()
  const [page, setPage] = useState({ query, rowCount: PAGE_SIZE })
  const rowCount = page.query === query ? page.rowCount : PAGE_SIZE
  const listQuery = useDatabaseQuery(
    ['recordingList', query, rowCount],
    async (scope) => ({ query, recordings: await listRecordings(scope, query, rowCount) }),
    { keepsPreviousData: true }
  )
  return (
    <QueryView query={listQuery}>
      {(result) => (
        <FlatList
          key={result.query}
          data={result.recordings}
          renderItem={({ item }) => <RecordingRow recording={item} query={result.query} />}
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={
            result.query ? (
              <EmptyState
                icon="search-x"
                title={t('home.noResultsTitle')}
                message={t('home.noResultsMessage')}
              />
            ) : (
              <EmptyState
                icon="audio-lines"
                title={t('home.emptyTitle')}
                message={t('home.emptyMessage')}
              />
            )
          }
          onEndReached={() =>
            result.recordings.length === rowCount && setPage({ query, rowCount: rowCount * 2 })
          }
          initialNumToRender={6}
          windowSize={5}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        />
      )}
    </QueryView>
  )
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } })
