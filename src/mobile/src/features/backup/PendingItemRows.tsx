import { isolateText } from '@tadween/domain/text/direction.ts'
import type { TFunction } from 'i18next'
import { useTranslation } from 'react-i18next'
import { RowGroup } from '#src/components/Card.tsx'
import type { IconName } from '#src/components/Icon.tsx'
import { ListRow } from '#src/components/ListRow.tsx'
import { describeErrorCode } from '#src/i18n/describeError.ts'
import type { PendingSummary } from './pendingItems.ts'
import type { Refusal } from './repository.ts'

export const KIND_ICONS: Record<Refusal['kind'], IconName> = {
  audio: 'audio-lines',
  recording: 'mic',
  transcript: 'captions',
  summary: 'list',
  minutes: 'file-text',
  task: 'square-check-big',
  event: 'calendar',
  branding: 'stamp',
  setting: 'settings',
}

export function formatItemTitle(
  { kind, title }: { kind: Refusal['kind']; title: string },
  t: TFunction
): string {
  const kindName = t(`backup.itemNames.${kind}`)
  return title ? `${kindName}: ${isolateText(title)}` : kindName
}

export function PendingItemRows({ waitingCounts, refusals }: PendingSummary) {
  const { t } = useTranslation()
  return (
    <>
      {refusals.length > 0 && (
        <RowGroup title={t('backup.refusedTitle')} footnote={t('backup.refusedNote')}>
          {refusals.map((refusal) => (
            <ListRow
              key={refusal.kind + refusal.id}
              icon={KIND_ICONS[refusal.kind]}
              title={formatItemTitle(refusal, t)}
              subtitle={describeErrorCode(refusal.errorCode, t)}
            />
          ))}
        </RowGroup>
      )}
      {waitingCounts.length > 0 && (
        <RowGroup title={t('backup.pendingTitle')}>
          {waitingCounts.map(([kind, count]) => (
            <ListRow
              key={kind}
              icon={KIND_ICONS[kind]}
              title={t(`backup.groupNames.${kind}`)}
              value={String(count)}
            />
          ))}
        </RowGroup>
      )}
    </>
  )
}
