import type { Language } from '@tadween/domain/language.ts'
import type { ReviewFlag } from '@tadween/domain/minutes/edits.ts'
import { useTranslation } from 'react-i18next'
import { Chip } from '#src/components/Chip.tsx'
import type { IconName } from '#src/components/Icon.tsx'
import { Row } from '#src/components/Stack.tsx'

export const REVIEW_FLAG_ICONS: Record<ReviewFlag, IconName> = {
  needsReview: 'circle-alert',
  needsTranslation: 'languages',
  isOutOfDate: 'history',
}

export function ReviewChips({ flags, language }: { flags: ReviewFlag[]; language?: Language }) {
  const { t } = useTranslation()
  if (flags.length === 0) return null
  return (
    <Row canWrap gap="xs">
      {flags.map((flag) => (
        <Chip
          key={flag}
          tone="warning"
          icon={REVIEW_FLAG_ICONS[flag]}
          label={t(`minutes.flags.${flag}`, { lng: language })}
        />
      ))}
    </Row>
  )
}
