import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { findRecord, type LocalRecord, type TableKind } from '#src/db/records.ts'
import { useDatabaseQuery } from '#src/db/useDatabaseQuery.ts'
import { Screen } from './Screen.tsx'
import { EmptyState, QueryView } from './StateViews.tsx'

interface RecordGateProps<Kind extends TableKind> {
  kind: Kind
  id: string
  title: string
  missingTitle: string
  /** For a form: what the user is typing stays on screen when the record is deleted meanwhile. */
  keepsDeletedRecord?: boolean
  children: (record: LocalRecord<Kind>) => ReactNode
}

/** Renders a whole screen in place of `children` while the record loads, or when it is gone. */
export function RecordGate<Kind extends TableKind>({
  kind,
  id,
  title,
  missingTitle,
  keepsDeletedRecord,
  children,
}: RecordGateProps<Kind>) {
  const { t } = useTranslation()
  const query = useDatabaseQuery([kind, id], (scope) => findRecord(scope, kind, id))
  const [keptRecord, setKeptRecord] = useState<LocalRecord<Kind> | null>(null)
  if (keepsDeletedRecord && query.data && !keptRecord) setKeptRecord(query.data)

  const record = query.data ?? keptRecord
  if (record) return children(record)
  return (
    <Screen title={title}>
      <QueryView query={query}>
        {() => (
          <EmptyState icon="file-x" title={missingTitle} message={t('common.missingMessage')} />
        )}
      </QueryView>
    </Screen>
  )
}
