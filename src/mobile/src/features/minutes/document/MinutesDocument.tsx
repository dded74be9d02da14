import { getLanguageDirection } from '@tadween/domain/text/direction.ts'
import {
  memo,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ComponentType,
  type Ref,
} from 'react'
import { FlatList, StyleSheet } from 'react-native'
import { AppText } from '#src/components/AppText.tsx'
import { DirectionView } from '#src/components/DirectionView.tsx'
import { SPACING } from '#src/theme/tokens.ts'
import type { MinutesView } from '../useMinutesView.ts'
import {
  getDecisionLabels,
  isCalculated,
  listDocumentRows,
  type DocumentRow,
} from './documentRows.ts'
import { IdentityBlock } from './IdentityBlock.tsx'
import { ItemRow } from './ItemRow.tsx'
import { QuorumRow } from './QuorumRow.tsx'
import { EmptyRow, FieldRow, HeadingRow, SuggestionRow } from './SectionRows.tsx'
import type { DocumentActions } from './types.ts'

const SCROLL_RETRY_DELAY_MS = 30
const COVERED_UPDATE_DELAY_MS = 1000

export interface MinutesDocumentHandle {
  scrollToSection(sectionId: string): void
}

interface MinutesDocumentProps {
  view: MinutesView
  /** Keep it stable, so that an edit renders only the row that changed. */
  actions?: DocumentActions
  /** Scrolls with the document, in the interface's direction. */
  Header: ComponentType<{ view: MinutesView }>
  ref?: Ref<MinutesDocumentHandle>
}

const DocumentList = memo(function DocumentList({
  view,
  actions,
  Header,
  ref,
}: MinutesDocumentProps) {
  const { language } = view.minutes
  const direction = getLanguageDirection(language)
  const rows = useMemo(() => listDocumentRows(view, Boolean(actions)), [view, actions])
  const decisionLabels = useMemo(() => getDecisionLabels(view), [view])
  const listRef = useRef<FlatList<DocumentRow>>(null)
  const retryTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined)

  function scrollToIndex(index: number) {
    const list = listRef.current
    if (list?.props.data?.[index]) list.scrollToIndex({ index, animated: false })
  }

  useEffect(() => () => clearTimeout(retryTimerRef.current), [])
  useImperativeHandle(ref, () => ({
    scrollToSection: (id) => scrollToIndex(rows.findIndex(({ section }) => section.id === id)),
  }))

  function renderRow(row: DocumentRow) {
    const { section } = row
    const rowProps = { section, language, actions: isCalculated(section) ? undefined : actions }
    const hasLink = 'columns' in section && section.columns.some(({ type }) => type === 'decision')
    const labelProps = { ...rowProps, decisionLabels: hasLink ? decisionLabels : undefined }
    switch (row.type) {
      case 'heading':
        return <HeadingRow {...rowProps} canConfirmEmpty={row.canConfirmEmpty} />
      case 'topic':
        return (
          <AppText variant="bodyStrong" color="primary" style={styles.topic}>
            {row.text}
          </AppText>
        )
      case 'item': {
        const overline = section.kind === 'decisions' ? decisionLabels.get(row.item.id) : undefined
        return <ItemRow {...labelProps} item={row.item} number={row.number} overline={overline} />
      }
      case 'field':
        return <FieldRow {...labelProps} column={row.column} field={row.field} />
      case 'suggestion':
        return <SuggestionRow {...rowProps} item={row.item} />
      case 'quorum': {
        const isByShares = view.template.quorum?.rule === 'shares'
        return <QuorumRow {...rowProps} quorum={row.quorum} isByShares={isByShares} />
      }
      case 'empty':
        return <EmptyRow {...rowProps} isConfirmed={row.isConfirmed} />
    }
  }

  return (
    <FlatList
      ref={listRef}
      data={rows}
      initialNumToRender={16}
      maxToRenderPerBatch={24}
      windowSize={9}
      tabIndex={0}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <>
          <Header view={view} />
          <DirectionView direction={direction}>
            <IdentityBlock view={view} actions={actions} />
          </DirectionView>
        </>
      }
      renderItem={({ item }) => (
        <DirectionView direction={direction}>{renderRow(item)}</DirectionView>
      )}
      // Rows differ in height, so the list must render its way to one that it has not measured.
      onScrollToIndexFailed={({ index, highestMeasuredFrameIndex }) => {
        if (highestMeasuredFrameIndex < index) scrollToIndex(highestMeasuredFrameIndex)
        retryTimerRef.current = setTimeout(() => scrollToIndex(index), SCROLL_RETRY_DELAY_MS)
      }}
    />
  )
})

/**
 * The minutes as a scrolling page, in their own language and direction. While a sheet or a screen
 * covers it, updates are debounced, so that typing does not render the list.
 */
export function MinutesDocument({
  view,
  isCovered,
  ...listProps
}: MinutesDocumentProps & { isCovered: boolean }) {
  const [shownView, setShownView] = useState(view)
  if (!isCovered && shownView !== view) setShownView(view)
  useEffect(() => {
    const timer = setTimeout(() => setShownView(view), COVERED_UPDATE_DELAY_MS)
    return () => clearTimeout(timer)
  }, [view])
  return <DocumentList {...listProps} view={shownView} />
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.xxl },
  topic: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
})
