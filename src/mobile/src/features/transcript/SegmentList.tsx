import type { Segment } from '@tadween/domain/records/transcript.ts'
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet, View } from 'react-native'
import { EmptyState } from '#src/components/StateViews.tsx'
import { SearchField } from '#src/components/TextField.tsx'
import { createSearchMatcher } from '#src/db/searchIndex.ts'
import { SPACING } from '#src/theme/tokens.ts'
import { SegmentRow, type IndexedSegment } from './SegmentRow.tsx'
import { SegmentSheet } from './SegmentSheet.tsx'

interface SegmentListProps {
  recordingId: string
  segments: Segment[]
  isEditable: boolean
  initialQuery?: string
  /** A notice that stays above the list. */
  children: ReactNode
}

/** The segments with every word of `query`, or else those with any word, as Home's search finds. */
function filterSegments(segments: Segment[], query: string): IndexedSegment[] {
  const rows = segments.map((segment, index) => ({ segment, index }))
  if (query === '') return rows
  const matchesAllWords = createSearchMatcher(query)
  const matchingRows = rows.filter(({ segment }) => matchesAllWords(segment.text))
  if (matchingRows.length > 0) return matchingRows
  const matchesAnyWord = createSearchMatcher(query, 'some')
  return rows.filter(({ segment }) => matchesAnyWord(segment.text))
}

export function SegmentList({
  recordingId,
  segments,
  isEditable,
  initialQuery = '',
  children,
}: SegmentListProps) {
  const { t } = useTranslation()
  const [query, setQuery] = useState(initialQuery)
  const [editedRow, setEditedRow] = useState<IndexedSegment | null>(null)
  const deferredQuery = useDeferredValue(query.trim())
  const rows = useMemo(() => filterSegments(segments, deferredQuery), [segments, deferredQuery])
  return (
    <>
      {children ? <View style={styles.header}>{children}</View> : null}
      <FlatList
        data={rows}
        keyExtractor={(row) => String(row.index)}
        renderItem={({ item }) => (
          <SegmentRow {...item} onEdit={isEditable ? setEditedRow : undefined} />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <SearchField
              label={t('detail.searchTranscript')}
              value={query}
              onChangeText={setQuery}
            />
          </View>
        }
        ListEmptyComponent={<EmptyState icon="search-x" title={t('home.noResultsTitle')} />}
        initialNumToRender={8}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
      />
      {editedRow && (
        <SegmentSheet
          recordingId={recordingId}
          segments={segments}
          {...editedRow}
          onClose={() => setEditedRow(null)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
})
